import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ANALYSIS } from '@/constants/analysis';

const consentText = (includeNotes) =>
	[
		`Up to ${ANALYSIS.maxDays} days of your diary will leave this device each time you ask: names of symptoms, foods, drinks, medicines and activities, local times, amounts and doses, intensities, durations, body areas, sleep and step counts.`,
		includeNotes
			? 'Your notes go too, because you ticked “Include notes”.'
			: 'Your notes stay here unless you tick “Include notes”.',
		'The server stores none of it. It may show a language model the names of your foods, drinks and activities, any notes you included, the patterns it found in your symptoms, and your good and bad days. That model’s provider has its own terms.',
		'You can withdraw this in Settings.',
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
