import { MAX_MESSAGE_LENGTH } from '@contract/chat.contract';
import { useState } from 'react';

import { messageWrite, type OutgoingMessage } from '../../services/chat/messageWrite';
import { noteWrite } from '../../services/chat/noteWrite';
import { enqueueWrite } from '../../services/writes/writes.service';
import { useChatStore } from '../../stores/chat.store';
import { keepComposerText, useDraftsStore } from '../../stores/drafts.store';
import { showFailure } from '../../stores/overlays.store';
import { offerPush } from '../usePushPermission';
import { useUser } from '../useUser';
import { useChatClient } from './useChatClient';

export type Attachment = Omit<OutgoingMessage, 'channelId' | 'text' | 'imageUrl' | 'seenSeq'>;

export interface ComposerState {
    draft: string;
    /** Characters over the limit. A long paste is kept whole, to be cut by its writer. */
    excess: number;
    canSend: boolean;
    /** An agent is writing a private note, which has a draft of its own. */
    isNote: boolean;
    setIsNote(isNote: boolean): void;
    type(text: string): void;
    /** Adds ready-made words to the draft. */
    insert(text: string): void;
    send(): void;
    attach(attachment: Attachment): void;
}

/** False, after saying why, when the device could not keep it. */
async function reportingFailure(queued: Promise<unknown>): Promise<boolean> {
    try {
        await queued;
        return true;
    } catch (error) {
        showFailure(error as Error);
        return false;
    }
}

export async function queueMessage(message: OutgoingMessage): Promise<boolean> {
    const seenSeq = useChatStore.getState().client?.conversation(message.channelId).seenSeq;
    const isQueued = await reportingFailure(enqueueWrite(messageWrite, { ...message, seenSeq }));
    if (isQueued) offerPush();
    return isQueued;
}

export function useComposer(channelId: string): ComposerState {
    const accountId = useUser()?.id ?? '';
    const client = useChatClient();
    const noteName = `note ${channelId}`;
    // A half-written note opens again, or the rest of it would be typed to the customer.
    const [isNote, setIsNote] = useState(() => Boolean(useDraftsStore.getState().accounts[accountId]?.[noteName]));
    const name = isNote ? noteName : channelId;
    const draft = useDraftsStore((state) => state.accounts[accountId]?.[name] ?? '');
    // Two quick presses can come before the next render.
    const latestDraft = (): string => useDraftsStore.getState().accounts[accountId]?.[name] ?? '';
    const insert = (text: string): void =>
        keepComposerText(accountId, name, `${latestDraft().trimEnd()} ${text}`.trimStart());
    const isSendable = (text: string): boolean => text !== '' && text.length <= MAX_MESSAGE_LENGTH;

    async function send(): Promise<void> {
        const text = latestDraft().trim();
        if (!isSendable(text)) return;
        keepComposerText(accountId, name, '');
        const payload = { channelId, text };
        if (!(await (isNote ? reportingFailure(enqueueWrite(noteWrite, payload)) : queueMessage(payload))))
            insert(text);
    }

    return {
        draft,
        excess: Math.max(0, draft.trim().length - MAX_MESSAGE_LENGTH),
        canSend: isSendable(draft.trim()),
        isNote,
        setIsNote,
        insert,
        type(text) {
            keepComposerText(accountId, name, text);
            if (text && !isNote) client?.reportTyping(channelId);
        },
        send: () => void send(),
        attach: (attachment) => void queueMessage({ channelId, text: '', ...attachment })
    };
}
