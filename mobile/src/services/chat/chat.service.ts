import type { Session } from '@contract/accounts.contract';
import { listMessages } from '@contract/chat.contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import once from 'lodash/once';

import { API_URL } from '../../config/server';
import { useChatStore } from '../../stores/chat.store';
import { currentSession, useSessionStore } from '../../stores/session.store';
import { callApi } from '../api.service';
import { keepAnswer } from '../catalogue/copy.service';
import { recheckConnection } from '../connection.service';
import { listsKey } from '../lists/listSync';
import { eraseDeletedAccounts } from '../privacy/deletedAccounts.service';
import { queryClient } from '../queryCache.service';
import { expireSession } from '../session.service';
import { resumeWrites } from '../writes/writes.service';
import { ChatClient, type ChatClientOptions } from './chatClient';
import { noticeMessage } from './chatNotices';
import { refreshInbox } from './inbox.service';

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
    const refreshLists = (): void => void queryClient.invalidateQueries({ queryKey: listsKey(user.id) });
    const client = new ChatClient({
        url: API_URL,
        token,
        user,
        transcripts: transcriptsOf(session),
        fetchMessages: (query) => callApi(listMessages, { query }, { token }),
        onSignedOut: () => void expireSession(token),
        onRejoined() {
            resumeWrites();
            refreshLists();
            if (!isAgent) return;
            void eraseDeletedAccounts();
            refreshInbox();
        }
    });
    const { socket } = client.link;
    socket.on('message:new', (message) => void noticeMessage(session, message));
    socket.on('message:new', (message) => keepAnswer(message));
    socket.on('lists:changed', refreshLists);
    // The socket is the first to know that the server has gone.
    socket.on('connect_error', () => recheckConnection());
    if (isAgent) {
        const refresh = ({ channelId }: { channelId: string }): void => refreshInbox(channelId, { onlyMessages: true });
        socket
            .on('message:new', refresh)
            .on('message:status', refresh)
            .on('inbox:changed', ({ channelId }) => refreshInbox(channelId))
            .on('account:deleted', () => void eraseDeletedAccounts());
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
});
