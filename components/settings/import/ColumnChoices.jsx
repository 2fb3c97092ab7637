import { changeChoices } from '@/actions/csvImport';
import { useImport } from '@/hooks/useImport';
import { unique } from '@/lib/collections';
import { joinDetails } from '@/lib/diary/describe';
import { excerpt } from '@/lib/files/import/excerpt';
import { ROLE_GROUPS, withRole } from '@/lib/files/import/roles';
import { ChoiceRow } from './ChoiceRow';
import { Section, ShortList } from './Section';

const SHOWN_VALUES = 3;

/** The roles that a column's values could have, in their groups. */
function groupsFor({ unfitRoles }) {
	const groups = { '': { unused: 'Not imported' } };
	for (const [group, labels] of Object.entries(ROLE_GROUPS)) {
		const fitting = Object.entries(labels).filter(([role]) => !unfitRoles.includes(role));
		if (fitting.length) groups[group] = Object.fromEntries(fitting);
	}
	return groups;
}

const valuesOf = ({ samples }) => excerpt(joinDetails(unique(samples).slice(0, SHOWN_VALUES)));

export function ColumnChoices({ columns }) {
	const { roles } = useImport('choices');
	return (
		<Section title="Columns" detail="Tap one to change what it holds.">
			<ShortList items={columns} first={12} what="columns">
				{(column) => (
					<ChoiceRow
						title={column.label}
						detail={valuesOf(column) || 'Empty'}
						value={roles?.[column.id] ?? column.role}
						off="unused"
						groups={groupsFor(column)}
						onChange={(role) => changeChoices({ roles: withRole(roles, columns, column, role) })}
					/>
				)}
			</ShortList>
		</Section>
	);
}
