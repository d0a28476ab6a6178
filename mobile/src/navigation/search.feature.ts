import type { Feature } from './feature';

export type SearchParams = {
    Search: { q?: string; manufacturerId?: string } | undefined;
    Scanner: undefined;
};

export const searchFeature: Feature = { screens: {} };
