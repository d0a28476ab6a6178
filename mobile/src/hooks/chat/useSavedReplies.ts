import {
    addSavedReply,
    deleteSavedReply,
    listSavedReplies,
    type NewSavedReply,
    type SavedReply
} from '@contract/inbox.contract';
import { foldText } from '@contract/searchKey';

import { inbox } from '../../i18n/inbox';
import { callApi } from '../../services/api.service';
import { refreshReads } from '../../services/reads.service';
import { askToConfirm, showToast } from '../../stores/overlays.store';
import { type Read, useRead } from '../useRead';

export function useSavedReplies(filter: string): Read<SavedReply[]> {
    const read = useRead(listSavedReplies, {}, { staleTime: 0 });
    const matches = ({ title, text }: SavedReply): boolean =>
        foldText(`${title} ${text}`).includes(foldText(filter.trim()));
    return { ...read, data: read.data?.items.filter(matches) };
}

export async function saveReply(body: NewSavedReply): Promise<void> {
    await callApi(addSavedReply, { body });
    await refreshReads(listSavedReplies);
}

export async function confirmDeleteReply({ id }: SavedReply): Promise<void> {
    if (!(await askToConfirm({ ...inbox.deleteReplyQuestion, destructive: true }))) return;
    await callApi(deleteSavedReply, { params: { id } }).then(
        () => refreshReads(listSavedReplies),
        ({ message }: Error) => showToast({ tone: 'danger', message })
    );
}
