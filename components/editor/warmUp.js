import { zodResolver } from '@hookform/resolvers/zod';
import { Gesture } from 'react-native-gesture-handler';
import { draftSchema, newDraft } from '@/lib/entryDraft';
import { momentAt } from '@/lib/momentDraft';

const AFTER_FIRST_SCREEN_MS = 400;
const GAP_MS = 50;

const CHORES = [
	() => zodResolver(draftSchema()),
	() => draftSchema().safeParse(newDraft('note', momentAt(Date.now()))),
	() => Gesture.Tap(),
];

/**
 * Modules load on first use, which would make the first editor slow to open. This uses its heavy
 * ones while the person is still reading Today. Returns the way to stop.
 */
export function warmUpEditor() {
	const timers = CHORES.map((chore, index) =>
		setTimeout(chore, AFTER_FIRST_SCREEN_MS + index * GAP_MS),
	);
	return () => timers.forEach(clearTimeout);
}
