import {
    changeMachine,
    createMachine,
    deleteMachine,
    type Machine,
    type MachineDetails
} from '@contract/machines.contract';
import type { QueryKey } from '@tanstack/react-query';

import { machines as copy } from '../../i18n/machines';
import { ignoreNotFound } from '../lists/listSync';
import { refusalIn, type WriteKind } from '../writes/write';
import type { WriteContext } from '../writes/writeContext';

/** `machine` is as the device knew it. A change sends only its own fields, so that two devices do not undo each other. */
export type MachineEdit = { machine: Machine } & (
    { type: 'keep' | 'remove' } | { type: 'change'; changes: Partial<MachineDetails> }
);

/** One read holds all of an account's machines, so that any serial is known offline. */
export function machinesKey(accountId: string): QueryKey {
    return [accountId, 'machines'];
}

export function withMachineEdit(machines: Machine[], edit: MachineEdit): Machine[] {
    const { id } = edit.machine;
    if (edit.type === 'change') return machines.map((one) => (one.id === id ? { ...one, ...edit.changes } : one));
    const others = machines.filter((one) => one.id !== id);
    return edit.type === 'keep' ? [...others, edit.machine] : others;
}

function sendEdit(call: WriteContext['call'], edit: MachineEdit, key: string): Promise<Machine | void> {
    const params = { id: edit.machine.id };
    if (edit.type === 'change') return call(changeMachine, { params, body: edit.changes }, key);
    if (edit.type === 'keep') return call(createMachine, { body: edit.machine }, key);
    return call(deleteMachine, { params }, key).catch(ignoreNotFound);
}

export const machineWrite: WriteKind<MachineEdit, WriteContext> = {
    name: 'machine edit',
    laneOf: ({ machine }) => `machine:${machine.id}`,
    describe: ({ machine }) => copy.changeTo(machine.name),
    holdsUp: ({ type }) => type === 'keep',
    async send({ id, payload }, { call, accountId, queryClient }) {
        const queryKey = machinesKey(accountId);
        const machine = await sendEdit(call, payload, id).catch((error: unknown) => {
            // A refusal means that the device's copy is behind.
            if (refusalIn(error)) void queryClient.invalidateQueries({ queryKey });
            throw error;
        });
        // A read that began before the edit would undo it.
        await queryClient.cancelQueries({ queryKey });
        queryClient.setQueryData<Machine[]>(queryKey, (known = []) =>
            withMachineEdit(known, machine ? { type: 'keep', machine } : payload)
        );
        void queryClient.invalidateQueries({ queryKey });
    }
};
