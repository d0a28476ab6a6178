import { type Channel, type Message, type ReadStatus, type Side, sideOf } from '@contract/chat.contract';
import takeRightWhile from 'lodash/takeRightWhile';

/** What a device holds of a conversation: its latest messages, in order and without gaps. */
export interface Transcript {
    messages: Message[];
    readSeq: Channel['readSeq'];
}

export const EMPTY_TRANSCRIPT: Transcript = { messages: [], readSeq: { customer: 0, team: 0 } };

export const MESSAGES_KEPT = 200;
const CHARACTERS_KEPT = 100_000;

export const firstSeqOf = (messages: Message[]): number => messages[0]?.seq ?? 1;
export const lastSeqOf = (messages: Message[]): number => messages.at(-1)?.seq ?? 0;

/** Adds a run of messages that touches or overlaps those held. Where they overlap, the run's copy wins. */
export function joinMessages(held: Message[], run: Message[]): Message[] {
    if (run.length === 0) return held;
    return [
        ...held.filter(({ seq }) => seq < firstSeqOf(run)),
        ...run,
        ...held.filter(({ seq }) => seq > lastSeqOf(run))
    ];
}

/** Marks only move forward, so reports of them may come in any order. */
export function withReadMark(
    readSeq: Transcript['readSeq'],
    { reader, seq }: Pick<ReadStatus, 'reader' | 'seq'>
): Transcript['readSeq'] {
    return seq > readSeq[reader] ? { ...readSeq, [reader]: seq } : readSeq;
}

export function unreadBy(side: Side, { messages, readSeq }: Transcript): Message[] {
    return takeRightWhile(messages, ({ seq }) => seq > readSeq[side]).filter((message) => sideOf(message) !== side);
}

/** The part that is stored for reading offline. */
export function transcriptToKeep({ messages, readSeq }: Transcript): Transcript {
    let characters = 0;
    const fits = ({ text }: Message): boolean => (characters += text.length) <= CHARACTERS_KEPT;
    return { messages: takeRightWhile(messages.slice(-MESSAGES_KEPT), fits), readSeq };
}
