import { View } from 'react-native';
import { openRhythms, openSuspects } from '@/actions/patterns';
import { ErrorText } from '@/components/ui/Announcement';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FirstFew } from '@/components/ui/FirstFew';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Heading, Text } from '@/components/ui/Text';
import { usePatterns } from '@/hooks/data/usePatterns';
import { formatDayAs } from '@/lib/format';
import { isTooThin, summaryFor, wordProgress } from '@/lib/patterns/progressWording';
import { NOT_A_CAUSE } from '@/lib/patterns/wording';
import { Bar } from '../Bar';
import { FindingButton } from './Finding';

const FINDINGS_AT_ONCE = 2;

function Outlook({ patterns, summary }) {
	const { title, detail, progress } = wordProgress(patterns, summary);
	return (
		<View className="gap-1.5 border-t border-line py-3">
			<Text>{title}</Text>
			{progress && (
				<View className="flex-row flex-wrap items-center gap-x-3">
					<View className="grow basis-[3rem] flex-row">
						<Bar share={progress.share} className="bg-accent" />
					</View>
					<Text className="font-strong text-sm">{progress.figure}</Text>
				</View>
			)}
			<Text variant="secondary">{detail}</Text>
		</View>
	);
}

function PageLink({ label, icon, onPress }) {
	return (
		<Tappable
			aria-label={label}
			className="min-h-12 flex-row items-center gap-2 border-t border-line py-2"
			onPress={onPress}
		>
			<Icon name={icon} size={20} />
			<Text className="flex-1 text-accent">{label}</Text>
			<Icon name="chevron-forward" tint="muted" size={16} />
		</Tappable>
	);
}

function Findings({ patterns, symptomKey }) {
	const summary = summaryFor(patterns, symptomKey);
	const findings = patterns.findings.filter(
		(finding) => symptomKey === null || finding.symptomKey === symptomKey,
	);
	return (
		<>
			<FirstFew items={findings} count={FINDINGS_AT_ONCE} moreLabel="More patterns">
				{(finding) => (
					<FindingButton key={finding.id} finding={finding} className="border-t border-line py-3" />
				)}
			</FirstFew>
			{findings.length > 0 && (
				<Text variant="caption" className="pb-3">
					{NOT_A_CAUSE}
				</Text>
			)}
			{(findings.length === 0 || isTooThin(patterns, summary)) && (
				<Outlook patterns={patterns} summary={summary} />
			)}
			{summary.days > 0 && (
				<>
					<PageLink label="Check a suspect" icon="search-outline" onPress={openSuspects} />
					<PageLink label="When it happens" icon="time-outline" onPress={openRhythms} />
				</>
			)}
		</>
	);
}

/** What goes with one symptom, or with any when `symptomKey` is null. */
export function PatternsSection({ symptomKey }) {
	const { data, isError, refetch } = usePatterns();
	const patterns = isError ? null : data?.patterns;
	return (
		<Card className="px-3">
			<View className="flex-row flex-wrap items-center justify-between gap-x-3 py-3">
				<Heading variant="strong">Patterns</Heading>
				{patterns?.from && (
					<Text variant="caption">Since {formatDayAs(patterns.from, 'd MMM yyyy')}</Text>
				)}
			</View>
			{patterns ? (
				<Findings key={symptomKey} patterns={patterns} symptomKey={symptomKey} />
			) : (
				<View className="min-h-64 items-center justify-center gap-2 pb-3">
					{isError ? (
						<>
							<ErrorText>Patterns could not be worked out.</ErrorText>
							<Button label="Try again" variant="plain" onPress={() => refetch()} />
						</>
					) : (
						<Text variant="secondary">Looking for patterns…</Text>
					)}
				</View>
			)}
		</Card>
	);
}
