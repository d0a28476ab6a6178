import { listNotes } from '@contract/inbox.contract';
import { useIsFocused } from '@react-navigation/native';
import identity from 'lodash/identity';
import { useCallback, useEffect, useMemo, useState } from 'react';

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
    /** Marks the messages up to this one as read. It is left out while nobody can be looking. */
    onShown?(seq: number): void;
}

/**
 * The divider marks what came while the reader was away, not each message that arrives as they watch. So it is placed
 * only when `visit` changes: when they come back, or the device catches up. It is undefined while they are away.
 */
function useDividerSeq(
    visit: number | undefined,
    firstUnread: number | undefined,
    isAtLatest: boolean
): number | undefined {
    const [placed, setPlaced] = useState<{ visit?: number; seq?: number }>({});
    if (placed.visit === visit) return placed.seq;
    // Worked out while drawing, so that no frame shows the end of the conversation as read before the divider is there.
    const wanted = isAtLatest ? (firstUnread ?? placed.seq) : (placed.seq ?? firstUnread);
    const seq = visit === undefined ? undefined : wanted;
    setPlaced({ visit, seq });
    return seq;
}

/** A conversation on screen. */
export function useConversation(channelId: string, isAtLatest: boolean): OpenConversation {
    const client = useChatClient();
    const side = useUser()?.role === 'agent' ? 'team' : 'customer';
    const state = useConversationState<ConversationState>(channelId, identity);
    const { messages, readSeq, source, isBehind, older, catchUps } = state;
    const isFocused = useIsFocused();
    const isSeen = useIsAppInFront() && isFocused;
    const unread = unreadBy(side, state);
    const dividerSeq = useDividerSeq(isSeen ? catchUps : undefined, unread[0]?.seq, isAtLatest);

    useEffect(() => (isFocused ? client?.watch(channelId) : undefined), [client, channelId, isFocused]);

    const onShown = useCallback((seq: number) => client?.conversation(channelId).markRead(seq), [client, channelId]);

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
        unreadCount: unread.length,
        onShown: isSeen ? onShown : undefined,
        loadOlder: () => void client?.conversation(channelId).loadOlder()
    };
}
