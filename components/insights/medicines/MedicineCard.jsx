import { View } from 'react-native';
import { correctMedicineKind } from '@/actions/insights';
import { Card } from '@/components/ui/Card';
import { Figures } from '@/components/ui/Figures';
import { FirstFew } from '@/components/ui/FirstFew';
import { Segments } from '@/components/ui/Segments';
import { Heading, Text } from '@/components/ui/Text';
import { useSettings } from '@/hooks/data/useSettings';
import { isolated } from '@/lib/direction';
import {
	CHANGE_CAVEAT,
	changeText,
	dateText,
	doseText,
	FOLLOWED_TITLE,
	followedText,
	takenText,
} from '@/lib/report/wording';
import { Comparison } from './Comparison';
import { DaysEachMonth } from './DaysEachMonth';

const kindsFor = ({ schedule }) => [
	{ kind: 'daily', label: schedule ? 'Regular' : 'Daily' },
	{ kind: 'asNeeded', label: 'As needed' },
];
const CHANGES_AT_ONCE = 3;

function Daily({ medicine, history, keys }) {
	const { taken, changes } = medicine;
	return (
		<>
			<Text className="text-sm">
				{`Taken on ${takenText(medicine)}, first on ${dateText(taken[0].day)}`}
			</Text>
			<FirstFew items={[...changes].reverse()} count={CHANGES_AT_ONCE} moreLabel="Earlier changes">
				{(change) => (
					<View key={change.day} className="gap-1 border-t border-line pt-2">
						<Text variant="strong" className="text-sm">
							{changeText(change)}
						</Text>
						<Comparison day={change.day} history={history} keys={keys} />
					</View>
				)}
			</FirstFew>
			{changes.length > 0 && <Text variant="caption">{CHANGE_CAVEAT}</Text>}
		</>
	);
}

function AsNeeded({ medicine: { taken, followed }, history }) {
	return (
		<>
			<View>
				<Text variant="caption">{`${FOLLOWED_TITLE}, since ${dateText(taken[0].day)}`}</Text>
				<Text className="text-sm">{followedText(followed)}</Text>
			</View>
			<DaysEachMonth taken={taken} history={history} />
		</>
	);
}

/** One medicine through the whole diary. Its kind sits on top, so a correction moves nothing above. */
export function MedicineCard({ medicine, history, keys }) {
	const corrections = useSettings().data.medicineKinds;
	const kinds = kindsFor(medicine);
	const Story = medicine.kind === 'daily' ? Daily : AsNeeded;
	return (
		<Card className="gap-2 p-3">
			<View className="flex-row flex-wrap items-center justify-between gap-2">
				<View className="shrink grow basis-[7rem]">
					<Heading variant="strong">{medicine.name}</Heading>
					<Figures parts={[doseText(medicine)]} />
				</View>
				<Segments
					label={`How ${isolated(medicine.name)} is taken`}
					options={kinds}
					value={kinds.find(({ kind }) => kind === medicine.kind)}
					className="w-[9.5rem] max-w-full bg-page"
					onChange={({ kind }) => correctMedicineKind(corrections, medicine.key, kind)}
				/>
			</View>
			<Story medicine={medicine} history={history} keys={keys} />
		</Card>
	);
}
