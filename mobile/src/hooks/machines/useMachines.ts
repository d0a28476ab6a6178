import type { Machine } from '@contract/machines.contract';
import { matchesFilter } from '@contract/textFilter';
import { useQuery } from '@tanstack/react-query';
import orderBy from 'lodash/orderBy';
import { useMemo } from 'react';

import { machines as copy } from '../../i18n/machines';
import { machinesOptions, removeMachine } from '../../services/machines/machines.service';
import { type MachineEdit, machineWrite, withMachineEdit } from '../../services/machines/machineWrite';
import { type MachineInHand, machineInHand, useMachinesStore } from '../../stores/machines.store';
import { askToConfirm, showFailure } from '../../stores/overlays.store';
import { type Read, useReadState } from '../useRead';
import { useUser } from '../useUser';
import { type QueuedWrite, useQueuedWrites } from '../useWrites';

/** Anything shorter is in most serial numbers. */
const MIN_QUERY_LENGTH = 4;

export interface MachinesRead extends Read<Machine[]> {
    unsent: QueuedWrite<MachineEdit>[];
}

export function useMachineInHand(): MachineInHand | undefined {
    return useMachinesStore(machineInHand);
}

/** The account's machines, newest first, with the edits that are still on their way. */
export function useMachines(): MachinesRead {
    useUser();
    const query = useQuery(machinesOptions());
    const synced = query.data;
    const unsent = useQueuedWrites(machineWrite);
    const machines = useMemo(() => {
        const edits = unsent.filter(({ refusal }) => !refusal).map(({ payload }) => payload);
        const edited = edits.reduce(withMachineEdit, synced ?? []);
        return synced || edited.length > 0 ? orderBy(edited, 'createdAt', 'desc') : undefined;
    }, [synced, unsent]);
    return { ...useReadState(query, machines, undefined), unsent };
}

export function machinesMatching(machines: Machine[], filter: string): Machine[] {
    return machines.filter(({ name, manufacturer, model, serial, note }) =>
        matchesFilter(filter, [name, manufacturer, model, serial, note])
    );
}

/** For Search: the kept machines with that name, site or serial number. */
export function useMachinesNamed(query: string): Machine[] {
    const { data: machines = [] } = useMachines();
    if (query.length < MIN_QUERY_LENGTH) return [];
    return machines.filter(({ name, serial }) => matchesFilter(query, [name, serial]));
}

export async function removeAfterAsking(machine: Machine, onRemoved: () => void): Promise<void> {
    const question = {
        title: copy.removeTitle(machine.name),
        message: copy.removeHint,
        confirmLabel: copy.removeConfirm
    };
    if (await askToConfirm({ ...question, destructive: true }))
        await removeMachine(machine).then(onRemoved, showFailure);
}
