import { setTimeout as sleep } from 'node:timers/promises';

/** Runs the assertions until they pass, for what a job does in its own time. */
export async function eventually<Result>(assert: () => Result | Promise<Result>, timeoutMs = 30_000): Promise<Result> {
    const deadline = Date.now() + timeoutMs;
    for (;;) {
        try {
            return await assert();
        } catch (failure) {
            if (Date.now() > deadline) throw failure;
            await sleep(20);
        }
    }
}
