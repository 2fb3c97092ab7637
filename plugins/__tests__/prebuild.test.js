import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { THEME_COLORS } from '@/constants/palette';
import { MEDICAL_DISCLAIMER, PRIVACY_NOTE } from '@/constants/privacy';
import { createScratchProject, runIn } from './scratchProject';

const MAIN = 'android/app/src/main';
const IOS = 'ios/SymptomTriggerLog';
const HEALTH_KIT = 'node_modules/react-native-health/RCTAppleHealthKit/RCTAppleHealthKit.m';

let root;
let linked;
const inScratch = (name) => path.resolve(root, name);
const read = (name) => readFileSync(inScratch(name), 'utf8');
const prebuild = (...options) => runIn(root, 'scripts/prebuild.js', ...options);

/** The folder of each package that Expo links into a platform's build, by name. */
function linkedPackages(platform) {
	const ask = (command) =>
		JSON.parse(runIn('.', 'node_modules/expo/bin/autolinking', command, '-p', platform, '--json'));
	const found = { ...ask('search'), ...ask('react-native-config').dependencies };
	return new Map(Object.entries(found).map(([name, entry]) => [name, entry.path ?? entry.root]));
}

beforeAll(() => {
	root = createScratchProject();
	prebuild();
	linked = { ios: linkedPackages('ios'), android: linkedPackages('android') };
}, 300_000);
afterAll(() => rmSync(root, { recursive: true }));

test('package.json gains no dependency', () => {
	expect(read('package.json')).toBe(readFileSync('package.json', 'utf8'));
});

test.each([
	['ios', 'react-native-health'],
	['android', 'react-native-health-connect'],
])('%s links the native packages although they are devDependencies', (platform, health) => {
	expect([...linked[platform].keys()]).toEqual(
		expect.arrayContaining([
			health,
			'@notifee/react-native',
			'@react-native-community/datetimepicker',
			'@react-native-community/netinfo',
			'expo-file-system',
			'expo-localization',
			'expo-sharing',
			'expo-system-ui',
			'react-native-mmkv-storage',
		]),
	);
});

test('a phone set to a right-to-left language does not mirror the app', () => {
	expect(read(`${MAIN}/res/values/strings.xml`)).toMatch(/_supportsRTL[^>]*>false</);
	expect(read(`${IOS}/Info.plist`)).toMatch(/_supportsRTL<\/key>\s*<false\/>/);
});

