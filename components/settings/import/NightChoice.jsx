import { changeChoices } from '@/actions/csvImport';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useImport } from '@/hooks/useImport';
import { Section } from './Section';

const NIGHTS = { before: 'The night before', after: 'The night after' };
const TITLE = 'The sleep beside a date is';

export function NightChoice() {
	const { night = 'before' } = useImport('choices');
	return (
		<Section title={TITLE}>
			<ChipWrap label={TITLE}>
				{Object.entries(NIGHTS).map(([value, label]) => (
					<Chip
						key={value}
						label={label}
						selected={value === night}
						onPress={() => changeChoices({ night: value })}
					/>
				))}
			</ChipWrap>
			<Text variant="secondary">A sleep with no times keeps its length, and ends at noon.</Text>
		</Section>
	);
}
