import type * as Native from './token';

const KEY = 'token';

export const tokenVault: typeof Native.tokenVault = {
    read: async () => localStorage.getItem(KEY),
    write: async (token) => localStorage.setItem(KEY, token),
    clear: async () => localStorage.removeItem(KEY)
};
