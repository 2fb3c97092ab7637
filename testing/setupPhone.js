// A phone's views have this method, which the preset's stand-ins lack.
Object.assign(require('@react-native/jest-preset/jest/MockNativeMethods').default, {
	getBoundingClientRect: () => ({ x: 0, y: 0, width: 44, height: 44 }),
});

jest.mock('react-native-mmkv-storage', () => require('./fakes/mmkv'));
jest.mock('expo-sqlite', () => require('./fakes/sqlite'));
jest.mock('expo-file-system', () => require('./fakes/files'));
jest.mock('expo-sharing', () => require('./fakes/files'));
jest.mock('expo-print', () => require('./fakes/print'));
// For these only the native half is faked, so the libraries' own JavaScript runs.
Object.defineProperties(require('react-native').NativeModules, {
	AppleHealthKit: { value: require('./fakes/healthKit').AppleHealthKit },
	HealthConnect: { value: require('./fakes/healthConnect').HealthConnect },
	NotifeeApiModule: { value: require('./fakes/notifee').NotifeeApiModule },
	RNCNetInfo: { value: require('./fakes/netInfo').RNCNetInfo },
	RNCDatePicker: { value: require('./fakes/pickers').RNCDatePicker },
	RNCTimePicker: { value: require('./fakes/pickers').RNCTimePicker },
	RNCMaterialDatePicker: { value: {} },
	RNCMaterialTimePicker: { value: {} },
});

// Babel would write this into expo-router, which runs here without it.
Object.assign(process.env, { EXPO_OS: require('react-native').Platform.OS });

// Metro compiles the stylesheet, and these need a UI thread or a layout pass.
jest.mock('../global.css', () => ({}));
jest.mock('react-native-reanimated', () => ({}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
	...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
	measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
	measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
	measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
}));

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setStyle: jest.fn() } }));
jest.mock('expo-localization', () => ({
	getLocales: jest.fn(() => [{ regionCode: 'GB' }]),
	getCalendars: () => [
		{ timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone, uses24hourClock: true },
	],
}));
