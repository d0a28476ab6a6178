import noop from 'lodash/noop';

import { deviceFiles } from '../../platform/files';
import { useDownloadsStore } from '../../stores/downloads.store';
import { useMachinesStore } from '../../stores/machines.store';
import { currentSession } from '../../stores/session.store';
import { modelRead } from '../catalogue/reads';
import { saveModel } from '../catalogue/savedModels.service';
import { queueDownloads } from '../downloads/downloadQueue';
import { isShortOfSpace } from '../downloads/downloadStatus';

async function provide(id: string, isWanted: () => boolean): Promise<void> {
    if (!isWanted() || useMachinesStore.getState().providedModelIds.includes(id)) return;
    await saveModel(id);
    const manuals = (await modelRead(id).fromCopy(null))?.manuals ?? [];
    if (isShortOfSpace(manuals, await deviceFiles.freeBytes(), useDownloadsStore.getState()) || !isWanted()) return;
    useMachinesStore.setState(({ providedModelIds }) => ({ providedModelIds: [...providedModelIds, id] }));
    await queueDownloads(manuals, { wifiOnly: true });
}

let providing = Promise.resolve();

/** Saves each model with its pictures, one at a time, and queues its manuals for Wi-Fi. A failure waits for the next call. */
export function provideForOffline(modelIds: string[]): void {
    const token = currentSession()?.token;
    const isWanted = (): boolean => currentSession()?.token === token;
    for (const id of new Set(modelIds)) providing = providing.then(() => provide(id, isWanted)).catch(noop);
}
