import type { Feature } from './feature';

export type ViewerParams = {
    Manual: { id: string; page?: number; find?: string };
};

export const viewerFeature: Feature = { screens: {} };
