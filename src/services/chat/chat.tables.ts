import type { Generated, GeneratedAlways } from 'kysely';

import type { Message } from '../../../contract/chat.contract';

export type MessageRow = Omit<Message, 'part' | 'model' | 'manual'> & { searchText: string | null };

export interface ChatTables {
    chatChannels: {
        id: string;
        lastSeq: Generated<number>;
        lastMessageAt: Generated<string>;
        customerReadSeq: Generated<number>;
        teamReadSeq: Generated<number>;
        customerUnread: Generated<number>;
        teamUnread: Generated<number>;
        assigneeId: string | null;
        waitingSince: string | null;
        resolvedAt: string | null;
        answeredSeq: Generated<number>;
        assignedAt: string | null;
        snoozedAt: string | null;
        snoozedUntil: string | null;
        labels: Generated<string[]>;
    };
    agentPresence: { agentId: string; isAway: Generated<boolean>; repliedAt: string | null };
    inboxNotices: { agentId: string; channelId: string; text: string; createdAt: Generated<string> };
    chatMessages: MessageRow;
    chatNotes: {
        id: Generated<string>;
        channelId: string;
        afterSeq: number;
        authorName: string;
        text: string;
        searchText: GeneratedAlways<string | null>;
        createdAt: Generated<string>;
    };
    socketIoSecret: { secret: string };
    savedReplies: { id: Generated<string>; title: string; text: string };
}
