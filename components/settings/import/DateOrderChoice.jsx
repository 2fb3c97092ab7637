import { View } from 'react-native';
import { changeChoices } from '@/actions/csvImport';
import { pressedState } from '@/components/ui/Chip';
import { Tappable } from '@/components/ui/Tappable';
import { Heading, Text } from '@/components/ui/Text';
import { useImport } from '@/hooks/useImport';
import { classNames } from '@/lib/classNames';
import { isolated } from '@/lib/direction';
import { formatDayAs } from '@/lib/format';

const ORDERS = { dayFirst: 'Day first', monthFirst: 'Month first' };

/** Asks with one of the file's own dates, since few people know their "date order". */
export function DateOrderChoice({ question }) {
	const { dateOrder } = useImport('choices');
	return (
		<View className="gap-2">
			<Heading variant={dateOrder ? 'label' : 'title'}>
				{`Which date is ${isolated(question.text)}?`}
			</Heading>
			<View className="flex-row flex-wrap gap-2">
				{Object.entries(ORDERS).map(([order, label]) => {
					const isChosen = order === dateOrder;
					const day = formatDayAs(question[order], 'd MMMM yyyy');
					return (
						<Tappable
							key={order}
							aria-label={`${label}: ${day}`}
							{...pressedState(isChosen)}
							className={classNames(
								'max-w-full grow rounded-card px-4 py-2.5',
								isChosen ? 'bg-accent-fill' : 'bg-card',
							)}
							onPress={() => changeChoices({ dateOrder: order })}
						>
							<Text variant="strong" className={isChosen && 'text-on-fill'}>
								{day}
							</Text>
							<Text variant="secondary" className={isChosen && 'text-on-fill'}>
								{label}
							</Text>
						</Tappable>
					);
				})}
			</View>
			{!dateOrder && (
				<Text variant="secondary">
					The dates in this file can be read either way. Your answer applies to them all.
				</Text>
			)}
		</View>
	);
}
