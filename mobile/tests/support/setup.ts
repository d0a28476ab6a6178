// Each of these libraries ships its own stand-in for its native half.
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({}));

jest.mock('../../../node_modules/expo-sqlite/build/ExpoSQLite', () => require('./nativeSqlite'));
// In development it would connect to Metro.
jest.mock('../../../node_modules/expo-sqlite/build/SQLiteDevToolsClient');

jest.mock('../../src/config/server', () => {
    process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1:9';
    return jest.requireActual('../../src/config/server');
});
