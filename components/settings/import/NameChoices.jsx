import { changeChoices } from '@/actions/csvImport';
import { TextField } from '@/components/ui/Field';
import { CATEGORIES } from '@/constants/categories';
import { useImport } from '@/hooks/useImport';
import { excerpt } from '@/lib/files/import/excerpt';
import { NAMED_CATEGORIES } from '@/lib/files/import/roles';
import { countOf } from '@/lib/words';
import { ChoiceRow } from './ChoiceRow';
import { Section, ShortList } from './Section';

const GROUPS = {
	'': {
		...Object.fromEntries([...NAMED_CATEGORIES, 'note'].map((key) => [key, CATEGORIES[key].label])),
		none: 'Leave out',
	},
};

/** The one name for the symptoms that a file rates without naming. */
export function DefaultName({ usualName }) {
	const { defaultName = usualName } = useImport('choices');
	return (
		<TextField
			label="Symptom name"
			value={defaultName}
			placeholder={usualName}
			selectTextOnFocus
			onChangeText={(text) => changeChoices({ defaultName: text })}
		/>
	);
}

export function NameChoices({ names }) {
	const chosen = useImport('choices').names;
	if (names.length === 0) return null;
	return (
		<Section title="Names" detail="Tap one to move it or leave it out.">
			<ShortList items={names} first={8} what="names">
				{({ key, name, category, count }) => (
					<ChoiceRow
						key={key}
						title={excerpt(name)}
						detail={countOf(count, 'time')}
						value={chosen?.[key] ?? category}
						off="none"
						groups={GROUPS}
						onChange={(choice) => changeChoices({ names: { ...chosen, [key]: choice } })}
					/>
				)}
			</ShortList>
		</Section>
	);
}
