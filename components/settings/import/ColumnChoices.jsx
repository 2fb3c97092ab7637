import { changeChoices } from '@/actions/csvImport';
import { useImport } from '@/hooks/useImport';
import { unique } from '@/lib/collections';
import { joinDetails } from '@/lib/diary/describe';
import { excerpt } from '@/lib/files/import/excerpt';
import { ROLE_GROUPS, withRole } from '@/lib/files/import/roles';
import { ChoiceRow } from './ChoiceRow';
import { Section, ShortList } from './Section';

const SHOWN_VALUES = 3;
const GROUPS = { '': { unused: 'Not imported' }, ...ROLE_GROUPS };

const valuesOf = ({ samples }) => excerpt(joinDetails(unique(samples).slice(0, SHOWN_VALUES)));

export function ColumnChoices({ columns }) {
	const { roles } = useImport('choices');
	return (
		<Section title="Columns" detail="Tap a column to change what it holds.">
			<ShortList items={columns} first={12} what="columns">
				{(column) => (
					<ChoiceRow
						title={column.label}
						detail={valuesOf(column) || 'Empty'}
						value={roles?.[column.id] ?? column.role}
						off="unused"
						groups={GROUPS}
						onChange={(role) => changeChoices({ roles: withRole(roles, columns, column, role) })}
					/>
				)}
			</ShortList>
		</Section>
	);
}
