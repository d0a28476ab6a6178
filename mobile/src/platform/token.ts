import * as SecureStore from 'expo-secure-store';

/** The session's token, and those of sign-outs that the server has yet to hear of. */
export type VaultSlot = 'token' | 'tokens-to-revoke';

// Readable while the phone is locked in a pocket, and never restored to another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault = {
    read: (slot: VaultSlot): Promise<string | null> => SecureStore.getItemAsync(slot, options),
    write: (slot: VaultSlot, value: string): Promise<void> => SecureStore.setItemAsync(slot, value, options),
    clear: (slot: VaultSlot): Promise<void> => SecureStore.deleteItemAsync(slot, options)
};
