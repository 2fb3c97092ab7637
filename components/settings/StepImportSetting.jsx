import { changeSettings } from '@/actions/settings';
import {
	allowSteps,
	CAN_IMPORT_STEPS,
	retryStepSync,
	showHealthSettings,
} from '@/actions/stepSync';
import { Button } from '@/components/ui/Button';
import { useSettings } from '@/hooks/data/useSettings';
import { useAppState } from '@/hooks/useAppState';
import { useToday, useUses24Hours } from '@/hooks/useClock';
import { formatMoment } from '@/lib/format';
import { SwitchCard } from './SwitchCard';

const OBSTACLES = {
	denied: {
		text: 'Permission to read steps is denied, so nothing is imported.',
		wayOut: 'Open Health Connect settings',
	},
	'needs-install': {
		text: 'Health Connect is missing or out of date, so nothing is imported.',
		wayOut: 'Get Health Connect',
	},
};
const WHERE_ON_IOS =
	'If you expected some, open the Health app, tap your picture, then Apps, then this app, and turn on Steps.';

function stateOf(
	{ stepImportEnabled, healthPermission },
	{ access, foundSteps, failure },
	lastSync,
) {
	if (!CAN_IMPORT_STEPS) return { text: 'Step import needs the phone app.' };
	if (access === 'unavailable')
		return { text: 'This phone has no health store to read steps from.' };
	if (!stepImportEnabled)
		return { text: 'Off. Steps that were already imported stay in your diary.' };

	const obstacle = OBSTACLES[access ?? healthPermission];
	if (failure) return { ...obstacle, text: `On. ${failure}` };
	if (obstacle) return obstacle;
	if (!lastSync) return { text: 'On. Waiting for the health store to answer.' };
	if (foundSteps) return { text: `On. Last synced: ${lastSync}.` };
	const text = `On. Last synced: ${lastSync}. No steps were found.`;
	return access === 'undisclosed'
		? { text: `${text} ${WHERE_ON_IOS}`, wayOut: 'Open Health' }
		: { text };
}

export function StepImportSetting() {
	const today = useToday();
	const uses24Hours = useUses24Hours();
	const settings = useSettings().data;
	const status = useAppState('stepSync');
	const lastSync = status.syncedAt && formatMoment(status.syncedAt, today, uses24Hours);
	return (
		<SwitchCard
			label="Import steps"
			value={settings.stepImportEnabled}
			disabled={!CAN_IMPORT_STEPS}
			state={stateOf(settings, status, lastSync)}
			onChange={(isOn) => (isOn ? allowSteps() : changeSettings({ stepImportEnabled: false }))}
			onWayOut={() => showHealthSettings()}
		>
			{settings.stepImportEnabled && status.failure && (
				<Button
					label="Try again"
					icon="refresh-outline"
					variant="plain"
					className="-mb-2 self-start px-0"
					onPress={retryStepSync}
				/>
			)}
		</SwitchCard>
	);
}
