import { View } from 'react-native';
import { DateTimeInput } from '@/components/ui/DateTimeInput';
import { Field } from '@/components/ui/Field';

export const isBackwards = ({ from, to }) => from > to;

/** The two ends of a `range`. `onChange` gets the end that changed. */
export function DateRangeFields({ range, onChange }) {
	return (
		<Field error={isBackwards(range) && '“From” must not be after “To”'}>
			<View className="flex-row flex-wrap gap-2">
				{Object.entries({ from: 'From', to: 'To' }).map(([end, label]) => (
					<Field key={end} label={label} className="max-w-full grow basis-[8.5rem]">
						<DateTimeInput
							mode="date"
							label={label}
							value={range[end]}
							onChange={(day) => onChange({ [end]: day })}
						/>
					</Field>
				))}
			</View>
		</Field>
	);
}
