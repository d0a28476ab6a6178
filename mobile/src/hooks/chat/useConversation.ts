import { listNotes } from '@contract/inbox.contract';
import { useIsFocused } from '@react-navigation/native';
import identity from 'lodash/identity';
import { useEffect, useMemo, useState } from 'react';

import { messageWrite } from '../../services/chat/messageWrite';
import type { ConversationState } from '../../services/chat/conversation';
import { noteWrite } from '../../services/chat/noteWrite';
import { buildTimeline, type TimelineRow } from '../../services/chat/timeline';
import { unreadBy } from '../../services/chat/transcript';
import { useRead } from '../useRead';
import { useUser } from '../useUser';
import { useQueuedWrites } from '../useWrites';
import { useChatClient, useConversationState, useIsAppInFront } from './useChatClient';

export type ChatRow = TimelineRow;

export interface OpenConversation extends Pick<ConversationState, 'source' | 'isBehind' | 'older'> {
    rows: ChatRow[];
    unreadCount: number;
    loadOlder(): void;
}

/** A conversation on screen. It is marked as read only while its latest messages can really be seen. */
export function useConversation(channelId: string, isAtLatest: boolean): OpenConversation {
    const client = useChatClient();
    const side = useUser()?.role === 'agent' ? 'team' : 'customer';
    const state = useConversationState<ConversationState>(channelId, identity);
    const { messages, readSeq, source, isBehind, older, catchUps } = state;
    const isFocused = useIsFocused();
    const isSeen = useIsAppInFront() && isFocused;
    const unreadCount = unreadBy(side, state).length;
    const [dividerSeq, setDividerSeq] = useState<number>();

    useEffect(() => (isFocused ? client?.watch(channelId) : undefined), [client, channelId, isFocused]);

    // The divider marks what came while the reader was away, not each message that arrives as they watch.
    useEffect(() => {
        const firstUnread = client && unreadBy(side, client.conversation(channelId).store.getState())[0];
        setDividerSeq((shown) => (isSeen ? (shown ?? firstUnread?.seq) : undefined));
    }, [client, channelId, side, isSeen, catchUps]);

    useEffect(() => {
        if (isSeen && isAtLatest) client?.conversation(channelId).markRead();
    }, [client, channelId, isSeen, isAtLatest, messages]);

    const notes = useRead(listNotes, { params: { id: channelId } }, { enabled: side === 'team' }).data?.items;
    const queuedMessages = useQueuedWrites(messageWrite);
    const queuedNotes = useQueuedWrites(noteWrite);
    const rows = useMemo(() => {
        const isHere = ({ payload }: { payload: { channelId: string } }): boolean => payload.channelId === channelId;
        const [unsent, unsentNotes] = [queuedMessages.filter(isHere), queuedNotes.filter(isHere)];
        return buildTimeline({ messages, readSeq, side, dividerSeq, unsent, notes: notes ?? [], unsentNotes });
    }, [channelId, messages, readSeq, side, dividerSeq, notes, queuedMessages, queuedNotes]);

    return {
        rows,
        source,
        isBehind,
        older,
        unreadCount,
        loadOlder: () => void client?.conversation(channelId).loadOlder()
    };
}
