import { View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Field, Input } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { CATEGORIES, fieldLabel } from '@/constants/categories';
import { amountText, figureOf, titleOf, withAmount } from '@/lib/diary/describe';
import { isSymptom } from '@/lib/diary/symptoms';
import { isolated } from '@/lib/direction';
import { changedAt, fieldSetsOf } from '@/lib/drafts/entryDraft';
import { listOf } from '@/lib/words';

/** "Dose for Ibuprofen" among several items, and "Dose" for one alone or with no name yet. */
export function detailTitle({ category, name }, isAmongOthers) {
	const label = fieldLabel(category, CATEGORIES[category].repeats);
	return isAmongOthers && name.trim() ? `${label} for ${isolated(name)}` : label;
}

/** The further names that one Save will log, each with its own amount, dose, area or duration. */
export function OtherItems({ draft: { others }, otherErrors, onChange }) {
	return others.map((item, index) => {
		const { repeats } = CATEGORIES[item.category];
		const label = detailTitle(item, true);
		const { name: wrongName, [repeats]: wrongDetail } = otherErrors[index] ?? {};
		const error = wrongName ? `Name: ${wrongName.message}` : wrongDetail?.message;
		return (
			<Field key={index} label={label} error={error}>
				<View className="flex-row items-center">
					<Input
						label={label}
						className="min-w-0 flex-1"
						isInvalid={Boolean(wrongDetail)}
						value={item[repeats]}
						onChangeText={(text) =>
							onChange({ others: changedAt(others, index, { [repeats]: text }) })
						}
					/>
					<IconButton
						label={`Remove ${item.name}`}
						icon="close"
						tint="muted"
						onPress={() => onChange({ others: others.filter((other) => other !== item) })}
					/>
				</View>
			</Field>
		);
	});
}

function itemText({ durationMin, ...fields }) {
	const readable = { ...fields, durationMin: Number.isInteger(durationMin) ? durationMin : null };
	if (!isSymptom(readable)) return withAmount(readable);
	const details = amountText(readable);
	return [titleOf(readable), figureOf(readable), details && `(${details})`]
		.filter(Boolean)
		.join(' ');
}

/** Sits beside Save, because on a small screen the doses that chips fill in are out of sight. */
export function PickedSummary({ draft }) {
	const named = fieldSetsOf(draft).filter(({ name }) => name);
	if (named.length === 0 || (draft.detailSource !== 'lent' && draft.others.length === 0))
		return null;
	return (
		<Text variant="secondary" aria-live="polite" numberOfLines={4}>
			{`Saves ${listOf(named.map(itemText))}`}
		</Text>
	);
}
