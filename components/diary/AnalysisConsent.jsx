import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ANALYSIS } from '@/constants/analysis';

const consentText = (includeNotes) =>
	[
		`Up to ${ANALYSIS.maxDays} days will leave this device: symptoms, food, drink, medicines, activities, sleep and steps, with their local times, amounts, doses, ratings, durations and body areas.`,
		includeNotes
			? 'Your notes go too, because you ticked “Include notes”.'
			: 'Your notes stay here unless you tick “Include notes”.',
		'The server stores nothing. A language model, under its provider’s own terms, may see food, drink and activity names, included notes, the patterns found, and your good and bad days.',
		'You can withdraw in Settings.',
	].join('\n\n');

/** Says what an analysis sends, and asks for agreement. */
export function AnalysisConsent({ includeNotes = false, ...dialog }) {
	return (
		<ConfirmDialog
			title="Send your entries for analysis?"
			message={consentText(includeNotes)}
			variant="primary"
			{...dialog}
		/>
	);
}
