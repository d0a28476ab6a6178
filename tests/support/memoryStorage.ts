import type { KeyValueStorage } from '../../mobile/src/services/writes/writeJournal';

/** AsyncStorage as a device has it. Keys come back in an order that says nothing of their age. */
export function memoryStorage(entries = new Map<string, string>()): KeyValueStorage {
    return {
        getAllKeys: async () => [...entries.keys()].sort().reverse(),
        getItem: async (key) => entries.get(key) ?? null,
        setItem: async (key, value) => void entries.set(key, value),
        removeItem: async (key) => void entries.delete(key)
    };
}
