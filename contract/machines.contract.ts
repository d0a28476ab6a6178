import { z } from 'zod';

import { catalogueId, collectionOf, recordId, recordIdParams, text, timestamp } from './common.contract';
import { defineEndpoint } from './endpoint';

export const MAX_MACHINES = 2000;
export const MACHINES_PER_PAGE = 200;
export const MAX_MACHINE_NAME_LENGTH = 80;
export const MAX_SERIAL_LENGTH = 100;
export const MAX_MACHINE_NOTE_LENGTH = 500;

export const machineSchema = z
    .object({
        id: recordId,
        ownerId: recordId,
        modelId: catalogueId.nullable().describe('Null when the catalogue does not list the model'),
        manufacturer: z.string(),
        model: z.string(),
        name: z.string().describe('What its owner calls it, or its site'),
        serial: z.string(),
        note: z.string(),
        createdAt: timestamp,
        updatedAt: timestamp
    })
    .meta({ id: 'Machine' });
export type Machine = z.infer<typeof machineSchema>;

/** What the engineer types about a machine. */
export const machineDetailsSchema = z.object({
    name: text(MAX_MACHINE_NAME_LENGTH).min(1, 'Enter a name or site'),
    serial: text(MAX_SERIAL_LENGTH),
    note: text(MAX_MACHINE_NOTE_LENGTH)
});
export type MachineDetails = z.infer<typeof machineDetailsSchema>;

export const listMachines = defineEndpoint({
    method: 'get',
    path: '/machines',
    summary: `An account's machines, in the order of their ids, ${MACHINES_PER_PAGE} a page`,
    access: 'account',
    query: z.object({
        ownerId: recordId.toLowerCase().optional().describe("For agents: a customer's id. By default, the caller's"),
        page: recordId.optional()
    }),
    response: collectionOf(machineSchema)
});

export const createMachine = defineEndpoint({
    method: 'post',
    path: '/machines',
    summary: `Keep a machine, up to ${MAX_MACHINES}. The names given are shown when the catalogue has no such modelId`,
    access: 'account',
    body: machineDetailsSchema.partial({ serial: true, note: true }).extend({
        id: recordId.optional(),
        modelId: catalogueId.nullish(),
        manufacturer: text(120).min(1, 'Enter the manufacturer'),
        model: text(200).min(1, 'Enter the model')
    }),
    response: machineSchema,
    status: 201
});
export type NewMachine = z.infer<typeof createMachine.body>;

export const changeMachine = defineEndpoint({
    method: 'patch',
    path: '/machines/:id',
    summary: "Set a machine's name, serial number or note",
    access: 'account',
    params: recordIdParams,
    body: machineDetailsSchema
        .partial()
        .refine((changes) => Object.keys(changes).length > 0, 'Give a name, a serial or a note'),
    response: machineSchema
});

export const deleteMachine = defineEndpoint({
    method: 'delete',
    path: '/machines/:id',
    summary: 'Forget a machine. Requests and messages that named it stay',
    access: 'account',
    params: recordIdParams
});
