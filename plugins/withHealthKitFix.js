import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import expo from 'expo/config-plugins.js';

const SOURCE = 'node_modules/react-native-health/RCTAppleHealthKit/RCTAppleHealthKit.m';
const BROKEN = '[self.callableJSModules setBridge:self.bridge];';
const FIXED = '// Call removed by plugins/withHealthKitFix.js.';

/**
 * react-native-health calls `setBridge:`, which React Native no longer compiles. The call is on
 * the path of background observers, which this app does not use.
 */
export const withHealthKitFix = (config) =>
	expo.withDangerousMod(config, [
		'ios',
		(mod) => {
			const file = path.join(mod.modRequest.projectRoot, SOURCE);
			const fixed = readFileSync(file, 'utf8').replace(BROKEN, FIXED);
			if (!fixed.includes(FIXED) || fixed.includes('setBridge:')) {
				throw new Error(`${SOURCE} has changed. Update or remove plugins/withHealthKitFix.js.`);
			}
			writeFileSync(file, fixed);
			return mod;
		},
	]);
