import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { ScrollView } from 'react-native';
import { logAgainNow } from '@/actions/logAgain';
import { openRepeat } from '@/actions/navigation';
import { RepeatDoseDialog } from '@/components/diary/RepeatDoseDialog';
import { useDoseGuard } from '@/hooks/useDoseGuard';
import { useLogAgain } from '@/hooks/useLogAgain';
import { useSecondTap } from '@/hooks/useSecondTap';
import { ChipPages } from './ChipPages';
import { DoseQuestion } from './DoseQuestion';
import { RepeatChip } from './RepeatChip';
import { SymptomQuestion } from './SymptomQuestion';

/** The chips. A chip's question opens above them, so that none of them moves. */
export function LogAgain({ otherDay }) {
	const { pages, pageWidth, faceOf, isHeld, hold } = useLogAgain(!otherDay);
	const { repeat, question } = useDoseGuard(logAgainNow);
	const isSecondTap = useSecondTap();
	const [asking, setAsking] = useState(null);
	useFocusEffect(useCallback(() => () => setAsking(null), []));

	if (pages.length === 0) return null;

	const asks = (chip, face) => !otherDay && (chip.kind === 'symptom' || Boolean(face.choices));
	const takenOf = (face) => (face.isTaken ? face.entries : []);

	function tap(chip, face) {
		if (isSecondTap(chip.key)) return;
		setAsking(asks(chip, face) && asking?.key !== chip.key ? chip : null);
		if (asks(chip, face)) return;
		if (otherDay || (face.isInDoubt && !face.isTaken)) openRepeat(face.entries, otherDay);
		else repeat(face.entries, takenOf(face));
	}

	function close() {
		hold();
		setAsking(null);
	}

	function renderQuestion(chip, face) {
		if (!asks(chip, face)) return null;
		return (
			<ScrollView key={chip.key} className="grow-0 border-b border-line">
				{face.choices ? (
					<DoseQuestion
						choices={face.choices}
						onChoose={(entries) => repeat(entries, takenOf(face))}
						onClose={close}
					/>
				) : (
					<SymptomQuestion symptom={chip.entries[0]} onClose={close} />
				)}
			</ScrollView>
		);
	}

	function renderChip(chip, style) {
		const face = faceOf(chip);
		return (
			<RepeatChip
				key={chip.key}
				face={face}
				style={style}
				isOpen={asks(chip, face) ? asking?.key === chip.key : undefined}
				onTouch={hold}
				onTap={() => tap(chip, face)}
				onEdit={() => openRepeat(face.entries, otherDay)}
			/>
		);
	}

	return (
		<>
			{asking && renderQuestion(asking, faceOf(asking))}
			<ChipPages {...{ pages, pageWidth, isHeld, renderChip }} onSwipe={hold} />
			{question && <RepeatDoseDialog {...question} />}
		</>
	);
}
