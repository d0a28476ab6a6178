import type { FittedPart } from '@contract/catalogue.contract';
import type { ModelCard } from '@contract/chat.contract';
import type { Machine } from '@contract/machines.contract';
import { create } from 'zustand';

import { createDeviceStore } from './deviceStore';

/** Long enough for a long shift, and short enough to be gone the next morning. */
const WORKING_DAY_MS = 10 * 60 * 60 * 1000;

/** It has an id and a name when it is one of My machines. */
export type MachineInHand = Pick<Machine, 'modelId' | 'manufacturer' | 'model' | 'serial'> &
    Partial<Pick<Machine, 'id' | 'name'>>;

interface MachinesState {
    inHand: MachineInHand | null;
    takenAt: number;
    /** For each model that was saved for a machine, the manuals that were queued. Whatever is then deleted stays deleted. */
    providedManualIds: Record<string, string[] | undefined>;
}

export const useMachinesStore = createDeviceStore<MachinesState>('machines', {
    inHand: null,
    takenAt: 0,
    providedManualIds: {}
});

export function machineInHand({ inHand, takenAt } = useMachinesStore.getState()): MachineInHand | undefined {
    return inHand && Math.abs(Date.now() - takenAt) < WORKING_DAY_MS ? inHand : undefined;
}

export function takeInHand(inHand: MachineInHand | null): void {
    useMachinesStore.setState({ inHand, takenAt: Date.now() });
}

export interface Fitment {
    model: ModelCard;
    parts: Map<string, FittedPart>;
    /** False when the device has only some of the model's parts, and so cannot say that another is not listed. */
    isWhole: boolean;
}

/** What is listed for the machine in hand. It is read once, for all the rows that give a verdict. */
export const useFitmentStore = create<{ fitment?: Fitment }>(() => ({}));
