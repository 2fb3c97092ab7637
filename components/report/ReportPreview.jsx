import { View } from 'react-native';
import { MarkLegend } from '@/components/diary/MarkLegend';
import { MEDICINE_KEY, MonthFigures } from '@/components/diary/MonthFigures';
import { Card } from '@/components/ui/Card';
import { FirstFew } from '@/components/ui/FirstFew';
import { Heading, Text } from '@/components/ui/Text';
import { monthSentence, rangeText } from '@/lib/report/wording';
import { SectionPreview } from './SectionPreview';

const MONTHS_AT_ONCE = 25;

function Headlines({ report }) {
	return (
		<Card className="gap-3 p-3">
			<View>
				<Heading>{rangeText(report)}</Heading>
				<Text variant="secondary">{report.subject}</Text>
			</View>
			<View className="flex-row flex-wrap gap-3">
				{report.headlines.map(({ figure, label }) => (
					<View key={label} accessible className="max-w-full grow basis-[7.5rem]">
						<Text variant="title">{figure}</Text>
						<Text variant="caption">{label}</Text>
					</View>
				))}
			</View>
			<Text variant="caption" className="border-t border-line pt-2">
				{report.caveat}
			</Text>
		</Card>
	);
}

function Months({ months }) {
	const days = months.flatMap((month) => month.days);
	return (
		<Card className="px-3 pb-3">
			<Heading variant="strong" className="py-3">
				Symptom days by month
			</Heading>
			<FirstFew items={months} count={MONTHS_AT_ONCE} moreLabel="Later months">
				{(month) => (
					<View
						key={month.from}
						accessible
						role="group"
						aria-label={monthSentence(month)}
						className="border-t border-line py-2.5"
					>
						<MonthFigures month={month} />
					</View>
				)}
			</FirstFew>
			<MarkLegend
				hasUnrated={days.some(({ mark }) => mark === 'unrated')}
				more={[MEDICINE_KEY, days.some((day) => day.startsPeriod) && { label: '▲ Period started' }]}
			/>
		</Card>
	);
}

/** Everything that the page will say, laid out for a phone. */
export function ReportPreview({ report }) {
	return (
		<>
			<Headlines report={report} />
			<Months months={report.months} />
			{report.sections.map((section) => (
				<SectionPreview key={section.title} section={section} />
			))}
		</>
	);
}
