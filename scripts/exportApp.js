import { spawnSync } from 'node:child_process';

/** Runs `expo export` without the network, and ends this process if it fails. */
export function exportApp(options) {
	const { status } = spawnSync(
		process.execPath,
		['node_modules/expo/bin/cli', 'export', ...options],
		{ stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
	);
	if (status !== 0) process.exit(status ?? 1);
}
