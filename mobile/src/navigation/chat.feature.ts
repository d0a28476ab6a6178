import { useEffect } from 'react';

import { startWrites } from '../services/writes/writes.service';
import type { Feature } from './feature';

export type ChatParams = {
    Conversation: { channelId: string };
};

function useBackgroundWork(): void {
    useEffect(startWrites, []);
}

export const chatFeature: Feature = { screens: {}, useBackgroundWork };
