import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Hint } from '@/components/ui/Hint';
import { hasField } from '@/constants/categories';
import { LIMITS } from '@/constants/limits';
import { useNow } from '@/hooks/useClock';
import { couldEndNow, minutesSince } from '@/lib/diary/episodes';
import { piecesOf } from '@/lib/diary/pieces';
import { formatMinutes } from '@/lib/words';

/** Fills in the duration of something still going on, or splits one too long for a single entry. */
export function EndedNow({ draft, saveAs, onChange }) {
	const now = useNow();
	const [endedAt, setEndedAt] = useState(null);
	const start = draft.when.instant;
	if (!hasField(draft.category, 'durationMin')) return null;

	const minutes = endedAt && minutesSince(start, endedAt);
	if (draft.durationMin === String(minutes))
		return <Hint>{`Ended now, after ${formatMinutes(minutes)}.`}</Hint>;
	if (draft.durationMin.trim() || !couldEndNow(start, now)) return null;

	function end() {
		const moment = Date.now();
		const elapsed = Math.max(0, minutesSince(start, moment));
		setEndedAt(moment);
		if (elapsed > LIMITS.durationMin) return;
		onChange({ durationMin: String(elapsed) });
	}

	function saveSplit() {
		setEndedAt(null);
		saveAs((entries) =>
			entries.flatMap((fields) => piecesOf({ ...fields, durationMin: minutes })),
		)();
	}

	const count =
		minutes > LIMITS.durationMin && piecesOf({ occurredAt: start, durationMin: minutes }).length;
	return (
		<>
			<Button label="Ended now" icon="stop-circle-outline" variant="secondary" onPress={end} />
			{count && (
				<ConfirmDialog
					title={`This lasted ${formatMinutes(minutes)}`}
					message={`One entry holds at most ${formatMinutes(LIMITS.durationMin)}. Record it as an entry for each day, so that every one of those days counts it.`}
					confirmLabel={`Save as ${count} entries`}
					variant="primary"
					onConfirm={saveSplit}
					onCancel={() => setEndedAt(null)}
				/>
			)}
		</>
	);
}
