import type { Feature } from './feature';

export type CatalogueParams = {
    Manufacturers: undefined;
    Models: { manufacturerId: string };
    Model: { id: string };
    Part: { id: string };
};

export const catalogueFeature: Feature = { screens: {} };
