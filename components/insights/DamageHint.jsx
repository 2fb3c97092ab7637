import { Hint } from '@/components/ui/Hint';

export function DamageHint({ history }) {
	if (history.damagedDays.length === 0) return null;
	return <Hint>Some stored data in these months could not be read and is left out.</Hint>;
}
