import { useLocalSearchParams } from 'expo-router';
import { closeSheet } from '@/actions/navigation';
import { ReadError } from '@/components/diary/ReadError';
import { EmptyScreen } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { CATEGORIES } from '@/constants/categories';
import { useEditorStart } from '@/hooks/editor/useEditorStart';
import { EntryForm } from './EntryForm';

function EditorSheet({ params }) {
	const { category, start, failed, isMissing } = useEditorStart(params);
	const verb = params.edit ? 'Edit' : 'New';

	return (
		<Sheet title={`${verb} ${CATEGORIES[category]?.label ?? 'entry'}`} onClose={closeSheet}>
			{start && <EntryForm {...start} />}
			{!start && failed && <ReadError query={failed} />}
			{isMissing && (
				<EmptyScreen
					title="This entry is not in your diary"
					detail="It may have been moved or deleted."
				/>
			)}
		</Sheet>
	);
}

export function EntryEditor() {
	const params = useLocalSearchParams();
	return <EditorSheet key={JSON.stringify(params)} params={params} />;
}
