import { TextField } from '@/components/ui/Field';
import { fieldLabel } from '@/constants/categories';
import { typeDetail } from '@/lib/drafts/itemDraft';
import { BodyAreaField } from './BodyAreaField';
import { DurationField } from './DurationField';
import { NameField } from './NameField';
import { detailTitle, OtherItems } from './OtherItems';
import { Intensities, LaterRatings } from './Ratings';
import { SleepFields } from './SleepFields';
import { WhenField } from './WhenField';

function AmountField({ draft, errors, onChange }) {
	return (
		<TextField
			label={fieldLabel(draft.category, 'amount')}
			title={detailTitle(draft, draft.others.length > 0)}
			value={draft.amount}
			error={errors.amount?.message}
			onChangeText={(text) => onChange(typeDetail(draft, 'amount', text))}
		/>
	);
}

function NoteField({ draft, errors, onChange }) {
	return (
		<TextField
			label="Note"
			multiline
			textAlignVertical="top"
			className="min-h-20"
			value={draft.note}
			error={errors.note?.message}
			onChangeText={(note) => onChange({ note })}
		/>
	);
}

// Each form leads with what the person came to log.
const WITH_AMOUNT = [NameField, AmountField, OtherItems, WhenField, NoteField];
const FORMS = {
	symptom: [
		NameField,
		Intensities,
		WhenField,
		DurationField,
		LaterRatings,
		BodyAreaField,
		OtherItems,
		NoteField,
	],
	food: WITH_AMOUNT,
	drink: WITH_AMOUNT,
	medication: WITH_AMOUNT,
	activity: [NameField, WhenField, DurationField, OtherItems, NoteField],
	sleep: [SleepFields, NoteField],
	note: [NoteField, WhenField],
};

/** The fields of a draft's category. `formErrors` are as `draftSchema` places them. */
export function EntryFields({ formErrors, ...props }) {
	const [errors = {}, ...otherErrors] = formErrors.entries ?? [];
	return FORMS[props.draft.category].map((Part, index) => (
		<Part
			key={index}
			errors={errors}
			otherErrors={otherErrors}
			stageErrors={formErrors.stages}
			{...props}
		/>
	));
}
