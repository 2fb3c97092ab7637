import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { logAgainNow } from '@/actions/entries';
import { openRepeat } from '@/actions/navigation';
import { dismissNotice } from '@/actions/notices';
import { useBackCloses } from '@/hooks/useBackCloses';
import { useNow } from '@/hooks/useClock';
import { useLogAgain } from '@/hooks/useLogAgain';
import { useSecondTap } from '@/hooks/useSecondTap';
import { isSymptom } from '@/lib/diary/symptoms';
import { recentDoses } from '@/lib/logAgain/doses';
import { IntensityScale } from './IntensityScale';
import { RepeatChip } from './RepeatChip';

const SHARE_OF_SCREEN = 0.37;

// A set fills a line, so it waits for a lone small chip before it to be joined by a second.
function packed(chips) {
	const isSet = (chip) => chip.entries.length > 1;
	const placeOf = (chip) => {
		const smallBefore = chips.slice(0, chips.indexOf(chip)).filter((other) => !isSet(other)).length;
		return isSet(chip) ? smallBefore + (smallBefore % 2) - 0.5 : smallBefore;
	};
	return [...chips].sort((a, b) => placeOf(a) - placeOf(b));
}

export function LogAgain({ otherDay }) {
	const now = useNow();
	const { chips, history, hold } = useLogAgain();
	const maxHeight = useWindowDimensions().height * SHARE_OF_SCREEN;
	const isSecondTap = useSecondTap();
	const [rating, setRating] = useState(null);
	const stopRating = useCallback(() => setRating(null), []);
	useFocusEffect(useCallback(() => stopRating, [stopRating]));
	useBackCloses(rating !== null, stopRating);

	const all = chips ? [...chips.symptoms, ...packed(chips.repeats)] : [];
	if (all.length === 0) return null;

	function tap(chip) {
		if (isSecondTap(chip.key)) return;
		const isRated = !otherDay && isSymptom(chip.entries[0]);
		setRating(isRated && rating?.key !== chip.key ? chip : null);
		if (otherDay) openRepeat(chip.entries, otherDay);
		else if (isRated) dismissNotice();
		else logAgainNow(chip.entries);
	}

	function rate(symptom, intensity) {
		hold();
		stopRating();
		logAgainNow([symptom], intensity);
	}

	return (
		<>
			{rating && !otherDay && (
				<IntensityScale symptom={rating.entries[0]} onRate={rate} onCancel={stopRating} />
			)}
			<ScrollView
				role="group"
				aria-label="Log again"
				style={{ maxHeight }}
				className="grow-0"
				contentContainerClassName="flex-row flex-wrap gap-1.5 px-3 pt-2"
			>
				{all.map((chip) => (
					<RepeatChip
						key={chip.key}
						sources={chip.entries}
						doses={otherDay ? null : recentDoses(chip.entries, history, now)}
						isOpen={rating?.key === chip.key}
						onTouch={hold}
						onTap={() => tap(chip)}
						onEdit={() => openRepeat(chip.entries, otherDay)}
					/>
				))}
			</ScrollView>
		</>
	);
}
