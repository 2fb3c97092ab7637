import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useNow, useUses24Hours } from '@/hooks/useClock';
import { groupBy } from '@/lib/collections';
import { withAmount } from '@/lib/diary/describe';
import { whenText } from '@/lib/logAgain/faces';
import { listOf } from '@/lib/words';

const named = (entries) => listOf(entries.map(withAmount));

/** Asks before `entries` are logged on top of the `earlier` doses. */
export function RepeatDoseDialog({ entries, earlier, onConfirm, onCancel }) {
	const now = useNow();
	const uses24Hours = useUses24Hours();
	const facts = [...groupBy(earlier, (dose) => whenText(dose.occurredAt, now, uses24Hours))].map(
		([when, doses]) => `${named(doses)}: taken ${when}.`,
	);
	const differs = named(entries) !== named(earlier);
	return (
		<ConfirmDialog
			title="Already logged. Log it again?"
			message={[...facts, ...(differs ? [`This adds ${named(entries)}.`] : [])].join('\n')}
			confirmLabel="Log another dose"
			variant="warning"
			onConfirm={onConfirm}
			onCancel={onCancel}
		/>
	);
}
