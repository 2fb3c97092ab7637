import { startTransition, useEffect, useState } from 'react';
import { View } from 'react-native';
import { ChipStrip } from '@/components/ui/Chip';
import { DateTimeInput } from '@/components/ui/DateTimeInput';
import { TextField } from '@/components/ui/Field';
import { FormScroll } from '@/components/ui/FormScroll';
import { Slider } from '@/components/ui/Slider';
import { useDraftForm } from '@/hooks/useDraftForm';
import { draftSchema, newDraft } from '@/lib/entryDraft';
import { momentAt } from '@/lib/momentDraft';

const AFTER_FIRST_SCREEN_MS = 250;

function UnseenForm({ onDrawn }) {
	const { draft } = useDraftForm(newDraft('note', momentAt(0)), draftSchema());
	return (
		<View
			aria-hidden
			className="pointer-events-none absolute h-11 w-11 opacity-0 web:invisible"
			onLayout={onDrawn}
		>
			<FormScroll>
				<DateTimeInput mode="date" value={draft.when.day} />
				<DateTimeInput mode="time" value={draft.when.clock} />
				<TextField value={draft.note} />
				<ChipStrip />
				<Slider value={0} max={1} />
			</FormScroll>
		</View>
	);
}

/**
 * Code loads on first use, which would make the first editor twice as slow to open as the next. This
 * draws its controls once, unseen, while the person is still reading Today.
 */
export function EditorWarmUp() {
	const [isWarming, setIsWarming] = useState(false);
	useEffect(() => {
		const timer = setTimeout(
			() => startTransition(() => setIsWarming(true)),
			AFTER_FIRST_SCREEN_MS,
		);
		return () => clearTimeout(timer);
	}, []);
	return isWarming ? <UnseenForm onDrawn={() => setIsWarming(false)} /> : null;
}
