import type { Session } from '@contract/accounts.contract';
import { create } from 'zustand';

interface SessionState {
    session: Session | null;
    /** The server refused the token, and the user has not signed in since. */
    hasExpired: boolean;
    /** The address typed at sign-in, for Forgot password. It is kept here so that it stays out of the browser's history. */
    typedEmail?: string;
    /** What a guest was doing when asked to sign in. */
    afterSignIn?: () => void;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, hasExpired: false }));

export function currentSession(): Session | null {
    return useSessionStore.getState().session;
}
