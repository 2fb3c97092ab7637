import { BAD_DAY_MIN_PAIN, GOOD_DAY_MAX_PAIN } from '@/lib/diary/symptoms';
import { severityClasses } from './SeverityBadge';

/** For each mark of lib/report/dayFacts.js, the classes of its `fill` and of `text` on it. */
export const MARK_LOOKS = {
	fine: { fill: 'border border-muted/50 bg-muted/15', text: 'text-ink' },
	unrated: { fill: 'border-[3px] border-moderate', text: 'text-ink' },
	mild: severityClasses(GOOD_DAY_MAX_PAIN),
	moderate: severityClasses(GOOD_DAY_MAX_PAIN + 1),
	severe: severityClasses(BAD_DAY_MIN_PAIN),
};
