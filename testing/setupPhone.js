jest.mock('react-native-mmkv-storage', () => require('./fakes/mmkv'));

jest.mock('expo-file-system', () => require('./fakes/files'));
jest.mock('expo-sharing', () => require('./fakes/files'));
// For these only the native half is faked, so the libraries' own JavaScript runs.
Object.defineProperties(require('react-native').NativeModules, {
	AppleHealthKit: { value: require('./fakes/healthKit').AppleHealthKit },
	HealthConnect: { value: require('./fakes/healthConnect').HealthConnect },
	NotifeeApiModule: { value: require('./fakes/notifee').NotifeeApiModule },
	RNCNetInfo: { value: require('./fakes/netInfo').RNCNetInfo },
});
