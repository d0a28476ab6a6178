import { messageWrite } from '../chat/messageWrite';
import { noteWrite } from '../chat/noteWrite';
import { listWrite } from '../lists/listWrite';
import { machineWrite } from '../machines/machineWrite';
import { partIdWrite } from '../requests/partIdWrite';
import { quoteWrite } from '../requests/quoteWrite';
import { withdrawalWrite } from './withdrawalWrite';
import type { WriteKind } from './write';
import type { WriteContext } from './writeContext';

/** Everything that the app can queue. A kind stays here for as long as a device may still hold one of its writes. */
export const WRITE_KINDS: WriteKind<unknown, WriteContext>[] = [
    listWrite,
    machineWrite,
    messageWrite,
    noteWrite,
    partIdWrite,
    quoteWrite,
    withdrawalWrite
];
