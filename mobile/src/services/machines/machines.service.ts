import type { ModelSummary } from '@contract/catalogue.contract';
import { listMachines, type Machine, type MachineDetails } from '@contract/machines.contract';
import type { UseQueryOptions } from '@tanstack/react-query';
import isEmpty from 'lodash/isEmpty';

import { newId } from '../../platform/ids';
import { type MachineInHand, machineInHand, takeInHand } from '../../stores/machines.store';
import { currentSession } from '../../stores/session.store';
import { changedFields } from '../../utils/changedFields';
import { callApi } from '../api.service';
import type { RequestFailure } from '../apiClient';
import { enqueueWrite } from '../writes/writes.service';
import { machinesKey, machineWrite } from './machineWrite';

export function machinesOptions(): UseQueryOptions<Machine[], RequestFailure> {
    const session = currentSession();

    async function fetchFrom(page: string | undefined, signal: AbortSignal): Promise<Machine[]> {
        const { items, nextPage } = await callApi(listMachines, { query: { page } }, { signal, token: session?.token });
        return nextPage === null ? items : [...items, ...(await fetchFrom(String(nextPage), signal))];
    }

    return {
        queryKey: machinesKey(session?.user.id ?? 'guest'),
        queryFn: ({ signal }) => fetchFrom(undefined, signal),
        enabled: session !== null,
        meta: { keep: 'pinned' }
    };
}

export function machineOf({ id, manufacturer, name }: ModelSummary, serial = ''): MachineInHand {
    return { modelId: id, manufacturer: manufacturer.name, model: name, serial };
}

export async function keepMachine(inHand: MachineInHand, details: MachineDetails): Promise<void> {
    const now = new Date().toISOString();
    const ownerId = currentSession()?.user.id ?? '';
    const machine = { ...inHand, ...details, id: newId(), ownerId, createdAt: now, updatedAt: now };
    await enqueueWrite(machineWrite, { type: 'keep', machine });
    takeInHand(machine);
}

export async function editMachine(machine: Machine, details: MachineDetails): Promise<void> {
    const changes = changedFields(details, machine);
    if (!isEmpty(changes)) await enqueueWrite(machineWrite, { type: 'change', machine, changes });
}

export async function removeMachine(machine: Machine): Promise<void> {
    await enqueueWrite(machineWrite, { type: 'remove', machine });
    if (machineInHand()?.id === machine.id) takeInHand(null);
}
