import { useFocusEffect } from 'expo-router';
import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { chooseCsv, runImport } from '@/actions/csvImport';
import { holdRestart } from '@/actions/restart';
import { ErrorText } from '@/components/ui/Announcement';
import { Button } from '@/components/ui/Button';
import { FormScroll } from '@/components/ui/FormScroll';
import { Icon } from '@/components/ui/Icon';
import { Progress } from '@/components/ui/Progress';
import { SheetFooter } from '@/components/ui/Sheet';
import { Heading, Text } from '@/components/ui/Text';
import { useImport } from '@/hooks/useImport';
import { unique } from '@/lib/collections';
import { excerpt } from '@/lib/files/import/excerpt';
import { listOf } from '@/lib/words';
import { ColumnChoices } from './ColumnChoices';
import { DateOrderChoice } from './DateOrderChoice';
import { FirstEntries } from './FirstEntries';
import { DefaultName, NameChoices } from './NameChoices';
import { NightChoice } from './NightChoice';
import { ScaleChoice } from './ScaleChoice';
import { LeftOutRows, Summary, totalOf, totalText } from './Summary';

const MOST_NAMED = 8;

/** The columns and measurements that hold something and are not used. */
function NotImported({ plan: { columns, ignored } }) {
	const unused = columns.filter(({ role, samples }) => role === 'unused' && samples.length > 0);
	const names = unique([...ignored, ...unused.map(({ label }) => label)]);
	if (names.length === 0) return null;
	const named = names.slice(0, MOST_NAMED).map((name) => excerpt(name));
	if (names.length > MOST_NAMED) named.push(`${names.length - MOST_NAMED} more`);
	return <Text variant="secondary">{`Not imported: ${listOf(named)}.`}</Text>;
}

function Footer({ additions }) {
	const job = useImport('job');
	const error = useImport('error');
	// A small file is read again at once, and a bar would only flicker.
	const showsProgress = job && (job.isWriting || (job.progress > 0 && job.progress < 1));
	return (
		<SheetFooter>
			{showsProgress && <Progress label={job.label} progress={job.progress} />}
			<ErrorText>{error}</ErrorText>
			{additions && totalOf(additions) > 0 ? (
				<Button
					label={`Import ${totalText(additions)}`}
					aria-busy={Boolean(job)}
					onPress={runImport}
				/>
			) : (
				<Button label="Choose another file" variant="secondary" onPress={chooseCsv} />
			)}
		</SheetFooter>
	);
}

export function Preview({ file, plan }) {
	const { appName, dateQuestion, additions } = plan;
	useFocusEffect(holdRestart);
	// What is below the fold is drawn after the first frame, in steps that let a tap in.
	const isWhole = useDeferredValue(true, false);
	return (
		<>
			<FormScroll>
				<View className="flex-row items-center gap-2">
					<Icon name="document-outline" tint="muted" size={18} />
					<Text variant="secondary" className="flex-1">
						{appName ? `${excerpt(file.name)}, from ${appName}` : excerpt(file.name)}
					</Text>
				</View>
				{dateQuestion && <DateOrderChoice question={dateQuestion} />}
				{additions && (
					<>
						<Summary
							additions={additions}
							title={
								<Heading variant="figure">
									{totalOf(additions) ? `${totalText(additions)} to add` : 'Nothing new to add'}
								</Heading>
							}
						>
							<NotImported plan={plan} />
						</Summary>
						{plan.usualName && <DefaultName usualName={plan.usualName} />}
						{plan.highestRating !== null && (
							<ScaleChoice guessedTop={plan.scaleTop} highestRating={plan.highestRating} />
						)}
						{plan.hasUndatedSleep && <NightChoice />}
						<FirstEntries days={additions.firstDays} />
						<LeftOutRows rows={additions.leftOut} />
						{isWhole && <NameChoices names={plan.names} />}
						{isWhole && <ColumnChoices columns={plan.columns} />}
					</>
				)}
			</FormScroll>
			<Footer additions={additions} />
		</>
	);
}
