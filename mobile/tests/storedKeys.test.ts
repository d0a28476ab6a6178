import AsyncStorage from '@react-native-async-storage/async-storage';

import '../src/navigation/features';
import { eraseFromDevice, watchHistoryOwner } from '../src/services/privacy/leaving.service';
import { PUBLIC_KEYS } from '../src/services/privacy/publicData';
import { createDeviceStore } from '../src/stores/deviceStore';
import { rememberQuery, useSearchHistoryStore } from '../src/stores/searchHistory.store';
import { useSessionStore } from '../src/stores/session.store';

// Watched, so that every store which any screen makes is known here.
jest.mock('../src/stores/deviceStore', () => {
    const actual = jest.requireActual('../src/stores/deviceStore');
    return { ...actual, createDeviceStore: jest.fn(actual.createDeviceStore) };
});
jest.mock('../src/hooks/useNow', () => ({ useNow: Date.now }));
jest.mock('react-native-webview', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const signInAs = (id?: string) =>
    useSessionStore.setState({ session: id ? ({ token: id, user: { id } } as any) : null });

beforeAll(watchHistoryOwner);

test('every stored key is erased at sign-out, or is declared public', async () => {
    signInAs('engineer');
    const stores = jest.mocked(createDeviceStore).mock;
    for (const { value: store } of stores.results) await store.setState({});
    await AsyncStorage.setItem('write:engineer:1', JSON.stringify({ id: '1', kind: 'chat.note', payload: {} }));
    expect(await AsyncStorage.getAllKeys()).toEqual(expect.arrayContaining(stores.calls.map(([key]) => key)));

    signInAs(undefined);
    await eraseFromDevice('engineer');
    expect((await AsyncStorage.getAllKeys()).filter((key) => !PUBLIC_KEYS.includes(key))).toEqual([]);
});

test('history waits for an account whose session ended, and goes when another signs in', async () => {
    signInAs('engineer');
    rememberQuery('door gasket');
    signInAs(undefined);
    signInAs('engineer');
    await new Promise(setImmediate);
    expect(useSearchHistoryStore.getState().queries).toEqual(['door gasket']);

    signInAs('apprentice');
    await new Promise(setImmediate);
    expect(useSearchHistoryStore.getState().queries).toEqual([]);
});
