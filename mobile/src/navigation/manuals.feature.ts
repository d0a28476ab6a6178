import type { Feature } from './feature';

export type ManualsParams = {
    Storage: undefined;
};

export const manualsFeature: Feature = { screens: {} };
