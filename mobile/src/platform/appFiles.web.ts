import type * as native from './appFiles';
import { host } from './host';

// Browsers offer service workers only over HTTPS and on localhost. A failed install is tried again at the next start.
export const keepAppFiles: typeof native.keepAppFiles = () =>
    void navigator.serviceWorker?.register(`/${host.linkBase}/service-worker.js`).catch(() => undefined);
