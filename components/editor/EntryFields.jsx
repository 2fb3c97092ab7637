import { AfterFirstFrame } from '@/components/ui/AfterFirstFrame';
import { TextField } from '@/components/ui/Field';
import { fieldLabel } from '@/constants/categories';
import { typeDetail } from '@/lib/drafts/itemDraft';
import { BodyAreaField } from './BodyAreaField';
import { DurationField } from './DurationField';
import { MedicineNameField, NameField } from './NameField';
import { detailTitle, OtherItems } from './OtherItems';
import { Intensities, LaterRatings } from './Ratings';
import { NapChips, SleepQuality, SleepTimes } from './SleepFields';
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

// Each form leads with what the person came to log. The rest lies below, and is drawn a frame later.
const WITH_AMOUNT = { lead: [NameField], rest: [AmountField, OtherItems, WhenField, NoteField] };
const FORMS = {
	symptom: {
		lead: [NameField, Intensities],
		rest: [WhenField, DurationField, BodyAreaField, LaterRatings, OtherItems, NoteField],
	},
	food: WITH_AMOUNT,
	drink: WITH_AMOUNT,
	medication: { ...WITH_AMOUNT, lead: [MedicineNameField] },
	activity: { lead: [NameField], rest: [WhenField, DurationField, OtherItems, NoteField] },
	sleep: { lead: [SleepTimes], rest: [SleepQuality, NapChips, NoteField] },
	note: { lead: [NoteField], rest: [WhenField] },
};

/** The fields of a draft's category, then `children`. `formErrors` are as `draftSchema` places them. */
export function EntryFields({ formErrors, children, ...props }) {
	const [errors = {}, ...otherErrors] = formErrors.entries ?? [];
	const { lead, rest } = FORMS[props.draft.category];
	const draw = (Part, index) => (
		<Part
			key={index}
			errors={errors}
			otherErrors={otherErrors}
			stageErrors={formErrors.stages}
			{...props}
		/>
	);
	return (
		<>
			{lead.map(draw)}
			<AfterFirstFrame>
				{rest.map(draw)}
				{children}
			</AfterFirstFrame>
		</>
	);
}
