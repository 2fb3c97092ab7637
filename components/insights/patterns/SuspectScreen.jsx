import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useAnnouncement } from '@/components/ui/Announcement';
import { Card } from '@/components/ui/Card';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { FirstFew } from '@/components/ui/FirstFew';
import { Icon } from '@/components/ui/Icon';
import { SearchInput } from '@/components/ui/SearchInput';
import { Heading, Text } from '@/components/ui/Text';
import { useSuspectAnswers } from '@/hooks/data/usePatterns';
import { nameKey } from '@/lib/diary/names';
import { wordProgress } from '@/lib/patterns/progressWording';
import { wordAnswer } from '@/lib/patterns/suspectWording';
import { NOT_A_CAUSE } from '@/lib/patterns/wording';
import { capitalised } from '@/lib/words';
import { FindingButton } from './Finding';
import { PatternsPage } from './PatternsPage';

const ANSWERS_AT_ONCE = 4;
const [CHIPS_AT_FIRST, CHIPS_WHILE_TYPING] = [16, 5];

const MARKS = {
	linked: { name: 'link-outline', tint: 'accent' },
	noLink: { name: 'remove-circle-outline', tint: 'muted' },
	unsure: { name: 'hourglass-outline', tint: 'caution' },
};

function Answer({ answer, isFirst }) {
	const { title, subject, detail } = wordAnswer(answer);
	useAnnouncement(isFirst && title);
	return (
		<Card className="gap-2 p-3">
			<View className="flex-row items-center gap-2.5">
				<Icon {...MARKS[answer.verdict]} size={26} />
				<View className="flex-1">
					<Text variant="secondary">{subject}</Text>
					<Heading variant="strong">{title}</Heading>
				</View>
			</View>
			{answer.finding && <FindingButton finding={answer.finding} />}
			<Text variant={answer.finding ? 'secondary' : 'body'} className="text-sm">
				{detail ?? NOT_A_CAUSE}
			</Text>
		</Card>
	);
}

function SuspectCheck({ study, symptom }) {
	const [text, setText] = useState('');
	const typed = nameKey(text);
	const matching = study.suspects.filter(({ key }) => key.includes(typed));
	// "Walking" may be logged as "Walk", and "tea or coffee" is two suspects.
	const within = study.suspects.filter(({ key }) => ` ${typed}`.includes(` ${key}`));
	const offered = [...matching, ...within].filter(({ key }) => key !== typed);
	const found = useSuspectAnswers(study, text, symptom?.key);
	// Half of a known name is not yet an unknown one.
	const answers = found.filter(({ lack }) => lack !== 'entries' || matching.length === 0);

	function choose(name) {
		setText(capitalised(name));
		Keyboard.dismiss();
	}
	return (
		<>
			<SearchInput label="Suspect" value={text} onChange={setText} />
			{typed === '' && (
				<Text variant="secondary">
					Name a food, ingredient, drink or activity, or your sleep or steps.
				</Text>
			)}
			{offered.length > 0 && (
				<ChipWrap label="Suspects from your diary">
					{offered.slice(0, typed ? CHIPS_WHILE_TYPING : CHIPS_AT_FIRST).map(({ key, name }) => (
						<Chip key={key} label={capitalised(name)} onPress={() => choose(name)} />
					))}
				</ChipWrap>
			)}
			<View aria-live="polite" className="gap-3">
				<FirstFew items={answers} count={ANSWERS_AT_ONCE} moreLabel="Other symptoms">
					{(answer, index) => <Answer key={index} answer={answer} isFirst={index === 0} />}
				</FirstFew>
			</View>
		</>
	);
}

export function SuspectScreen() {
	return (
		<PatternsPage title="Check a suspect" hasChips>
			{(study, symptom) =>
				study.patterns.symptoms.length > 0 ? (
					<SuspectCheck study={study} symptom={symptom} />
				) : (
					<EmptyState {...wordProgress(study.patterns, study.patterns.overall)} />
				)
			}
		</PatternsPage>
	);
}
