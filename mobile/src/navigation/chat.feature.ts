import type { Feature } from './feature';

export type ChatParams = {
    Conversation: { channelId: string };
};

export const chatFeature: Feature = { screens: {} };
