import type { Feature } from './feature';

export type SpinsParams = {
    Spin: { id: string };
};

export const spinsFeature: Feature = { screens: {} };
