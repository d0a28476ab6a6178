import {
    type InboxChange,
    type InboxEntry,
    type InboxQuery,
    type InboxView,
    listInbox,
    startConversation
} from '@contract/inbox.contract';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import uniq from 'lodash/uniq';
import { useState } from 'react';

import { inbox } from '../../i18n/inbox';
import { callApi } from '../../services/api.service';
import { changeConversation } from '../../services/chat/inbox.service';
import { messageWrite } from '../../services/chat/messageWrite';
import { noteWrite } from '../../services/chat/noteWrite';
import { askToConfirm, showFailure } from '../../stores/overlays.store';
import { useDebounced } from '../useDebounced';
import { type PagedRead, usePagedRead } from '../useRead';
import { useUser } from '../useUser';
import { useQueuedWrites } from '../useWrites';
import { useChatClient } from './useChatClient';

const SEARCH_DELAY_MS = 300;

export type InboxFilter = Pick<InboxQuery, 'holder' | 'label'>;

export interface Inbox {
    view: InboxView;
    setView(view: InboxView): void;
    search: string;
    setSearch(search: string): void;
    filter: InboxFilter;
    setFilter(filter: InboxFilter): void;
    entries: PagedRead<InboxEntry>;
}

export function useInbox(): Inbox {
    const [view, setView] = useState<InboxView>('needs_reply');
    const [search, setSearchText] = useState('');
    const [filter, setFilter] = useState<InboxFilter>({});
    const q = useDebounced(search.trim(), SEARCH_DELAY_MS);
    const query = { view, q, ...filter };
    const entries = usePagedRead(listInbox, { query }, q ? { keep: 'never', keepPrevious: true } : {});

    function setSearch(text: string): void {
        // A search starts over every conversation. The chips can then narrow it.
        if (search === '') {
            setView('all');
            setFilter({});
        }
        setSearchText(text);
    }
    return { view, setView, search, setSearch, filter, setFilter, entries };
}

/** The conversations that hold a reply or note which the server refused. */
export function useRefusedChannelIds(): string[] {
    const unsent = [...useQueuedWrites(messageWrite), ...useQueuedWrites(noteWrite)];
    return uniq(unsent.flatMap(({ refusal, payload }) => (refusal ? payload.channelId : [])));
}

export interface ConversationActions {
    isBusy: boolean;
    /** Null releases it. */
    assign(agentId: string | null): Promise<void>;
    setResolved(resolved: boolean): void;
    /** Takes a time, or `next_message`. Null ends the snooze. */
    snooze(until: string | null): void;
    setLabel(label: string, isOn: boolean): void;
}

/** Each says what the agent was looking at, so that the server can refuse one that events have overtaken. */
export function useConversationActions(entry: InboxEntry): ConversationActions {
    const conversation = useChatClient()?.conversation(entry.id);
    const agentId = useUser()?.id;
    const { mutate: change, isPending } = useMutation({
        networkMode: 'always',
        mutationFn: (body: InboxChange) => changeConversation(entry, body),
        onError: showFailure
    });
    const { assignee } = entry;
    return {
        isBusy: isPending,
        async assign(assigneeId) {
            const isColleagues = assignee && assignee.id !== agentId;
            if (isColleagues && !(await askToConfirm(inbox.takeQuestion(assignee.displayName)))) return;
            change({ assigneeId, ifAssigneeId: assignee?.id ?? null });
        },
        setResolved: (resolved) => change({ resolved, ifLastSeq: resolved ? conversation?.seenSeq : undefined }),
        snooze: (snoozeUntil) => change({ snoozeUntil, ifLastSeq: snoozeUntil ? conversation?.seenSeq : undefined }),
        setLabel: (label, isOn) => change(isOn ? { addLabel: label } : { removeLabel: label })
    };
}

/** Opens a customer's conversation, which the server first makes if they have never written. */
export function useMessageCustomer(customerId: string): { isOpening: boolean; open(): void } {
    const navigation = useNavigation();
    const { mutate, isPending } = useMutation({
        networkMode: 'always',
        mutationFn: () => callApi(startConversation, { params: { id: customerId } }),
        onError: showFailure
    });
    const onSuccess = (): void => navigation.navigate('Conversation', { channelId: customerId });
    return { isOpening: isPending, open: () => mutate(undefined, { onSuccess }) };
}
