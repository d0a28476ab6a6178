import { create } from 'zustand';

interface ConnectionState {
    /** Our server answers. */
    isOnline: boolean;
    /** On mobile data. */
    isMetered: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({ isOnline: true, isMetered: false }));
