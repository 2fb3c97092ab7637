import { chooseCsv, undoImport } from '@/actions/csvImport';
import { useImport } from '@/hooks/useImport';
import { isolated } from '@/lib/direction';
import { SettingsRow } from '../SettingsRow';

/** Settings' way into an import, and back out of the latest one. */
export function ImportRows({ disabled }) {
	const latest = useImport('undoable').at(-1);
	const detail = latest && `Removes what came from ${isolated(latest.name)}`;
	return (
		<>
			<SettingsRow
				label="Import CSV"
				icon="download-outline"
				disabled={disabled}
				onPress={chooseCsv}
			/>
			{latest && (
				<SettingsRow
					label="Undo import"
					detail={detail}
					accessibilityHint={detail}
					icon="arrow-undo-outline"
					disabled={disabled}
					onPress={undoImport}
				/>
			)}
		</>
	);
}
