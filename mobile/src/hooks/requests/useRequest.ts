import { getRequest, listMyRequests, type SupplierRequest } from '@contract/requests.contract';
import { useIsFocused } from '@react-navigation/native';

import { refreshReads } from '../../services/reads.service';
import { type Read, useRead } from '../useRead';

const POLL_MS = 20_000;

/** Read options for a request screen. It polls while in front, since a browser gets no push and a phone may refuse them. */
export function useKeptFresh(): { staleTime: number; refetchInterval?: number } {
    return { staleTime: 0, refetchInterval: useIsFocused() ? POLL_MS : undefined };
}

export function useRequest(id: string): Read<SupplierRequest> {
    return useRead(getRequest, { params: { id } }, useKeptFresh());
}

/** A push about a request means that the device's copy is out of date. */
export function refreshRequestAt(link: string): void {
    const [subject, id] = link.split('/');
    if (subject !== 'requests' || !id) return;
    void refreshReads(getRequest, { params: { id } });
    void refreshReads(listMyRequests);
}
