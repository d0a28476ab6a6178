import type { Feature } from './feature';

export type ListsParams = {
    List: { id: string };
};

export const listsFeature: Feature = { screens: {} };
