import { useState } from 'react';
import { exportCsvJob } from '@/actions/files';
import { CategoryChips } from '@/components/diary/CategoryChips';
import { Button } from '@/components/ui/Button';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { DateTimeInput } from '@/components/ui/DateTimeInput';
import { Field } from '@/components/ui/Field';
import { FormScroll } from '@/components/ui/FormScroll';
import { SheetFooter } from '@/components/ui/Sheet';
import { CATEGORY_KEYS, STEPS } from '@/constants/categories';
import { useJob } from '@/hooks/useJob';
import { toggled } from '@/lib/collections';
import { JobStatus } from './JobStatus';
import { SettingsPage } from './SettingsPage';

const ALL_DATES = { from: undefined, to: undefined };

export function ExportScreen() {
	const job = useJob();
	const [choice, setChoice] = useState({ ...ALL_DATES, categories: [...CATEGORY_KEYS, STEPS.key] });
	const [attempt, setAttempt] = useState(0);
	const { from, to, categories } = choice;
	const rangeError = from > to && '“From” must not be after “To”';
	const categoryError = categories.length === 0 && 'Choose at least one category';

	function change(changes) {
		setChoice({ ...choice, ...changes });
		job.clear();
	}
	const toggle = (category) => change({ categories: toggled(categories, category) });

	function exportCsv() {
		setAttempt(attempt + 1);
		if (!rangeError && !categoryError) job.run(exportCsvJob(choice));
	}

	return (
		<SettingsPage title="Export">
			<FormScroll attempt={attempt}>
				<ChipWrap label="Range">
					<Chip label="All dates" selected={!from && !to} onPress={() => change(ALL_DATES)} />
				</ChipWrap>
				<Field label="From">
					<DateTimeInput
						mode="date"
						label="From"
						value={from}
						onChange={(day) => change({ from: day })}
					/>
				</Field>
				<Field label="To" error={rangeError}>
					<DateTimeInput
						mode="date"
						label="To"
						value={to}
						onChange={(day) => change({ to: day })}
					/>
				</Field>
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
			</FormScroll>
			<SheetFooter>
				<JobStatus job={job} />
				<Button label="Export CSV" aria-busy={job.isRunning} onPress={exportCsv} />
			</SheetFooter>
		</SettingsPage>
	);
}
