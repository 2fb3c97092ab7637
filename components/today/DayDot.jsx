import { View } from 'react-native';
import { severityClasses } from '@/components/diary/SeverityBadge';

// Shape tells the kinds apart without colour: a disc, a dash and a ring.
function shapeOf({ kind, pain }) {
	if (kind === 'symptoms') return `h-2.5 ${pain ? severityClasses(pain).fill : 'bg-muted'}`;
	return kind === 'unlogged' ? 'h-2.5 border border-muted' : 'h-1 bg-good';
}

/** A day's status of lib/diary/status.js at a glance. Whatever holds it carries the words. */
export function DayDot({ status }) {
	return <View className={`w-2.5 rounded-full ${shapeOf(status)}`} />;
}
