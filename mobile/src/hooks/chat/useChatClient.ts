import type { Typist } from '@contract/chat.contract';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ChatClient, ChatStatus } from '../../services/chat/chatClient';
import { type ConversationState, startingState } from '../../services/chat/conversation';
import { useChatStore } from '../../stores/chat.store';
import { useIsOnline } from '../useIsOnline';

// What a guest's screens read, and everyone's until the client has started.
const noStatus = createStore<ChatStatus>(() => ({ isConnected: false, typists: [] }));
const noConversation = createStore(() => startingState(undefined));

export function useChatClient(): ChatClient | undefined {
    return useChatStore((state) => state.client);
}

export function useConversationState<Slice>(
    channelId: string | undefined,
    select: (state: ConversationState) => Slice
): Slice {
    const client = useChatClient();
    return useStore(client && channelId ? client.conversation(channelId).store : noConversation, select);
}

export function useIsChatConnected(): boolean {
    const isOnline = useIsOnline();
    return useStore(useChatClient()?.store ?? noStatus, (status) => status.isConnected) && isOnline;
}

export function useTypists(channelId: string): Typist[] {
    const select = useShallow(({ typists }: ChatStatus) => typists.filter((typist) => typist.channelId === channelId));
    return useStore(useChatClient()?.store ?? noStatus, select);
}

/** False while the app is in the background, or its browser tab is hidden. */
export function useIsAppInFront(): boolean {
    return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
