import { View } from 'react-native';
import { logFineDay } from '@/actions/logAgain';
import { SeverityBadge } from '@/components/diary/SeverityBadge';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { canBeMarkedFine } from '@/lib/diary/status';
import { NO_SYMPTOMS } from '@/lib/diary/symptoms';
import { formatDate } from '@/lib/format';
import { DayDot } from './DayDot';
import { SmallButton } from './SmallButton';

const WORDS = { fine: 'A fine day', unsaid: 'Other entries only', unlogged: 'Not logged' };

/** Seven days' statuses, newest first. One that says nothing of symptoms is filled with a tap. */
export function PastWeek({ week }) {
	const today = useToday();
	return (
		<View role="list" aria-label="Past week">
			{[...week].reverse().map((status) => (
				<View
					key={status.day}
					role="listitem"
					className="min-h-[53px] flex-row flex-wrap content-center items-center justify-end gap-x-3 border-t border-line py-1 pl-3 pr-1.5"
				>
					<DayDot status={status} />
					<View className="shrink grow basis-[7rem]">
						<Text className="text-sm">{formatDate(status.day, today)}</Text>
						<Text variant="caption">{WORDS[status.kind] ?? status.names.join(', ')}</Text>
					</View>
					{canBeMarkedFine(status) && (
						<SmallButton
							label={NO_SYMPTOMS}
							aria-label={`${NO_SYMPTOMS} on ${formatDate(status.day, today)}`}
							onPress={() => logFineDay(status.day)}
						/>
					)}
					{status.kind === 'symptoms' && status.pain !== null && (
						<View className="pr-1.5">
							<SeverityBadge intensity={status.pain} />
						</View>
					)}
				</View>
			))}
		</View>
	);
}
