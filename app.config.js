import { THEME_COLORS } from './constants/palette.js';
import { withHealthConnectRationale } from './plugins/withHealthConnectRationale.js';
import { withHealthKitFix } from './plugins/withHealthKitFix.js';
import { withNotifee } from './plugins/withNotifee.js';
import { withoutDeviceTransfer } from './plugins/withoutDeviceTransfer.js';
import { withoutHealthRecords } from './plugins/withoutHealthRecords.js';
import { withPickerAccent } from './plugins/withPickerAccent.js';

const APP_ID = 'app.symptomtriggerlog.diary';

// Asked for by Expo's template or by a library's own manifest, for features that we do not use.
const UNUSED_PERMISSIONS = [
	'ACCESS_NOTIFICATION_POLICY',
	'ACCESS_WIFI_STATE',
	'BROADCAST_CLOSE_SYSTEM_DIALOGS',
	'FOREGROUND_SERVICE',
	'READ_EXTERNAL_STORAGE',
	'SCHEDULE_EXACT_ALARM',
	'SYSTEM_ALERT_WINDOW',
	'VIBRATE',
	'WRITE_EXTERNAL_STORAGE',
];

// Expo takes the version from package.json.
export default {
	name: 'Symptom Trigger Log',
	slug: 'symptom-trigger-log',
	scheme: 'symptomlog',
	orientation: 'portrait',
	// The app sets the scheme itself, from the Appearance setting.
	userInterfaceStyle: 'automatic',
	backgroundColor: THEME_COLORS.dark.page,
	primaryColor: THEME_COLORS.dark.accent,
	icon: './assets/icon.png',
	ios: {
		bundleIdentifier: APP_ID,
		infoPlist: { disableMMKVBackup: true },
	},
	android: {
		package: APP_ID,
		allowBackup: false,
		permissions: ['android.permission.health.READ_STEPS'],
		blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
		adaptiveIcon: {
			backgroundColor: THEME_COLORS.dark.page,
			foregroundImage: './assets/adaptive-icon.png',
			monochromeImage: './assets/monochrome-icon.png',
		},
	},
	web: { output: 'single', favicon: './assets/favicon.png', themeColor: THEME_COLORS.dark.page },
	plugins: [
		['expo-router', { sitemap: false }],
		// The app is in English, and a mirrored slider would save 8 for a touch on 2.
		['expo-localization', { supportsRTL: false }],
		[
			'expo-splash-screen',
			{
				image: './assets/splash-icon.png',
				imageWidth: 180,
				backgroundColor: THEME_COLORS.dark.page,
			},
		],
		[
			'expo-build-properties',
			{
				// Health Connect's client library needs Android 8.
				android: { minSdkVersion: 26 },
				// Built with the iOS 27 SDK, an app without scenes crashes at launch.
				ios: { enableSceneSupport: true },
			},
		],
		// Plugins change a file from last to first, so each of ours stands before the one it corrects.
		withoutHealthRecords,
		[
			'react-native-health',
			{
				healthSharePermission:
					'Your daily step counts are added to your diary, beside your symptoms. Nothing else is read.',
				// Apple requires this text of any app that links HealthKit's writing calls.
				healthUpdatePermission: 'This app never writes to Apple Health.',
			},
		],
		withHealthKitFix,
		withHealthConnectRationale,
		'react-native-health-connect',
		[withNotifee, { icon: './assets/notification-icon.png' }],
		withoutDeviceTransfer,
		withPickerAccent,
	],
	experiments: { reactCompiler: true },
};
