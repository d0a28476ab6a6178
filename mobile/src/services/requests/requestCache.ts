import { getRequest, listMyRequests, listRequestQueue, type SupplierRequest } from '@contract/requests.contract';

import { currentSession } from '../../stores/session.store';
import { queryClient } from '../queryCache.service';
import { readKey, refreshReads } from '../reads.service';

async function refreshRequestLists(): Promise<void> {
    await Promise.all([refreshReads(listMyRequests), refreshReads(listRequestQueue)]);
}

/** Shows the server's answer to a write wherever that request appears. */
export function rememberRequest(accountId: string, request: SupplierRequest): void {
    if (currentSession()?.user.id !== accountId) return;
    queryClient.setQueryData(readKey(getRequest, { params: { id: request.id } }), request);
    void refreshRequestLists();
}

/** A push about a request means that the device's copy is out of date. */
export function refreshRequestAt(link: string): void {
    const [subject, id] = link.split('/');
    if (subject !== 'requests' || !id) return;
    void refreshReads(getRequest, { params: { id } });
    void refreshRequestLists();
}
