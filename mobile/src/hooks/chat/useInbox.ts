import { type InboxChange, type InboxEntry, type InboxView, listInbox } from '@contract/inbox.contract';
import { useState } from 'react';

import { messageWrite } from '../../services/chat/messageWrite';
import { changeConversation } from '../../services/chat/inbox.service';
import { showToast } from '../../stores/overlays.store';
import { useDebounced } from '../useDebounced';
import { type PagedRead, usePagedRead } from '../useRead';
import { useQueuedWrites } from '../useWrites';

const SEARCH_DELAY_MS = 300;

export interface Inbox {
    view: InboxView;
    setView(view: InboxView): void;
    search: string;
    setSearch(search: string): void;
    entries: PagedRead<InboxEntry>;
}

export function useInbox(): Inbox {
    const [view, setView] = useState<InboxView>('needs_reply');
    const [search, setSearchText] = useState('');
    const q = useDebounced(search.trim(), SEARCH_DELAY_MS);
    const entries = usePagedRead(listInbox, { query: { view, q } }, q ? { keep: 'never', keepPrevious: true } : {});

    function setSearch(text: string): void {
        // A search starts over every conversation. The chips can then narrow it.
        if (search === '') setView('all');
        setSearchText(text);
    }
    return { view, setView, search, setSearch, entries };
}

export function useHasRefusedReply(channelId: string): boolean {
    return useQueuedWrites(messageWrite).some(({ payload, refusal }) => refusal && payload.channelId === channelId);
}

export interface ConversationActions {
    isBusy: boolean;
    /** Null releases it. */
    assign(agentId: string | null): void;
    setResolved(resolved: boolean): void;
}

/** Each says what the agent was looking at, so that the server can refuse one that events have overtaken. */
export function useConversationActions(entry: InboxEntry, lastSeqShown: number): ConversationActions {
    const [isBusy, setIsBusy] = useState(false);
    function change(body: InboxChange): void {
        setIsBusy(true);
        changeConversation(entry, body)
            .catch(({ message }: Error) => showToast({ tone: 'danger', message }))
            .finally(() => setIsBusy(false));
    }
    return {
        isBusy,
        assign: (assigneeId) => change({ assigneeId, ifAssigneeId: entry.assignee?.id ?? null }),
        setResolved: (resolved) => change({ resolved, ifLastSeq: resolved ? lastSeqShown : undefined })
    };
}
