import 'fake-indexeddb/auto';

// Node has the secure random numbers that this package adds to a phone.
jest.mock('react-native-get-random-values', () => ({}));
// An open channel would keep Jest from exiting. The browser tests cover two tabs.
jest.mock('@/storage/otherWindows', () => ({ joinOtherWindows: () => () => {} }));
