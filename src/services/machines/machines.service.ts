import type { SelectQueryBuilder } from 'kysely';

import type { Collection } from '../../../contract/common.contract';
import {
    type Machine,
    type MachineDetails,
    MACHINES_PER_PAGE,
    MAX_MACHINES,
    type NewMachine
} from '../../../contract/machines.contract';
import type { Db, Schema } from '../../database/schema';
import { notFound, Refusal } from '../../errors';
import type { Caller } from '../accounts/sessions.service';

/** A listed model goes by the names that the catalogue gives it now. */
function selectMachines(db: Db): SelectQueryBuilder<Schema, 'machines', Machine> {
    return db
        .selectFrom('machines')
        .select(['id', 'ownerId', 'modelId', 'name', 'serial', 'note', 'createdAt', 'updatedAt'])
        .select(({ selectFrom, fn }) => {
            const listed = selectFrom('models')
                .innerJoin('manufacturers', 'manufacturers.id', 'models.manufacturerId')
                .whereRef('models.id', '=', 'machines.modelId');
            return [
                fn.coalesce(listed.select('manufacturers.name'), 'manufacturer').as('manufacturer'),
                fn.coalesce(listed.select('models.name'), 'model').as('model')
            ];
        });
}

export async function findMachines(
    db: Db,
    caller: Caller,
    { ownerId = caller.id, page }: { ownerId?: string; page?: string }
): Promise<Collection<Machine>> {
    if (ownerId !== caller.id && caller.role !== 'agent') throw notFound('customer');
    const all = selectMachines(db)
        .where('ownerId', '=', ownerId)
        .orderBy('id')
        .limit(MACHINES_PER_PAGE + 1);
    const rows = await (page ? all.where('id', '>', page) : all).execute();
    const items = rows.slice(0, MACHINES_PER_PAGE);
    return { items, nextPage: rows.length > MACHINES_PER_PAGE ? (items.at(-1)?.id ?? null) : null };
}

export function findMachine(db: Db, id: string): Promise<Machine> {
    return selectMachines(db)
        .where('id', '=', id)
        .executeTakeFirstOrThrow(() => notFound('machine'));
}

export async function insertMachine(db: Db, ownerId: string, machine: NewMachine): Promise<Machine> {
    const lastAllowed = db
        .selectFrom('machines')
        .select('id')
        .where('ownerId', '=', ownerId)
        .offset(MAX_MACHINES - 1);
    if (await lastAllowed.executeTakeFirst()) {
        throw new Refusal(422, 'too_many_machines', `You can keep at most ${MAX_MACHINES} machines. Remove one first.`);
    }
    // The model may have been deleted while the phone had no signal, and the machine is kept all the same.
    const modelId = machine.modelId ? db.selectFrom('models').select('id').where('id', '=', machine.modelId) : null;
    const { id } = await db
        .insertInto('machines')
        .values({ ...machine, modelId })
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirstOrThrow(() => new Refusal(409, 'id_taken', 'That id is already in use.'));
    return findMachine(db, id);
}

export async function updateMachine(db: Db, id: string, changes: Partial<MachineDetails>): Promise<Machine> {
    await db
        .updateTable('machines')
        .set(changes)
        .where('id', '=', id)
        .returning('id')
        .executeTakeFirstOrThrow(() => notFound('machine'));
    return findMachine(db, id);
}

export async function eraseMachine(db: Db, id: string): Promise<void> {
    await db
        .deleteFrom('machines')
        .where('id', '=', id)
        .returning('id')
        .executeTakeFirstOrThrow(() => notFound('machine'));
}
