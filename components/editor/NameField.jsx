import { useState } from 'react';
import { Chip, ChipStrip, ChipWrap } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/Field';
import { useEveryName, useRecentEntries } from '@/hooks/data/useHistory';
import { latestByText } from '@/lib/diary/names';
import { textMatcher } from '@/lib/diary/search';
import { isPicked, toggleName, typeName } from '@/lib/drafts/entryDraft';

const MOST_CHIPS = 12;

/** The name, with earlier ones as chips. On a new entry, several chips can be chosen at once. */
export function NameField({ draft, errors, isNew, onChange }) {
	const [typed, setTyped] = useState('');
	const recent = useRecentEntries().data ?? [];
	const everyName = useEveryName(typed !== '').data;

	const matches = textMatcher(typed);
	const known = (typed && everyName) || recent;
	const offered = latestByText(
		known.filter((entry) => entry.category === draft.category),
		'name',
	)
		.filter((entry) => matches(entry.name))
		.slice(0, MOST_CHIPS);

	function type(name) {
		setTyped(name.trim());
		onChange(typeName(draft, name));
	}

	function choose(entry) {
		// Choosing ends the search, so the next item of a meal is one tap away again.
		setTyped('');
		onChange(isNew ? toggleName(draft, entry) : { name: entry.name });
	}

	// One line of chips keeps the slider in view, and leaves a correction's form short.
	const Chips = draft.category === 'symptom' || !isNew ? ChipStrip : ChipWrap;
	const chips = offered.length > 0 && (
		<Chips label="Recent names">
			{offered.map((entry) => (
				<Chip
					key={entry.id}
					label={entry.name}
					selected={isNew ? isPicked(draft, entry) : undefined}
					onPress={() => choose(entry)}
				/>
			))}
		</Chips>
	);

	return (
		<TextField
			label="Name"
			value={draft.name}
			error={errors.name?.message}
			below={chips}
			autoCorrect={false}
			selectTextOnFocus={isNew}
			onChangeText={type}
		/>
	);
}
