// Generates ios/ and android/. `expo prebuild` also adds Expo and React to `dependencies`, which
// must hold only what the server needs, so package.json is put back afterwards.
import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

const manifest = readFileSync('package.json');
const { status } = spawnSync(
	process.execPath,
	['node_modules/expo/bin/cli', 'prebuild', '--no-install', ...process.argv.slice(2)],
	{ stdio: 'inherit', env: { ...process.env, EXPO_NO_TELEMETRY: '1' } },
);
writeFileSync('package.json', manifest);
process.exitCode = status ?? 1;
