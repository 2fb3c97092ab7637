import { Hint } from '@/components/ui/Hint';

export function DamageNotice() {
	return (
		<Hint>
			Some stored data on or around this day is damaged and could not be read. It is kept as it is,
			and restoring a backup brings its entries back.
		</Hint>
	);
}
