import { useState } from 'react';
import { View } from 'react-native';
import { logFineDay } from '@/actions/logAgain';
import { SeverityBadge } from '@/components/diary/SeverityBadge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useBackCloses } from '@/hooks/useBackCloses';
import { canBeMarkedFine, statusOfDay } from '@/lib/diary/status';
import { NO_SYMPTOMS } from '@/lib/diary/symptoms';
import { countOf, listOf } from '@/lib/words';
import { DayDot } from './DayDot';
import { PastWeek } from './PastWeek';
import { SmallButton } from './SmallButton';

function headline({ kind, names }, isToday) {
	if (kind === 'fine') return 'A fine day';
	if (kind !== 'symptoms') return isToday ? 'How are you?' : 'How were you?';
	return listOf(names.length > 2 ? [names[0], `${names.length - 1} more`] : names);
}

/** How a day went, with the week before it a tap away. */
export function DayStatus({ day, weekBefore, isToday }) {
	const [isOpen, setIsOpen] = useState(false);
	useBackCloses(isOpen, () => setIsOpen(false));
	const status = statusOfDay(day);
	const week = weekBefore.map((past) => ({ day: past.day, ...statusOfDay(past) }));
	const gaps = week.filter(({ kind }) => kind === 'unlogged').length;
	const title = headline(status, isToday);

	return (
		<Card>
			<View className="flex-row flex-wrap items-center justify-end">
				<Tappable
					aria-label={`Past week${gaps ? `, ${countOf(gaps, 'day')} not logged` : ''}. ${title}`}
					aria-expanded={isOpen}
					className="shrink grow basis-[8.5rem] py-1.5 pl-3"
					onPress={() => setIsOpen(!isOpen)}
				>
					<Text variant="title">{title}</Text>
					<View className="flex-row items-center gap-1">
						{week.map((past) => (
							<DayDot key={past.day} status={past} />
						))}
						<Text variant="caption" className="hidden shrink pl-0.5 min-[360px]:flex">
							Past week
						</Text>
						<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tint="muted" size={12} />
					</View>
				</Tappable>
				{canBeMarkedFine(status) ? (
					<SmallButton label={NO_SYMPTOMS} className="m-1.5" onPress={() => logFineDay(day.day)} />
				) : (
					<View className="px-3 py-1.5">
						{status.kind === 'fine' && <Icon name="happy-outline" tint="good" size={28} />}
						{status.kind === 'symptoms' && status.pain !== null && (
							<SeverityBadge intensity={status.pain} />
						)}
					</View>
				)}
			</View>
			{isOpen && <PastWeek week={week} />}
		</Card>
	);
}
