import { recordRepeats } from '@/actions/logAgain';
import { replaceWithRepeat } from '@/actions/navigation';
import { Button } from '@/components/ui/Button';
import { useDoseGuard } from '@/hooks/useDoseGuard';
import { useMedicineLearning } from '@/hooks/useMedicineLearning';
import { isSymptom } from '@/lib/diary/symptoms';
import { alreadyTaken } from '@/lib/logAgain/doses';
import { RepeatDoseDialog } from './RepeatDoseDialog';

/** Repeats a stored entry through the sheet's `write`. A symptom gets an editor, for its intensity. */
export function LogAgainNow({ entry, write }) {
	const { repeat, question } = useDoseGuard((entries) => write(() => recordRepeats(entries)));
	const learnMedicines = useMedicineLearning();
	const logAgain = () => repeat([entry], alreadyTaken(learnMedicines(), entry, Date.now()));
	return (
		<>
			<Button
				label="Log again now"
				icon="repeat-outline"
				variant="secondary"
				onPress={() => (isSymptom(entry) ? replaceWithRepeat(entry) : logAgain())}
			/>
			{question && <RepeatDoseDialog {...question} />}
		</>
	);
}
