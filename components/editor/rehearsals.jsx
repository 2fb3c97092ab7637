import { QueryClientProvider } from '@tanstack/react-query';
import { queryClient } from '@/actions/queryClient';
import { SAVE_REHEARSALS } from '@/actions/saveRehearsals';
import { drawUnseen } from '@/components/ui/drawUnseen';
import { useDraftForm } from '@/hooks/editor/useDraftForm';
import { useEditorStart } from '@/hooks/editor/useEditorStart';
import { EditorFrame } from './EditorFrame';
import { EntryFields } from './EntryFields';

function Fields({ initial }) {
	const { draft, errors } = useDraftForm(initial);
	return <EntryFields draft={draft} formErrors={errors} />;
}

function Editor({ category }) {
	const { start } = useEditorStart({ category });
	return <EditorFrame guard={{}}>{start && <Fields {...start} />}</EditorFrame>;
}

const openUnseen = (category) =>
	drawUnseen(
		<QueryClientProvider client={queryClient}>
			<Editor category={category} />
		</QueryClientProvider>,
	);

/** What is slow only the first time that an editor opens or saves. None of it is seen or stored. */
export const REHEARSALS = [
	() => openUnseen('sleep'),
	() => openUnseen('symptom'),
	...SAVE_REHEARSALS,
];
