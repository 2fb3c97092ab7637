import { useState } from 'react';
import { exportCsvJob } from '@/actions/files';
import { openReport } from '@/actions/insights';
import { CategoryChips } from '@/components/diary/CategoryChips';
import { DateRangeFields, isBackwards } from '@/components/diary/DateRangeFields';
import { Button } from '@/components/ui/Button';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FormScroll } from '@/components/ui/FormScroll';
import { JobStatus } from '@/components/ui/JobStatus';
import { SheetFooter } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { CATEGORY_KEYS, STEPS } from '@/constants/categories';
import { useCsvRowCounts } from '@/hooks/data/useCsvRowCounts';
import { useToday } from '@/hooks/useClock';
import { useJob } from '@/hooks/useJob';
import { sum, toggled } from '@/lib/collections';
import { lastDays, lastMonths } from '@/lib/report/ranges';
import { countOf } from '@/lib/words';
import { SettingsPage } from './SettingsPage';

const ALL_DATES = { from: undefined, to: undefined };
const RANGES = [
	{ label: 'All dates', until: () => ALL_DATES },
	{ label: 'Last 30 days', until: (today) => lastDays(30, today) },
	{ label: 'Last 3 months', until: (today) => lastMonths(3, today) },
];

function RowCount({ from, to, categories }) {
	const { data, isError } = useCsvRowCounts(from, to);
	const count = data && sum(categories.map((category) => data[category] ?? 0));
	const counted = count ? `${countOf(count, 'row')} to export` : 'No entries in this range';
	const uncounted = isError ? 'Could not count the rows' : 'Counting rows…';
	return (
		<Text variant="secondary" aria-live="polite">
			{data ? counted : uncounted}
		</Text>
	);
}

export function ExportScreen() {
	const today = useToday();
	const job = useJob();
	const [choice, setChoice] = useState({ ...ALL_DATES, categories: [...CATEGORY_KEYS, STEPS.key] });
	const [attempt, setAttempt] = useState(0);
	const { from, to, categories } = choice;
	const categoryError = categories.length === 0 && 'Choose at least one category';
	const isValid = !isBackwards(choice) && !categoryError;
	const hasStatus = job.isRunning || job.text || job.error;

	function change(changes) {
		setChoice({ ...choice, ...changes });
		job.clear();
	}
	const toggle = (category) => change({ categories: toggled(categories, category) });

	function exportCsv() {
		setAttempt(attempt + 1);
		if (isValid) job.run(exportCsvJob(choice));
	}

	return (
		<SettingsPage title="Export">
			<FormScroll attempt={attempt}>
				<ChipWrap label="Range">
					{RANGES.map(({ label, until }) => {
						const range = until(today);
						return (
							<Chip
								key={label}
								label={label}
								selected={from === range.from && to === range.to}
								onPress={() => change(range)}
							/>
						);
					})}
				</ChipWrap>
				<DateRangeFields range={choice} onChange={change} />
				<Field label="Categories" error={categoryError}>
					<ChipWrap label="Categories">
						<CategoryChips categories={CATEGORY_KEYS} selected={categories} onPress={toggle} />
						<Chip
							label={STEPS.label}
							icon={STEPS.icon}
							tint="steps"
							selected={categories.includes(STEPS.key)}
							onPress={() => toggle(STEPS.key)}
						/>
					</ChipWrap>
				</Field>
				<Button
					label="Report for your doctor"
					icon="document-text-outline"
					variant="secondary"
					onPress={openReport}
				/>
			</FormScroll>
			<SheetFooter>
				{isValid && !hasStatus && <RowCount {...choice} />}
				<JobStatus job={job} />
				<Button label="Export CSV" aria-busy={job.isRunning} onPress={exportCsv} />
			</SheetFooter>
		</SettingsPage>
	);
}
