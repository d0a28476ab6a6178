import {
    changeInboxEntry,
    getInboxCounts,
    getInboxEntry,
    type InboxChange,
    type InboxEntry,
    listAgents,
    listInbox,
    listInboxNotices,
    listLabels,
    listNotes,
    setPresence
} from '@contract/inbox.contract';
import type { QueryKey } from '@tanstack/react-query';

import { callApi } from '../api.service';
import { queryClient } from '../queryCache.service';
import { readKey, refreshReads } from '../reads.service';

const REFRESH_REST_MS = 400;

const staleKeys = new Map<string, QueryKey>();
let isRefreshing = false;

// One round at a time, so that a busy desk neither floods the server nor keeps cancelling its own reads.
async function refreshStaleReads(): Promise<void> {
    isRefreshing = true;
    while (staleKeys.size > 0) {
        const keys = [...staleKeys.values()];
        staleKeys.clear();
        await Promise.all(
            keys.map(async (queryKey) => {
                // A first load that is under way may predate the change, and invalidating alone would keep it.
                await queryClient.cancelQueries({ queryKey });
                await queryClient.invalidateQueries({ queryKey });
            })
        );
        await new Promise((resolve) => setTimeout(resolve, REFRESH_REST_MS));
    }
    isRefreshing = false;
}

/** Brings the inbox up to date after a change to one conversation, or to any when none is named. */
export function refreshInbox(channelId?: string, { onlyMessages = false } = {}): void {
    const input = channelId ? { params: { id: channelId } } : undefined;
    const keys = [
        readKey(listInbox),
        readKey(getInboxCounts),
        readKey(getInboxEntry, input),
        ...(onlyMessages ? [] : [readKey(listNotes, input), readKey(listInboxNotices), readKey(listAgents)])
    ];
    for (const key of keys) staleKeys.set(JSON.stringify(key), key);
    if (!isRefreshing) void refreshStaleReads();
}

/** Not queued: whether a claim wins depends on this moment, so it needs the server's answer now. */
export async function changeConversation({ id }: InboxEntry, body: InboxChange): Promise<void> {
    const input = { params: { id } };
    const key = readKey(getInboxEntry, input);
    try {
        queryClient.setQueryData(key, await callApi(changeInboxEntry, { ...input, body }));
    } finally {
        refreshInbox(id);
        if (body.addLabel ?? body.removeLabel) void refreshReads(listLabels);
    }
}

export async function setAway(isAway: boolean): Promise<void> {
    await callApi(setPresence, { body: { isAway } });
    refreshInbox();
}
