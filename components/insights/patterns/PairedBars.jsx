import { View } from 'react-native';
import { TABULAR, Text } from '@/components/ui/Text';
import { Bar } from '../Bar';

/** Bars of `{ label, figure, share, fill }`, all on one scale however long their words are. */
export function PairedBars({ bars }) {
	return (
		<View className="gap-1.5">
			{bars.map(({ label, figure, share, fill }) => (
				<View key={label} accessible className="flex-row flex-wrap items-center gap-x-2">
					<Text variant="secondary" className="w-[4.75rem]">
						{label}
					</Text>
					<View className="grow basis-[3rem] flex-row">
						<Bar share={share} className={fill} />
					</View>
					<Text style={TABULAR} className="min-w-[4.5rem] text-right font-strong text-sm">
						{figure}
					</Text>
				</View>
			))}
		</View>
	);
}
