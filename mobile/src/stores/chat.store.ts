import { create } from 'zustand';

import type { ChatClient } from '../services/chat/chatClient';

/** The signed-in account's client, and the token that it was opened with. */
export const useChatStore = create<{ client?: ChatClient; token?: string }>(() => ({}));
