// The native half of expo-secure-store. Android's keystore can fail a read or a write at any time, but not a deletion.
export const keychain = { items: new Map<string, string>(), isFailing: false };

function unlessFailing<Result>(work: () => Result) {
    if (keychain.isFailing) throw new Error('Keystore operation failed');
    return work();
}

export default {
    getValueWithKeyAsync: async (key: string) => unlessFailing(() => keychain.items.get(key) ?? null),
    setValueWithKeyAsync: async (value: string, key: string) => unlessFailing(() => keychain.items.set(key, value)),
    deleteValueWithKeyAsync: async (key: string) => void keychain.items.delete(key)
};
