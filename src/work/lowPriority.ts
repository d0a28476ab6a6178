import { execFile } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';

import noop from 'lodash/noop';

const NICER_BY = 10;

/** Makes a process give way to the API. On Linux, the threads that it has already started are not affected. */
export function lowerPriority(pid: number): void {
    setPriority(pid, Math.min(getPriority() + NICER_BY, constants.priority.PRIORITY_LOW));
}

/** However low its priority, Linux lets a process finish its turn of a few milliseconds. This one stops at once. */
export function useOnlySpareTime(pid: number): void {
    if (process.platform === 'linux') execFile('chrt', ['--all-tasks', '--idle', '--pid', '0', String(pid)], noop);
}
