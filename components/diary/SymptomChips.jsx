import { Chip, ChipStrip } from '@/components/ui/Chip';
import { FirstFew } from '@/components/ui/FirstFew';

const CHIPS_AT_ONCE = 12;

/** A chip for each symptom, after "All". Null stands for all, in `keys` and for `onPress`. */
export function SymptomChips({ symptoms, keys, className, onPress }) {
	const isChosen = ({ key }) => keys !== null && keys.includes(key);
	return (
		<ChipStrip label="Symptoms" className={className} contentClassName="px-4">
			<Chip label="All" aria-label="All symptoms" selected={!keys} onPress={() => onPress(null)} />
			<FirstFew
				items={symptoms}
				count={Math.max(CHIPS_AT_ONCE, symptoms.findLastIndex(isChosen) + 1)}
				moreLabel="More symptoms"
			>
				{(symptom) => (
					<Chip
						key={symptom.key}
						label={symptom.name}
						selected={isChosen(symptom)}
						onPress={() => onPress(symptom.key)}
					/>
				)}
			</FirstFew>
		</ChipStrip>
	);
}
