export const SEND_TIMEOUT_MS = 10_000;

export interface OutgoingPush {
    token: string;
    title: string;
    body: string;
    /** Also its name in the phone's tray, so that later news of the same thing replaces it. */
    link: string;
    badge: number | null;
    expiresAt: string;
}

export type SendOutcome =
    | { result: 'sent' | 'dead_token' }
    /** The service will never take this push. */
    | { result: 'refused'; reason: string }
    | { result: 'try_later'; reason: string; notBeforeSeconds?: number };

/** One platform's push service. `send` never throws. */
export interface PushSender {
    send(push: OutgoingPush): Promise<SendOutcome>;
    close?(): Promise<void>;
}
