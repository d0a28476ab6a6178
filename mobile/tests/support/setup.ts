// Each of these libraries ships its own stand-in for its native half.
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({}));

// These libraries' own JavaScript runs, over our fakes of their native halves.
jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeModule', () => require('./nativeNetInfo'));
jest.mock('react-native/Libraries/Modal/Modal', () => require('./nativeModals'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    ...require('./nativeListSizes').listSizes
}));
jest.mock('expo-secure-store/build/ExpoSecureStore', () => require('./nativeKeychain'));
jest.mock('expo-constants', () => ({
    ...jest.requireActual('expo-constants'),
    __esModule: true,
    default: { executionEnvironment: 'bare', expoConfig: { scheme: 'spareparts' } }
}));
jest.mock('../../../node_modules/expo-sqlite/build/ExpoSQLite', () => require('./nativeSqlite'));
// In development it would connect to Metro.
jest.mock('../../../node_modules/expo-sqlite/build/SQLiteDevToolsClient');

// jest-expo stands in for Expo Go on iOS. Ours is a build of its own, and Android has two more modules.
jest.mock('expo/src/environment/ExpoGo', () => ({
    isRunningInExpoGo: () => false,
    getExpoGoProjectConfig: () => null
}));
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({
    setNotificationChannelAsync: async () => null
}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));

jest.mock('../../src/config/server', () => {
    process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1:9';
    return jest.requireActual('../../src/config/server');
});
