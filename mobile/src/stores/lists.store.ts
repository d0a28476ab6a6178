import { create } from 'zustand';

interface ListsState {
    openListId?: string;
    /** The button whose list picker is open. It is kept here so that it outlasts a trip to sign-in. */
    pickingFor?: string;
}

export const useListsStore = create<ListsState>(() => ({}));
