import type { DownloadFault } from '../../stores/downloads.store';
import { RequestFailure } from '../apiClient';

// No answer, a busy server, or a proxy whose server is restarting.
const PASSING_STATUSES = [0, 408, 429, 502, 503, 504];

/** `interrupted` passes by itself, and the download carries on from where it stopped. */
export type Setback = DownloadFault | 'interrupted';

export class DownloadFailure extends Error {
    constructor(readonly setback: Setback) {
        super(`The download stopped: ${setback}`);
    }
}

function setbackOfStatus(status: number): Setback {
    return PASSING_STATUSES.includes(status) ? 'interrupted' : status === 404 ? 'withdrawn' : 'refused';
}

/** Every network error is one of the two classes by now, so anything else came from the disk. */
export function setbackOf(error: unknown): Setback {
    if (error instanceof DownloadFailure) return error.setback;
    return error instanceof RequestFailure ? setbackOfStatus(error.status) : 'noSpace';
}
