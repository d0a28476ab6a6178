import { readSettings, type Settings } from '../config/settings';
import { openRuntime, type Runtime } from '../runtime';

export async function withRuntime<T>(
    work: (runtime: Runtime) => Promise<T>,
    settings: Settings = readSettings(process.env)
): Promise<T> {
    const runtime = await openRuntime(settings);
    try {
        return await work(runtime);
    } finally {
        await runtime.database.close();
    }
}

/** Resolves on Ctrl-C or a service manager's stop. npm passes the signal on a second time, so the handlers stay. */
export function stopRequested(): Promise<void> {
    return new Promise((resolve) => {
        for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
    });
}
