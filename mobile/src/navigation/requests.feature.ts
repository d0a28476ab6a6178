import noop from 'lodash/noop';

import { usePushes } from '../hooks/usePushes';
import type { Feature } from './feature';

export type RequestsParams = {
    PartsId: { manufacturer?: string; model?: string; description?: string } | undefined;
    MyRequests: undefined;
    RequestQueue: undefined;
};

export const requestsFeature: Feature = { screens: {}, useBackgroundWork: () => usePushes(noop) };
