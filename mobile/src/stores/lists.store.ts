import { create } from 'zustand';

interface ListsState {
    openListId?: string;
    /** The part whose list picker is open. It is kept here so that it outlasts a trip to sign-in. */
    pickingForPartId?: string;
}

export const useListsStore = create<ListsState>(() => ({}));
