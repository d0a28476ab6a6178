import { mkdirSync } from 'node:fs';

import { dropFolderOf } from '../services/editor/dropFolder';
import { ingestDroppedMedia } from '../services/editor/droppedMedia.service';
import type { Job } from './job';

export const dropFolderJobs: Job[] = [
    {
        name: 'drop-folder',
        everyMs: 60_000,
        wakeOn: 'media_dropped',
        start(runtime) {
            mkdirSync(dropFolderOf(runtime.settings), { recursive: true });
            return { run: (stopping) => ingestDroppedMedia(runtime, stopping) };
        }
    }
];
