import type * as Native from './token';

export const tokenVault: typeof Native.tokenVault = {
    read: async (slot) => localStorage.getItem(slot),
    write: async (slot, value) => localStorage.setItem(slot, value),
    clear: async (slot) => localStorage.removeItem(slot)
};
