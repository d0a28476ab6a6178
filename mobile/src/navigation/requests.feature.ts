import { refreshRequestAt } from '../hooks/requests/useRequest';
import { usePushes } from '../hooks/usePushes';
import { partsId, queue, requests } from '../i18n/requests';
import { MyRequestsScreen } from '../screens/requests/MyRequestsScreen';
import { PartsIdReceiptScreen } from '../screens/requests/PartsIdReceiptScreen';
import { PartsIdScreen } from '../screens/requests/PartsIdScreen';
import { RequestHandlingScreen } from '../screens/requests/RequestHandlingScreen';
import { RequestQueueScreen } from '../screens/requests/RequestQueueScreen';
import { RequestScreen } from '../screens/requests/RequestScreen';
import type { Feature } from './feature';

const asking = { access: 'account', title: partsId.title, signInHint: partsId.signInHint } as const;
const following = { access: 'account', signInHint: requests.mineSignInHint } as const;

export const requestsFeature: Feature = {
    screens: {
        PartsId: { ...asking, component: PartsIdScreen, path: 'parts-id' },
        PartsIdReceipt: { ...asking, component: PartsIdReceiptScreen, path: 'parts-id/:id' },
        MyRequests: { ...following, component: MyRequestsScreen, path: 'requests', title: requests.mine },
        Request: { ...following, component: RequestScreen, path: 'requests/:id', title: requests.request },
        RequestQueue: { access: 'agent', component: RequestQueueScreen, path: 'queue', title: queue.title },
        RequestHandling: { access: 'agent', component: RequestHandlingScreen, path: 'queue/:id', title: queue.handling }
    },
    useBackgroundWork: () => usePushes(refreshRequestAt)
};