describe('Android', () => {
	const manifest = () => read(`${MAIN}/AndroidManifest.xml`);
	const notifeeRepository = () =>
		inScratch(read('android/build.gradle').match(/url "\$rootDir\/\.\.\/(.*notifee.*?)"/)[1]);

	function notifeeCoreManifest() {
		const files = readdirSync(notifeeRepository(), { recursive: true });
		const core = files.find((name) => name.endsWith('.aar'));
		const archive = unzipSync(readFileSync(path.join(notifeeRepository(), core)));
		return strFromU8(archive['AndroidManifest.xml']);
	}

	test('with the libraries’ manifests merged in, only permissions that we use remain', () => {
		const libraries = [...linked.android.values()]
			.map((folder) => path.join(folder, 'android/src/main/AndroidManifest.xml'))
			.filter(existsSync)
			.map(read);
		const tags = [manifest(), notifeeCoreManifest(), ...libraries]
			.join()
			.match(/<uses-permission[^>]*>/g);
		const nameOf = (tag) => tag.match(/name="(?:android\.permission\.)?(.*?)"/)[1];
		const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);

		expect(new Set(tags.map(nameOf).filter((name) => !removed.includes(name)))).toEqual(
			new Set([
				'ACCESS_NETWORK_STATE',
				'INTERNET',
				'POST_NOTIFICATIONS',
				'RECEIVE_BOOT_COMPLETED',
				'WAKE_LOCK',
				'health.READ_STEPS',
			]),
		);
	});

	test('cloud backup and device transfer are off', () => {
		expect(manifest()).toContain('android:allowBackup="false"');
		expect(manifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
		const rules = read(`${MAIN}/res/xml/data_extraction_rules.xml`);
		expect(rules).toMatch(/<cloud-backup>.*exclude domain="file".*<\/cloud-backup>/s);
		expect(rules).toMatch(/<device-transfer>.*exclude domain="file".*<\/device-transfer>/s);
	});

	test('both of Health Connect’s privacy links show the note', () => {
		const rationales = manifest()
			.match(/<activity .*?<\/activity>/gs)
			.filter((activity) => activity.includes('ACTION_SHOW_PERMISSIONS_RATIONALE'));
		expect(rationales).toEqual([expect.stringContaining('android:name=".PrivacyNoteActivity"')]);
		expect(manifest()).toMatch(/<activity-alias [^>]*targetActivity="\.PrivacyNoteActivity"/);

		const appId = read('android/app/build.gradle').match(/namespace '(.*)'/)[1];
		const activity = read(`${MAIN}/java/${appId.replaceAll('.', '/')}/PrivacyNoteActivity.kt`);
		expect(activity).toContain('R.layout.privacy_note');
		expect(read(`${MAIN}/res/layout/privacy_note.xml`)).toContain('@string/privacy_note');
		for (const text of [...PRIVACY_NOTE.map((part) => part.text), MEDICAL_DISCLAIMER]) {
			expect(read(`${MAIN}/res/values/strings.xml`)).toContain(text);
		}
	});

	test('Gradle has the version, the minimum SDK and notifee’s core', () => {
		const { version } = JSON.parse(read('package.json'));
		expect(read('android/app/build.gradle')).toContain(`versionName "${version}"`);
		expect(read('android/gradle.properties')).toContain('android.minSdkVersion=26');
		expect(readdirSync(path.join(notifeeRepository(), 'app/notifee'))).toEqual(['core']);
	});

	test('the splash is dark, dialogs follow the app, and reminders have an icon', () => {
		const values = (name) => read(`${MAIN}/res/values/${name}.xml`);
		expect(values('colors')).toContain(`"splashscreen_background">${THEME_COLORS.dark.page}`);
		expect(values('strings')).toMatch(/user_interface_style[^>]*>automatic</);
		expect(values('styles')).toContain('"colorAccent">@color/colorPrimary');
		expect(values('styles')).not.toContain('Light');
		expect(readdirSync(inScratch(`${MAIN}/res/drawable-xxxhdpi`))).toContain(
			'notification_icon.png',
		);
	});
});

describe('iOS', () => {
	const plist = () => read(`${IOS}/Info.plist`);

	test('has HealthKit without clinical records, and explains no other permission', () => {
		const entitlements = read(`${IOS}/SymptomTriggerLog.entitlements`);
		expect(entitlements.match(/<dict>(.*)<\/dict>/s)[1].replace(/\s/g, '')).toBe(
			'<key>com.apple.developer.healthkit</key><true/>',
		);
		expect(plist().match(/\w+UsageDescription/g)).toEqual([
			'NSHealthShareUsageDescription',
			'NSHealthUpdateUsageDescription',
		]);
		expect(plist()).toMatch(/NSHealthShareUsageDescription<\/key>\s*<string>[^<]*step counts/);
	});

	test('starts from a scene, as the iOS 27 SDK requires', () => {
		expect(plist()).toMatch(/UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/);
		const appDelegate = read(`${IOS}/AppDelegate.swift`);
		expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
		expect(appDelegate).not.toContain('UIWindow(frame:');
	});

	test('lets the app choose its scheme, and keeps the diary out of backups', () => {
		expect(plist()).toMatch(/UIUserInterfaceStyle<\/key>\s*<string>Automatic/);
		expect(plist()).toMatch(/disableMMKVBackup<\/key>\s*<true\/>/);
		// An app group would move the store out of the folder that this key marks.
		expect(plist()).not.toContain('appGroupId');
	});

	test('the compile fix is applied, can be applied again, and refuses a changed source', () => {
		expect(read(HEALTH_KIT)).not.toContain('setBridge:');
		expect(() => prebuild('--platform', 'ios', '--no-clean')).not.toThrow();

		writeFileSync(inScratch(HEALTH_KIT), '[self.callableJSModules setBridge:bridge];');
		expect(() => prebuild('--platform', 'ios', '--no-clean')).toThrow('has changed');
	});
});
