import type { Generated } from 'kysely';

import type { Message } from '../../../contract/chat.contract';

export type MessageRow = Omit<Message, 'part' | 'model' | 'manual'>;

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
    };
    chatMessages: MessageRow;
    chatNotes: {
        id: Generated<string>;
        channelId: string;
        afterSeq: number;
        authorName: string;
        text: string;
        createdAt: Generated<string>;
    };
    socketIoSecret: { secret: string };
    savedReplies: { id: Generated<string>; title: string; text: string };
}
