import { Refusal } from '../../errors';

const WINDOW_MS = 60_000;

/** Gives a function that counts one use by an account, and throws once the account has had its share of this minute. */
export function allowancePerMinute(limit: number, message: string): (accountId: string) => void {
    const refusal = new Refusal(429, 'too_many_requests', message);
    const used = new Map<string, number>();
    let windowEnd = 0;
    return (accountId) => {
        if (performance.now() >= windowEnd) {
            used.clear();
            windowEnd = performance.now() + WINDOW_MS;
        }
        const count = used.get(accountId) ?? 0;
        if (count >= limit) throw refusal;
        used.set(accountId, count + 1);
    };
}
