import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';
import { renameAll } from '@/actions/names';
import { closeSheet } from '@/actions/navigation';
import { ReadError } from '@/components/diary/ReadError';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { EmptyScreen } from '@/components/ui/EmptyState';
import { Field, TextField } from '@/components/ui/Field';
import { Hint } from '@/components/ui/Hint';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useNames } from '@/hooks/data/useNames';
import { useDiscardGuard } from '@/hooks/editor/useDiscardGuard';
import { useDraftForm } from '@/hooks/editor/useDraftForm';
import { useSheetWrite } from '@/hooks/editor/useSheetWrite';
import { unique } from '@/lib/collections';
import { matchingNames, renamePlan } from '@/lib/diary/renaming';
import { isolated } from '@/lib/direction';
import { nameDraftSchema } from '@/lib/drafts/nameDraft';
import { countOf, formatCount } from '@/lib/words';
import { EditorFrame } from './EditorFrame';

const MOST_SUGGESTED = 8;

const entriesText = (count) => countOf(count, 'entry', 'entries');

const planText = ({ count, joins }) =>
	joins
		? `Save merges ${entriesText(count)} with the ${formatCount(joins.count)} called ${isolated(joins.name)}.`
		: `Save renames ${entriesText(count)}.`;

function RenameForm({ names, from }) {
	const { draft, errors, submitCount, change, handleSubmit } = useDraftForm(
		{ name: from.name },
		() => nameDraftSchema(from.category),
	);
	const [isRenaming, setIsRenaming] = useState(false);
	const typed = draft.name.trim();
	const guard = useDiscardGuard(typed !== from.name && !isRenaming);
	const navigation = useNavigation();
	// A long rename goes on if the sheet is closed meanwhile.
	const { failure, writeAndLeave } = useSheetWrite(() => navigation.isFocused() && guard.leave());
	const plan = renamePlan(names, from, typed);
	const others = names.filter((name) => name.category === from.category && name !== from);
	const suggested = unique([
		...matchingNames(others, from.name),
		...matchingNames(others, typed),
		...others,
	]);

	const save = handleSubmit(() =>
		writeAndLeave(async () => {
			if (plan.count === 0) return null;
			setIsRenaming(true);
			return renameAll(from, plan.to).finally(() => setIsRenaming(false));
		}),
	);

	return (
		<EditorFrame
			guard={guard}
			failure={failure}
			attempt={submitCount}
			aboveSave={
				typed !== '' && plan.count > 0 && <Hint>{isRenaming ? 'Renaming…' : planText(plan)}</Hint>
			}
			onSave={save}
		>
			<Text className="text-muted">{`${isolated(from.name)} is the name of ${entriesText(from.count)}.`}</Text>
			<TextField
				label="Name"
				value={draft.name}
				error={errors.name?.message}
				onChangeText={(name) => change({ name })}
				onSubmitEditing={save}
			/>
			{others.length > 0 && (
				<Field label="Or merge with">
					<ChipWrap label="Merge with">
						{suggested.slice(0, MOST_SUGGESTED).map(({ name }) => (
							<Chip
								key={name}
								label={isolated(name)}
								selected={name === plan.to}
								onPress={() => change({ name })}
							/>
						))}
					</ChipWrap>
				</Field>
			)}
		</EditorFrame>
	);
}

export function RenameEditor() {
	const { entry } = useLocalSearchParams();
	const query = useNames();
	// The sheet keeps the names that it opened with, since saving takes its own out of the list.
	const [names, setNames] = useState(null);
	if (!names && query.isSuccess && !query.isFetching) setNames(query.data);
	const from = names?.find(({ entryId }) => entryId === entry);
	return (
		<Sheet title="Rename" onClose={closeSheet}>
			{!names && query.isError && <ReadError query={query} />}
			{from && <RenameForm names={names} from={from} />}
			{names && !from && (
				<EmptyScreen
					title="This name is no longer in your diary"
					detail="Choose it again from Names in Settings."
				/>
			)}
		</Sheet>
	);
}
