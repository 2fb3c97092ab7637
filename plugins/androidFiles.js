import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import expo from 'expo/config-plugins.js';

/** Writes a file under android/app/src/main. `contentsFor` is given the project's root folder. */
export const withAndroidFile = (config, name, contentsFor) =>
	expo.withDangerousMod(config, [
		'android',
		(mod) => {
			const file = path.join(mod.modRequest.platformProjectRoot, 'app/src/main', name);
			mkdirSync(path.dirname(file), { recursive: true });
			writeFileSync(file, contentsFor(mod.modRequest.projectRoot));
			return mod;
		},
	]);
