import { CategoryChips } from '@/components/diary/CategoryChips';
import { ChipWrap } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Hint } from '@/components/ui/Hint';
import { CATEGORIES, CATEGORY_KEYS, fieldLabel } from '@/constants/categories';
import { droppedFields } from '@/lib/drafts/entryDraft';
import { listOf } from '@/lib/words';

// A sleep has two ends where the others have one moment, so it cannot become one of them.
const INTERCHANGEABLE = CATEGORY_KEYS.filter((category) => category !== 'sleep');

export function CategoryField({ draft, onChange }) {
	return (
		<Field label="Category">
			<ChipWrap label="Category">
				<CategoryChips
					categories={INTERCHANGEABLE}
					selected={[draft.category]}
					onPress={(category) => onChange({ category })}
				/>
			</ChipWrap>
		</Field>
	);
}

/** Names what the chosen category has no place for. */
export function DroppedValues({ draft, storedCategory }) {
	const values = droppedFields(draft).map(
		(field) => `${fieldLabel(storedCategory, field)} “${draft[field]}”`,
	);
	if (values.length === 0) return null;
	return <Hint>{`Saving as ${CATEGORIES[draft.category].label} drops ${listOf(values)}.`}</Hint>;
}
