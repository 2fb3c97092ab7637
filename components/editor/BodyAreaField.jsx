import { Chip, ChipStrip } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/Field';
import { COMMON_BODY_AREAS, fieldLabel } from '@/constants/categories';
import { useRecentEntries } from '@/hooks/data/useHistory';
import { latestByText, nameKey } from '@/lib/diary/names';
import { typeDetail } from '@/lib/drafts/itemDraft';
import { detailTitle } from './OtherItems';

const MOST_AREAS = 10;
const COMMON = COMMON_BODY_AREAS.map((bodyArea) => ({ bodyArea })).reverse();

export function BodyAreaField({ draft, errors, onChange }) {
	const areas = latestByText([...COMMON, ...(useRecentEntries().data ?? [])], 'bodyArea');
	const type = (text) => onChange(typeDetail(draft, 'bodyArea', text));

	const choices = (
		<ChipStrip label="Usual areas">
			{areas.slice(0, MOST_AREAS).map(({ bodyArea }) => {
				const isChosen = nameKey(bodyArea) === nameKey(draft.bodyArea);
				return (
					<Chip
						key={bodyArea}
						label={bodyArea}
						selected={isChosen}
						onPress={() => type(isChosen ? '' : bodyArea)}
					/>
				);
			})}
		</ChipStrip>
	);
	return (
		<TextField
			label={fieldLabel(draft.category, 'bodyArea')}
			title={detailTitle(draft, draft.others.length > 0)}
			value={draft.bodyArea}
			error={errors.bodyArea?.message}
			below={choices}
			onChangeText={type}
		/>
	);
}
