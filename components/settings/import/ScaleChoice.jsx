import { changeChoices } from '@/actions/csvImport';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/constants/limits';
import { useImport } from '@/hooks/useImport';
import { unique } from '@/lib/collections';
import { scaleExamples, SEVERITY_TOPS } from '@/lib/files/import/scales';
import { listOf } from '@/lib/words';
import { Section } from './Section';

const HIGHEST_DOUBTFUL_RATING = 5;

function conversionText(top, highestRating) {
	if (top !== LIMITS.intensity) {
		const { from, to } = scaleExamples(top);
		return `${listOf(from)} become ${listOf(to)} out of 10.`;
	}
	return highestRating <= HIGHEST_DOUBTFUL_RATING
		? `Ratings stay as they are. None is above ${highestRating}, so check that yours run to 10.`
		: 'Ratings stay as they are, to the nearest whole number.';
}

export function ScaleChoice({ guessedTop, highestRating }) {
	const { scaleTop = guessedTop } = useImport('choices');
	return (
		<Section title="Severity in the file">
			<ChipWrap label="Severity in the file">
				{unique([...SEVERITY_TOPS, scaleTop]).map((top) => (
					<Chip
						key={top}
						label={`0–${top}`}
						className="grow px-2"
						selected={top === scaleTop}
						onPress={() => changeChoices({ scaleTop: top })}
					/>
				))}
			</ChipWrap>
			<Text variant="secondary">{conversionText(scaleTop, highestRating)}</Text>
		</Section>
	);
}
