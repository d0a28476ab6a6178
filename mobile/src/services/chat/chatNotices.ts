import type { Role, Session } from '@contract/accounts.contract';
import { type Message, sideOf } from '@contract/chat.contract';
import { getInboxEntry } from '@contract/inbox.contract';
import { focusManager } from '@tanstack/react-query';

import { chat } from '../../i18n/chat';
import { callApi } from '../api.service';
import { notifyHiddenTab } from '../notifications.service';

/** The path that a push about this conversation opens, as the server writes it. */
export function linkToConversation(role: Role | undefined, channelId: string): string {
    return role === 'agent' ? `inbox/${channelId}` : 'chat';
}

/** A hidden browser tab is told of the same messages as a phone would be. */
export async function noticeMessage({ user, token }: Session, message: Message): Promise<void> {
    const isAgent = user.role === 'agent';
    if (focusManager.isFocused() || isAgent === (sideOf(message) === 'team')) return;
    if (isAgent) {
        const entry = await callApi(getInboxEntry, { params: { id: message.channelId } }, { token }).catch(() => null);
        if (entry?.assignee && entry.assignee.id !== user.id) return;
    }
    const { text, part, model, manual, senderName, channelId } = message;
    const body = text || (part?.partNumber ?? model?.name ?? manual?.title ?? chat.previewOfPhoto);
    notifyHiddenTab({ title: senderName, body, link: linkToConversation(user.role, channelId) });
}
