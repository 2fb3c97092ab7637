import { Fragment } from 'react';
import { TextField } from '@/components/ui/Field';
import { Hint } from '@/components/ui/Hint';
import { useToday, useUses24Hours } from '@/hooks/useClock';
import { dayOf, wholeMinute } from '@/lib/days';
import { isolated } from '@/lib/direction';
import { changedAt } from '@/lib/drafts/entryDraft';
import { draftEnd, withoutStage } from '@/lib/drafts/lengthDraft';
import { formatDate, formatTime } from '@/lib/format';
import { countOf } from '@/lib/words';
import { IntensityField } from './IntensityField';

/** A scale for each symptom being saved. */
export function Intensities({ draft, onChange }) {
	const { name, others, stages } = draft;
	const scope = others.length && name.trim() ? ` of ${isolated(name)}` : '';
	return (
		<>
			<IntensityField
				label="Intensity"
				title={stages.length > 1 ? 'Intensity at first' : `Intensity${scope}`}
				value={draft.intensity}
				onChange={(intensity) => onChange({ intensity })}
			/>
			{others.map((item, index) => (
				<IntensityField
					key={index}
					label={`Intensity of ${isolated(item.name)}`}
					value={item.intensity}
					onChange={(intensity) => onChange({ others: changedAt(others, index, { intensity }) })}
				/>
			))}
		</>
	);
}

/** The ratings that an episode was given after it began, each with any other area or note given then. */
export function LaterRatings({ draft, stageErrors, onChange }) {
	const today = useToday();
	const uses24Hours = useUses24Hours();

	return draft.stages.map(({ occurredAt, intensity, bodyArea, note }, index) => {
		if (index === 0) return null;
		const from = `from ${formatDate(dayOf(occurredAt), today)}, ${formatTime(occurredAt, uses24Hours)}`;
		const change = (fields) => onChange({ stages: changedAt(draft.stages, index, fields) });
		return (
			<Fragment key={index}>
				<IntensityField
					label={`Rating ${from}`}
					value={intensity}
					action={{
						label: 'Remove',
						'aria-label': `Remove the rating ${from}`,
						onPress: () => onChange(withoutStage(draft, index)),
					}}
					onChange={(value) => change({ intensity: value })}
				/>
				{bodyArea !== undefined && (
					<TextField
						label={`Body area ${from}`}
						value={bodyArea ?? ''}
						error={stageErrors?.[index]?.bodyArea?.message}
						onChangeText={(text) => change({ bodyArea: text })}
					/>
				)}
				{note !== null && (
					<TextField
						label={`Note ${from}`}
						multiline
						value={note}
						error={stageErrors?.[index]?.note?.message}
						onChangeText={(text) => change({ note: text })}
					/>
				)}
			</Fragment>
		);
	});
}

/** Sits beside Save, because the ratings themselves may be out of sight. */
export function DroppedRatings({ draft }) {
	const end = draftEnd(draft) ?? Infinity;
	const dropped = draft.stages.slice(1).filter(({ occurredAt }) => wholeMinute(occurredAt) > end);
	if (dropped.length === 0) return null;
	return <Hint>{`Saving removes ${countOf(dropped.length, 'rating')} given after this end.`}</Hint>;
}
