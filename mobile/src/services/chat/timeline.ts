import { type Message, type Side, sideOf } from '@contract/chat.contract';
import type { Note } from '@contract/inbox.contract';
import { isSameDay } from 'date-fns/isSameDay';
import groupBy from 'lodash/groupBy';

import type { QueuedWrite } from '../writes/write';
import type { OutgoingMessage } from './messageWrite';
import type { OutgoingNote } from './noteWrite';
import { firstSeqOf, lastSeqOf, type Transcript } from './transcript';

export interface Bubble {
    content: OutgoingMessage;
    /** From the reader's side of the conversation. */
    isOurs: boolean;
    /** The server's time. A message has none until it is sent. */
    createdAt?: string;
    seq?: number;
    isRead?: boolean;
    write?: QueuedWrite;
}

export type TimelineRow = { key: string } & (
    | { type: 'day'; time: string }
    | { type: 'unread' }
    | { type: 'author'; name: string; isOurs: boolean }
    | ({ type: 'message' } & Bubble)
    | { type: 'note'; text: string; note?: Note; write?: QueuedWrite }
);

export interface TimelineSources extends Transcript {
    side: Side;
    unsent: QueuedWrite<OutgoingMessage>[];
    /** The message that the unread divider stands above. */
    dividerSeq?: number;
    notes: Note[];
    unsentNotes: QueuedWrite<OutgoingNote>[];
}

/** Days and names are rows of their own, so that loading older messages changes the height of nothing on screen. */
function headingsOf(
    message: Message,
    previous: Message | undefined,
    { side, dividerSeq }: TimelineSources
): TimelineRow[] {
    const { id, seq, createdAt, senderId, senderName } = message;
    const rows: TimelineRow[] = [];
    if (previous ? !isSameDay(previous.createdAt, createdAt) : seq === 1) {
        rows.push({ type: 'day', key: `day ${id}`, time: createdAt });
    }
    if (seq === dividerSeq) rows.push({ type: 'unread', key: `unread ${id}` });
    const startsRun = rows.length > 0 || (previous !== undefined && previous.senderId !== senderId);
    if (startsRun && sideOf(message) === 'team') {
        rows.push({ type: 'author', key: `author ${id}`, name: senderName, isOurs: side === 'team' });
    }
    return rows;
}

/** The server's messages in its order, each followed by the notes made after it, then what is still to be sent. */
export function buildTimeline(sources: TimelineSources): TimelineRow[] {
    const { messages, readSeq, side, notes, unsent, unsentNotes } = sources;
    const readByThem = readSeq[side === 'team' ? 'customer' : 'team'];
    const notesAfter = groupBy(notes, ({ afterSeq }) => Math.min(afterSeq, lastSeqOf(messages) || Infinity));
    const noteRowsAfter = (seq: number): TimelineRow[] =>
        (notesAfter[seq] ?? []).map((note) => ({ type: 'note', key: note.id, text: note.text, note }));
    // A write whose acknowledgement was lost is still queued when the server's copy arrives.
    const stored = new Set([...messages, ...notes].map(({ id }) => id));
    const isUnsent = ({ id }: QueuedWrite): boolean => !stored.has(id);

    return [
        ...(firstSeqOf(messages) === 1 ? noteRowsAfter(0) : []),
        ...messages.flatMap((message, index): TimelineRow[] => [
            ...headingsOf(message, messages[index - 1], sources),
            {
                type: 'message',
                key: message.id,
                content: message,
                isOurs: sideOf(message) === side,
                seq: message.seq,
                createdAt: message.createdAt,
                isRead: message.seq <= readByThem
            },
            ...noteRowsAfter(message.seq)
        ]),
        ...unsent
            .filter(isUnsent)
            .map((write) => ({ type: 'message', key: write.id, content: write.payload, isOurs: true, write }) as const),
        ...unsentNotes
            .filter(isUnsent)
            .map((write) => ({ type: 'note', key: write.id, text: write.payload.text, write }) as const)
    ];
}
