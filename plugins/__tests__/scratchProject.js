import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readdirSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const OWN_FILES = ['app.config.js', 'package.json', 'assets', 'constants', 'plugins', 'scripts'];
// Generating the iOS project edits this package, so the scratch folder has its own copy.
const PATCHED = 'react-native-health';

/** A folder outside the checkout with all that generating the native projects needs. */
export function createScratchProject() {
	const root = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
	const copy = (name) => cpSync(name, path.join(root, name), { recursive: true });
	mkdirSync(path.join(root, 'node_modules'));
	for (const name of readdirSync('node_modules').filter((name) => name !== PATCHED)) {
		const modulePath = path.join('node_modules', name);
		symlinkSync(path.resolve(modulePath), path.join(root, modulePath), 'junction');
	}
	[...OWN_FILES, `node_modules/${PATCHED}`].forEach(copy);
	return root;
}

/** Runs a Node script offline and returns what it printed. A failure throws with its message. */
export function runIn(root, ...command) {
	const { status, stdout, stderr } = spawnSync(process.execPath, command, {
		cwd: root,
		encoding: 'utf8',
		env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
	});
	if (status !== 0) throw new Error(stderr);
	return stdout;
}
