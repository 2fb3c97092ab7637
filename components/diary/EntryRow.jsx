import { View } from 'react-native';
import { openEntry } from '@/actions/navigation';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { TABULAR, Text } from '@/components/ui/Text';
import { CATEGORIES } from '@/constants/categories';
import { useUses24Hours } from '@/hooks/useClock';
import { classNames } from '@/lib/classNames';
import { dayOf } from '@/lib/days';
import { figureOf, joinDetails, rowDetails, titleOf } from '@/lib/diary/describe';
import { isFineDayMark, isRealSymptom } from '@/lib/diary/symptoms';
import { isolated } from '@/lib/direction';
import { formatDayAs, formatTime } from '@/lib/format';
import { CategoryIcon } from './CategoryIcon';
import { Marked } from './Marked';
import { SeverityBadge } from './SeverityBadge';

const ICON_SIZE = 18;

function RowIcon({ entry, isContinuing }) {
	if (isContinuing) return <Icon name="return-down-forward" tint="symptom" size={ICON_SIZE} />;
	if (isFineDayMark(entry)) return <Icon name="happy-outline" tint="good" size={ICON_SIZE} />;
	return <CategoryIcon category={entry.category} size={ICON_SIZE} />;
}

/**
 * Draws a Row of lib/diary/rows.js, whose fields are its props. It is one line when that fits.
 * A preview is of an entry that is not stored, so it opens nothing.
 */
export function EntryRow({ entry, episode, isContinuing, dayIntensity, isPreview, className }) {
	const uses24Hours = useUses24Hours();
	const time = formatTime(entry.occurredAt, uses24Hours);
	const startDay = isContinuing && formatDayAs(dayOf(entry.occurredAt), 'd MMM');
	const details = rowDetails({ entry, episode, isContinuing, dayIntensity }, uses24Hours);
	const note = isolated(entry.note?.replace(/\s+/g, ' '));
	const figure = figureOf(entry);
	const kind = entry.name && CATEGORIES[entry.category].label;
	const standsOut = isRealSymptom(entry);
	const spoken = [
		time,
		titleOf(entry),
		figure,
		joinDetails([...details, note]),
		startDay && `began on ${startDay}`,
		kind,
	];
	const Frame = isPreview ? View : Tappable;

	return (
		<Frame
			aria-label={spoken.filter(Boolean).join(', ')}
			className={classNames(
				'min-h-11 flex-row flex-wrap content-center items-center gap-x-2 py-1.5',
				className,
			)}
			{...(isPreview ? { accessible: true, role: 'group' } : { onPress: () => openEntry(entry) })}
		>
			<Text
				variant="secondary"
				style={TABULAR}
				className={uses24Hours ? 'min-w-[2.6rem]' : 'min-w-[4.1rem]'}
			>
				{startDay && `${startDay}\n`}
				<Marked isClock>{time}</Marked>
			</Text>
			<View className="shrink grow basis-[10.6rem] flex-row items-center gap-2">
				<RowIcon entry={entry} isContinuing={isContinuing} />
				<View className="flex-1 flex-row flex-wrap items-center gap-x-2">
					<View className="shrink grow basis-[6rem] flex-row flex-wrap items-baseline">
						<Text variant={standsOut ? 'strong' : 'body'} className="max-w-full pr-2">
							<Marked>{titleOf(entry)}</Marked>
						</Text>
						{figure && !standsOut && (
							<Text style={TABULAR} className="pr-2">
								<Marked>{figure}</Marked>
							</Text>
						)}
						{details.map((detail, index) => (
							<Text key={index} variant="secondary" className="max-w-full">
								<Marked>{index < details.length - 1 ? `${detail} · ` : detail}</Marked>
							</Text>
						))}
					</View>
					{figure && standsOut && <SeverityBadge intensity={entry.intensity} />}
					{Boolean(note) && (
						<Text variant="secondary" numberOfLines={3} className="w-full">
							<Marked isLong>{note}</Marked>
						</Text>
					)}
				</View>
			</View>
		</Frame>
	);
}
