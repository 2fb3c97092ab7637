import expo from 'expo/config-plugins.js';
import { THEME_COLORS } from '../constants/palette.js';
import { MEDICAL_DISCLAIMER, PRIVACY_NOTE } from '../constants/privacy.js';
import { withAndroidFile } from './androidFiles.js';

const { Manifest, Resources, Strings } = expo.AndroidConfig;
const ACTIVITY = 'PrivacyNoteActivity';
const RATIONALE = 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE';

const NOTE = [...PRIVACY_NOTE.map(({ title, text }) => `${title}\n${text}`), MEDICAL_DISCLAIMER];

const LAYOUT = `<?xml version="1.0" encoding="utf-8"?>
<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="${THEME_COLORS.dark.page}"
    android:fitsSystemWindows="true">
  <TextView
      android:layout_width="match_parent"
      android:layout_height="wrap_content"
      android:lineSpacingMultiplier="1.2"
      android:padding="20dp"
      android:text="@string/privacy_note"
      android:textColor="${THEME_COLORS.dark.ink}"
      android:textSize="16sp" />
</ScrollView>
`;

const activitySource = (appId) => `package ${appId}

class ${ACTIVITY} : android.app.Activity() {
  override fun onCreate(savedInstanceState: android.os.Bundle?) {
    super.onCreate(savedInstanceState)
    setContentView(R.layout.privacy_note)
  }
}
`;

const withActivity = (config) =>
	withAndroidFile(
		withAndroidFile(config, 'res/layout/privacy_note.xml', () => LAYOUT),
		`java/${config.android.package.replaceAll('.', '/')}/${ACTIVITY}.kt`,
		() => activitySource(config.android.package),
	);

const withNoteText = (config) =>
	expo.withStringsXml(config, (mod) => {
		const note = Resources.buildResourceItem({ name: 'privacy_note', value: NOTE.join('\n\n') });
		mod.modResults = Strings.setStringItem([note], mod.modResults);
		return mod;
	});

const nameOf = (element) => element.$['android:name'];
const isRationale = (filter) => filter.action?.some((action) => nameOf(action) === RATIONALE);

const withRationaleEntries = (config) =>
	expo.withAndroidManifest(config, (mod) => {
		const application = Manifest.getMainApplicationOrThrow(mod.modResults);
		const main = Manifest.getMainActivityOrThrow(mod.modResults);
		const rationale = main['intent-filter'].find(isRationale);
		const alias = application['activity-alias']?.find(
			(entry) => nameOf(entry) === 'ViewPermissionUsageActivity',
		);
		if (!rationale || !alias) {
			throw new Error(
				'List withHealthConnectRationale before react-native-health-connect in the plugins.',
			);
		}

		main['intent-filter'] = main['intent-filter'].filter((filter) => filter !== rationale);
		alias.$['android:targetActivity'] = `.${ACTIVITY}`;
		application.activity = [
			...application.activity.filter((activity) => nameOf(activity) !== `.${ACTIVITY}`),
			{
				$: {
					'android:name': `.${ACTIVITY}`,
					'android:exported': 'true',
					'android:theme': '@android:style/Theme.Material.NoActionBar',
				},
				'intent-filter': [rationale],
			},
		];
		return mod;
	});

/**
 * Health Connect's permission screen links to the app's privacy note. The library's plugin points
 * that link at the main activity, which would open the diary, so it is moved to a screen of its own.
 */
export const withHealthConnectRationale = (config) =>
	expo.withPlugins(config, [withActivity, withNoteText, withRationaleEntries]);
