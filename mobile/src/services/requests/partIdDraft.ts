import type { PartIdDetails } from '@contract/requests.contract';
import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';

import { createDeviceStore } from '../../stores/deviceStore';
import { discardPhoto, type KeptPhoto } from '../photos.service';

/** The quantity is kept as it was typed. Drafts of version 1.1 hold a number. */
export type TypedPartIdDetails = Omit<PartIdDetails, 'quantity'> & { quantity: string | number };

export interface PartIdDraft {
    details: TypedPartIdDetails;
    photos: KeptPhoto[];
}

// A phone short of memory closes the app while its gallery is open, or while the engineer takes a call.
const drafts = createDeviceStore('parts-id-drafts', { byAccount: {} as Record<string, PartIdDraft> });

export function partIdDraftOf(accountId: string): PartIdDraft | undefined {
    return drafts.getState().byAccount[accountId];
}

export function keepPartIdDraft(accountId: string, draft: PartIdDraft): void {
    drafts.setState(({ byAccount }) => ({ byAccount: { ...byAccount, [accountId]: draft } }));
}

export function forgetPartIdDraft(accountId: string): void {
    const byAccount = omit(drafts.getState().byAccount, accountId);
    if (isEmpty(byAccount)) void drafts.erase();
    else drafts.setState({ byAccount });
}

/** Forgets it, and deletes its photos. */
export function discardPartIdDraft(accountId: string): void {
    partIdDraftOf(accountId)?.photos.forEach((photo) => void discardPhoto(photo));
    forgetPartIdDraft(accountId);
}
