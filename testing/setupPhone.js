jest.mock('react-native-mmkv-storage', () => require('./fakes/mmkv'));
