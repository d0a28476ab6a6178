import type { Session } from '@contract/accounts.contract';
import { listMessages } from '@contract/chat.contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import once from 'lodash/once';
import { create } from 'zustand';

import { API_URL } from '../../config/server';
import { forgetDrafts } from '../../stores/drafts.store';
import { currentSession, useSessionStore } from '../../stores/session.store';
import { onAccountLeaving } from '../account.service';
import { callApi } from '../api.service';
import { recheckConnection } from '../connection.service';
import { discardPhoto, type KeptPhoto } from '../photos.service';
import { queryClient } from '../queryCache.service';
import { expireSession } from '../session.service';
import { uploadPhoto } from '../uploads.service';
import type { WriteContext } from '../writes/writeContext';
import { resumeWrites } from '../writes/writes.service';
import { ChatClient, type ChatClientOptions } from './chatClient';
import { noticeMessage } from './chatNotices';
import { refreshInbox } from './inbox.service';
import { messageWriteKind } from './messageWrite';

/** The signed-in account's client, and the token that it was opened with. */
export const useChatStore = create<{ client?: ChatClient; token?: string }>(() => ({}));

export const messageWrite = messageWriteKind<KeptPhoto, WriteContext>({
    uploadPhoto,
    discardPhoto,
    chatOf({ token }) {
        const current = useChatStore.getState();
        if (!current.client || current.token !== token) throw new Error('That account has no chat open');
        return current.client;
    }
});

// Kept with the account's other reads, and erased with them. An agent's many conversations may make room for others.
function transcriptsOf({ user }: Session): ChatClientOptions['transcripts'] {
    const queryKey = [user.id, 'transcript'];
    queryClient.setQueryDefaults(queryKey, {
        structuralSharing: false,
        meta: { keep: user.role === 'customer' ? 'pinned' : undefined }
    });
    return {
        read: (channelId) => queryClient.getQueryData([...queryKey, channelId]),
        write: (channelId, transcript) => void queryClient.setQueryData([...queryKey, channelId], transcript)
    };
}

function openClient(session: Session): ChatClient {
    const { token, user } = session;
    const isAgent = user.role === 'agent';
    const client = new ChatClient({
        url: API_URL,
        token,
        user,
        transcripts: transcriptsOf(session),
        fetchMessages: (query) => callApi(listMessages, { query }, { token }),
        onSignedOut: () => void expireSession(token),
        onRejoined() {
            resumeWrites();
            if (isAgent) refreshInbox();
        }
    });
    const { socket } = client.link;
    socket.on('message:new', (message) => void noticeMessage(session, message));
    // The socket is the first to know that the server has gone.
    socket.on('connect_error', () => recheckConnection());
    if (isAgent) {
        const refresh = ({ channelId }: { channelId: string }): void => refreshInbox(channelId);
        socket.on('message:new', refresh).on('message:status', refresh).on('inbox:changed', refresh);
    }
    return client;
}

function followSession(): void {
    const session = currentSession();
    const { client, token } = useChatStore.getState();
    if (session?.token === token) return;
    client?.close();
    useChatStore.setState({ client: session ? openClient(session) : undefined, token: session?.token });
}

export const startChat = once(() => {
    const wakeIf = (isBack: boolean): void => void (isBack && useChatStore.getState().client?.wake());
    followSession();
    useSessionStore.subscribe(followSession);
    onlineManager.subscribe(wakeIf);
    focusManager.subscribe(wakeIf);
    onAccountLeaving(forgetDrafts);
});
