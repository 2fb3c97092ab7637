import expo from 'expo/config-plugins.js';
import { withAndroidFile } from './androidFiles.js';

const NOTHING = ['root', 'file', 'database', 'sharedpref', 'external']
	.map((domain) => `    <exclude domain="${domain}" path="." />`)
	.join('\n');

const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${NOTHING}
  </cloud-backup>
  <device-transfer>
${NOTHING}
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12, `allowBackup: false` no longer stops a transfer from phone to phone. */
export function withoutDeviceTransfer(config) {
	const withRules = withAndroidFile(config, 'res/xml/data_extraction_rules.xml', () => RULES);
	return expo.withAndroidManifest(withRules, (mod) => {
		const application = expo.AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
		application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
		return mod;
	});
}
