import type { PartIdDetails } from '@contract/requests.contract';
import omit from 'lodash/omit';

import { createDeviceStore } from '../../stores/deviceStore';
import { onAccountLeaving } from '../account.service';
import { discardPhoto, type KeptPhoto } from '../photos.service';

export interface PartIdDraft {
    details: PartIdDetails;
    photos: KeptPhoto[];
}

// A phone short of memory closes the app while its gallery is open, or while the engineer takes a call.
const drafts = createDeviceStore('parts-id-drafts', { byAccount: {} as Record<string, PartIdDraft> });

export function draftOf(accountId: string): PartIdDraft | undefined {
    return drafts.getState().byAccount[accountId];
}

export function keepDraft(accountId: string, draft: PartIdDraft): void {
    drafts.setState(({ byAccount }) => ({ byAccount: { ...byAccount, [accountId]: draft } }));
}

export function forgetDraft(accountId: string): void {
    drafts.setState(({ byAccount }) => ({ byAccount: omit(byAccount, accountId) }));
}

/** Forgets it, and deletes its photos. */
export function discardDraft(accountId: string): void {
    draftOf(accountId)?.photos.forEach((photo) => void discardPhoto(photo));
    forgetDraft(accountId);
}

onAccountLeaving(forgetDraft);
