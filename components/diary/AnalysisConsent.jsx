import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ANALYSIS } from '@/constants/analysis';

const WHAT_LEAVES = `Up to ${ANALYSIS.maxDays} days will leave this device: symptoms, food, drink, medicines, activities, sleep and steps, with their local times, amounts, doses, ratings, durations and body areas.`;
const WITH_NOTES = 'Your notes go too, because you ticked “Include notes”.';
const WITHOUT_NOTES = 'Your notes stay here unless you tick “Include notes”.';
const WHO_SEES_IT =
	'The server stores nothing. A language model, under its provider’s own terms, may see food, drink and activity names, included notes, the patterns found, and your good and bad days. You can withdraw in Settings.';

/** Says what an analysis sends, and asks for agreement. */
export function AnalysisConsent({ includeNotes = false, ...dialog }) {
	return (
		<ConfirmDialog
			title="Send your entries for analysis?"
			message={`${WHAT_LEAVES} ${includeNotes ? WITH_NOTES : WITHOUT_NOTES}\n\n${WHO_SEES_IT}`}
			variant="primary"
			{...dialog}
		/>
	);
}
