import { useState } from 'react';
import { rateEpisode } from '@/actions/episodes';
import { logAgainNow } from '@/actions/logAgain';
import { useNow } from '@/hooks/useClock';
import { useOngoing } from '@/hooks/useOngoing';
import { titleOf } from '@/lib/diary/describe';
import { nameKey } from '@/lib/diary/names';
import { soFarText } from '@/lib/diary/status';
import { IntensityScale } from './IntensityScale';
import { SmallButton } from './SmallButton';

/** Rates a usual symptom. One that this person times, and that is still going on, is continued. */
export function SymptomQuestion({ symptom, onClose }) {
	const now = useNow();
	const [isNew, setIsNew] = useState(false);
	const ongoing = useOngoing()?.find(
		({ key, wasEverTimed }) => wasEverTimed && key === nameKey(symptom.name),
	);
	const episode = isNew ? undefined : ongoing;

	function rate(intensity) {
		onClose();
		if (episode) rateEpisode(episode, intensity);
		else logAgainNow([symptom], intensity);
	}

	return (
		<IntensityScale
			question={
				episode ? `${soFarText(episode, now)}: how strong?` : `${titleOf(symptom)}: how strong?`
			}
			beside={episode && <SmallButton label="It's a new one" onPress={() => setIsNew(true)} />}
			onRate={rate}
			onCancel={onClose}
		/>
	);
}
