import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { closeSheet } from '@/actions/navigation';
import { recordSteps, removeSteps, switchToPhoneCount } from '@/actions/steps';
import { ReadError } from '@/components/diary/ReadError';
import { Button } from '@/components/ui/Button';
import { DateTimeInput } from '@/components/ui/DateTimeInput';
import { Field, TextField } from '@/components/ui/Field';
import { Hint } from '@/components/ui/Hint';
import { Sheet } from '@/components/ui/Sheet';
import { useDays } from '@/hooks/data/useDays';
import { useDiscardGuard } from '@/hooks/editor/useDiscardGuard';
import { useDraftForm } from '@/hooks/editor/useDraftForm';
import { useSheetWrite } from '@/hooks/editor/useSheetWrite';
import { useToday } from '@/hooks/useClock';
import { usePhoneCount } from '@/hooks/useStepImport';
import { isDay } from '@/lib/days';
import { stepsDraftSchema } from '@/lib/drafts/stepsDraft';
import { formatDay } from '@/lib/format';
import { countOf } from '@/lib/words';
import { EditorFrame } from './EditorFrame';

export function StepsEditor() {
	const { day } = useLocalSearchParams();
	const today = useToday();
	const { draft, errors, submitCount, change, handleSubmit } = useDraftForm(
		{ date: isDay(day) ? day : today, count: null },
		() => stepsDraftSchema(Date.now),
	);
	const query = useDays(draft.date, draft.date);
	const stored = query.data?.[0]?.steps ?? null;
	const isManual = stored?.source === 'manual';
	const phoneCount = usePhoneCount(isManual ? draft.date : null);
	const storedText = String(stored?.count ?? '');
	// A count typed for another date is held back until the one that it would replace has been seen.
	const [typedFor, setTypedFor] = useState(draft.date);
	const isHeldBack = stored !== null && draft.count !== null && typedFor !== draft.date;
	const guard = useDiscardGuard(draft.count !== null && draft.count !== storedText);
	const { failure, writeAndLeave } = useSheetWrite(guard.leave);

	function type(count) {
		setTypedFor(draft.date);
		change({ count });
	}

	function save() {
		if (!query.data) return;
		if (isHeldBack) change({ count: null });
		// With no count stored, an untouched field is an empty one.
		if (!stored && draft.count === null) change({ count: '' });
		handleSubmit(({ date, count }) =>
			writeAndLeave(async () =>
				count === null || (isManual && count === stored?.count) ? null : recordSteps(date, count),
			),
		)();
	}

	const deletion = isManual && {
		subject: countOf(stored.count, 'step'),
		detail: formatDay(stored.date, today),
		run: () => writeAndLeave(() => removeSteps(stored, phoneCount)),
	};

	return (
		<Sheet title="Daily steps" onClose={closeSheet}>
			<EditorFrame
				guard={guard}
				failure={failure}
				attempt={submitCount}
				deletion={deletion}
				onSave={save}
			>
				<Field label={formatDay(draft.date, today)} error={errors.date?.message}>
					<DateTimeInput
						mode="date"
						label="Date"
						value={draft.date}
						onChange={(date) => change({ date })}
					/>
				</Field>
				{query.isError && <ReadError query={query} />}
				{query.data && (
					<TextField
						label="Steps"
						inputMode="numeric"
						autoFocus={!stored && draft.date === day}
						selectTextOnFocus
						value={isHeldBack ? storedText : (draft.count ?? storedText)}
						error={!isHeldBack && errors.count?.message}
						onChangeText={type}
						onSubmitEditing={save}
					/>
				)}
				{isHeldBack && draft.count.trim() !== '' && (
					<Field>
						<Hint>{`This date already has ${countOf(stored.count, 'step')}.`}</Hint>
						<Button
							label={`Use ${draft.count.trim()} instead`}
							variant="secondary"
							onPress={() => type(draft.count)}
						/>
					</Field>
				)}
				{phoneCount && (
					<Field label={`Your phone counted ${countOf(phoneCount, 'step')}`}>
						<Button
							label="Use the phone's count"
							variant="secondary"
							onPress={() => writeAndLeave(() => switchToPhoneCount(stored, phoneCount))}
						/>
					</Field>
				)}
			</EditorFrame>
		</Sheet>
	);
}
