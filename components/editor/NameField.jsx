import { useRef, useState } from 'react';
import { Chip, ChipStrip, ChipWrap } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/Field';
import { CATEGORIES } from '@/constants/categories';
import { useOlderNames, useRecentEntries } from '@/hooks/data/useHistory';
import { useMedicineLearning } from '@/hooks/useMedicineLearning';
import { isolated } from '@/lib/direction';
import { isPicked, makeRoom, takeName, toggleName, typeName } from '@/lib/drafts/itemDraft';
import { nameChoices } from '@/lib/drafts/nameChoices';
import { usualDoseAt } from '@/lib/logAgain/doses';

const asLogged = (entry) => entry;

/**
 * The name, with earlier ones as chips. On a new entry, several chips can be chosen at once. `asUsual`
 * gives a chosen entry the detail that it should lend.
 */
export function NameField({ draft, errors, existing, asUsual = asLogged, onChange }) {
	const input = useRef(null);
	const [search, setSearch] = useState('');
	const { data: recent = [], isPending } = useRecentEntries();
	const { data: older = [] } = useOlderNames(recent, search !== '');
	const known = search ? [...older, ...recent] : recent;
	// An entry's own name brings back its own dose, not a later one.
	const choices = nameChoices(existing ? [...known, existing] : known, draft.category, search);
	const hasName = ![CATEGORIES[draft.category].defaultName, ''].includes(draft.name.trim());

	function type(name) {
		setSearch(name.trim());
		onChange(typeName(draft, name));
	}

	// Either ends the search, so the next item of a meal is one tap away again.
	function choose(entry) {
		setSearch('');
		onChange(
			(existing ? takeName : toggleName)(draft, entry === existing ? entry : asUsual(entry)),
		);
	}
	function addOneMore() {
		setSearch('');
		onChange(makeRoom(draft));
		input.current.focus();
	}

	// One line of chips keeps the slider in view, and leaves a correction's form short.
	const Chips = draft.category === 'symptom' || existing ? ChipStrip : ChipWrap;
	const canAdd = !existing && hasName;
	const chips = !isPending && (choices.length > 0 || canAdd) && (
		<Chips label="Recent names">
			{choices.map((entry) => (
				<Chip
					key={entry.name}
					label={isolated(entry.name)}
					selected={isPicked(draft, entry)}
					onPress={() => choose(entry)}
				/>
			))}
			{canAdd && <Chip label="One more" icon="add" onPress={addOneMore} />}
		</Chips>
	);

	return (
		<TextField
			ref={input}
			label="Name"
			value={draft.name}
			error={errors.name?.message}
			below={chips}
			autoCorrect={false}
			selectTextOnFocus={!hasName}
			onChangeText={type}
		/>
	);
}

/** A medicine's chip lends the dose for the entry's time of day, which may not be the latest. */
export function MedicineNameField(props) {
	const learnMedicines = useMedicineLearning();
	const { instant } = props.draft.when;
	const asUsual = (entry) => ({ ...entry, amount: usualDoseAt(learnMedicines(), entry, instant) });
	return <NameField {...props} asUsual={asUsual} />;
}
