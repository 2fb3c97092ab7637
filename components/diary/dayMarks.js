/**
 * How each mark of lib/report/dayFacts.js is drawn: the classes of its `shape` and of `text` on it,
 * and its palette `color` in a picture. A day with no intensity to shade it by is hollow.
 */
export const MARK_LOOKS = {
	fine: { shape: 'border border-muted/60', text: 'text-ink', color: 'muted' },
	unrated: { shape: 'border-[3px] border-moderate', text: 'text-ink', color: 'moderate' },
	mild: { shape: 'bg-mild', text: 'text-on-mild', color: 'mild' },
	moderate: { shape: 'bg-moderate', text: 'text-on-moderate', color: 'moderate' },
	severe: { shape: 'bg-severe', text: 'text-on-severe', color: 'severe' },
};
