import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { TABULAR, Text } from '@/components/ui/Text';
import { CATEGORIES, STEPS } from '@/constants/categories';
import { joinDetails } from '@/lib/diary/describe';
import { excerpt } from '@/lib/files/import/excerpt';
import { formatDayAs } from '@/lib/format';
import { countOf, formatCount } from '@/lib/words';
import { Section, ShortList } from './Section';

const KINDS = Object.entries({ ...CATEGORIES, [STEPS.key]: STEPS });
const LONGEST_QUOTED_ROW = 80;

export const totalOf = ({ entries, steps }) => entries.length + steps.length;

/** "12 entries", or the word that covers step counts too. */
export function totalText(additions) {
	if (additions.steps.length === 0) return countOf(totalOf(additions), 'entry', 'entries');
	return countOf(totalOf(additions), additions.entries.length ? 'item' : 'step count');
}

const rangeText = ({ from, to }) =>
	[...new Set([from, to])].map((day) => formatDayAs(day, 'd MMM yyyy')).join(' – ');

function accountOf({ rows: { added, here, empty }, leftOut }) {
	const parts = [
		[added, 'new'],
		[here, 'already here'],
		[empty, 'with nothing to record'],
		[leftOut.length, 'left out'],
	].filter(([count]) => count > 0);
	const all = countOf(added + here + empty + leftOut.length, 'row');
	return `${all} in the file: ${parts.map(([count, what]) => `${formatCount(count)} ${what}`).join(', ')}.`;
}

/** What an import adds, under a `title`, and what becomes of every row. `children` follow that. */
export function Summary({ title, additions, children }) {
	const { counts, range } = additions;
	return (
		<Card className="gap-3 p-4">
			<View>
				{title}
				{range && <Text variant="secondary">{rangeText(range)}</Text>}
			</View>
			{range && (
				<View className="flex-row flex-wrap gap-x-4 gap-y-1.5">
					{KINDS.filter(([kind]) => counts[kind]).map(([kind, { icon, label }]) => (
						<View key={kind} className="max-w-full flex-row items-center gap-1.5">
							<Icon name={icon} tint={kind} size={16} />
							<Text style={TABULAR} className="shrink text-sm">
								{`${label} ${formatCount(counts[kind])}`}
							</Text>
						</View>
					))}
				</View>
			)}
			<View className="gap-1 border-t border-line pt-3">
				<Text variant="secondary">{accountOf(additions)}</Text>
				{additions.hasLongAttack && (
					<Text variant="secondary">An attack over 24 hours long counts once for each day.</Text>
				)}
				{children}
			</View>
		</Card>
	);
}

export function LeftOutRows({ rows }) {
	if (rows.length === 0) return null;
	return (
		<Section title="Left out">
			<ShortList items={rows} first={3} what="rows">
				{({ line, reason, cells }) => (
					<View accessible className="flex-row gap-2 px-4 py-2.5">
						<Icon name="alert-circle-outline" tint="caution" size={20} />
						<View className="flex-1">
							<Text className="text-sm">{`Line ${line}: ${reason}.`}</Text>
							<Text variant="caption">{excerpt(joinDetails(cells), LONGEST_QUOTED_ROW)}</Text>
						</View>
					</View>
				)}
			</ShortList>
			<Text variant="secondary">
				To add these, correct them in the file and import it again. Nothing is added twice.
			</Text>
		</Section>
	);
}
