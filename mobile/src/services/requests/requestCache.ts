import { getRequest, listMyRequests, listRequestQueue, type SupplierRequest } from '@contract/requests.contract';

import type { WriteContext } from '../writes/writeContext';

/** Shows the server's answer to a write wherever that request appears. */
export function rememberRequest(
    { accountId, queryClient }: Pick<WriteContext, 'accountId' | 'queryClient'>,
    request: SupplierRequest
): void {
    queryClient.setQueryData([accountId, getRequest.path, { params: { id: request.id } }], request);
    for (const { path } of [listMyRequests, listRequestQueue]) {
        void queryClient.invalidateQueries({ queryKey: [accountId, path] });
    }
}
