import map from 'lodash/map';
import noop from 'lodash/noop';

import { deviceFiles } from '../../platform/files';
import { useDownloadsStore } from '../../stores/downloads.store';
import { useMachinesStore } from '../../stores/machines.store';
import { currentSession } from '../../stores/session.store';
import { modelRead } from '../catalogue/reads';
import { saveModel } from '../catalogue/savedModels.service';
import { queueDownloads } from '../downloads/downloadQueue';
import { isShortOfSpace } from '../downloads/downloadStatus';

function noteProvided(modelId: string, manualIds: string[]): void {
    useMachinesStore.setState(({ providedManualIds: earlier }) => ({
        providedManualIds: { ...earlier, [modelId]: [...(earlier[modelId] ?? []), ...manualIds] }
    }));
}

async function provide(id: string, isWanted: () => boolean): Promise<void> {
    if (!isWanted()) return;
    const provided = useMachinesStore.getState().providedManualIds[id];
    if (!provided) {
        await saveModel(id);
        if (isWanted()) noteProvided(id, []);
    }
    const listed = (await modelRead(id).fromCopy(null))?.manuals ?? [];
    const manuals = listed.filter((manual) => !provided?.includes(manual.id));
    if (manuals.length === 0) return;
    if (isShortOfSpace(manuals, await deviceFiles.freeBytes(), useDownloadsStore.getState()) || !isWanted()) return;
    await queueDownloads(manuals, { wifiOnly: true });
    // Only now, or closing the app in between would leave them unfetched for good.
    if (isWanted()) noteProvided(id, map(manuals, 'id'));
}

let providing = Promise.resolve();

/** Saves each model with its pictures, one at a time, and queues its new manuals for Wi-Fi. A failure waits for the next call. */
export function provideForOffline(modelIds: string[]): void {
    const token = currentSession()?.token;
    const isWanted = (): boolean => currentSession()?.token === token;
    for (const id of new Set(modelIds)) providing = providing.then(() => provide(id, isWanted)).catch(noop);
}
