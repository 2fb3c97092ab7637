import { startTransition, Suspense, use, useEffect, useState } from 'react';
import { View } from 'react-native';
import { DateTimeInput } from '@/components/ui/DateTimeInput';
import { Input } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { Slider } from '@/components/ui/Slider';
import { useDraftForm } from '@/hooks/useDraftForm';
import { draftSchema, newDraft } from '@/lib/entryDraft';
import { momentAt } from '@/lib/momentDraft';
import { napDraft } from '@/lib/sleepDefaults';
import { DetailFields } from './DetailFields';
import { EditorFrame } from './EditorFrame';
import { NameField } from './NameField';
import { SleepFields } from './SleepFields';
import { WhenField } from './WhenField';

const AFTER_FIRST_SCREEN_MS = 200;
const NEVER = new Promise(() => {});

const Never = () => use(NEVER);

function EveryField() {
	const { draft } = useDraftForm(newDraft('symptom', momentAt(0), napDraft(0, 1)), draftSchema());
	return (
		<Sheet>
			<EditorFrame exit={{}}>
				{[WhenField, NameField, DetailFields, SleepFields].map((Fields, index) => (
					<Fields key={index} draft={draft} errors={{}} />
				))}
			</EditorFrame>
		</Sheet>
	);
}

/**
 * Code loads on first use, which would make the first editor twice as slow to open as the next. While
 * the person is still reading Today, this renders the editor's fields without ever showing them, and
 * lays out one of each native control.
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
	if (!isWarming) return null;

	return (
		<View
			aria-hidden
			className="pointer-events-none absolute h-11 w-11 opacity-0 web:invisible"
			onLayout={() => setIsWarming(false)}
		>
			<Suspense>
				<EveryField />
				<Never />
			</Suspense>
			<DateTimeInput mode="date" />
			<DateTimeInput mode="time" />
			<Input />
			<Slider value={0} max={1} />
		</View>
	);
}
