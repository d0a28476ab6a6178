import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const loading: Promise<void>[] = [];

export type DeviceStore<State> = UseBoundStore<StoreApi<State>> & {
    /** Empties it, and removes its key from the device. */
    erase(): Promise<void>;
};

/** A small store that outlives the app: recents, bookmarks, preferences. It is loaded before the first screen. */
export function createDeviceStore<State extends object>(name: string, initial: State): DeviceStore<State> {
    const store = create(
        persist(() => initial, {
            name,
            version: 1,
            storage: createJSONStorage(() => AsyncStorage),
            skipHydration: true
        })
    );
    loading.push(Promise.resolve(store.persist.rehydrate()));
    return Object.assign(store, {
        async erase() {
            store.setState(initial, true);
            await AsyncStorage.removeItem(name);
        }
    });
}

export async function deviceStoresLoaded(): Promise<void> {
    await Promise.all(loading);
}
