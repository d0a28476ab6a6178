import { changeMachine, createMachine, deleteMachine, listMachines } from '../../contract/machines.contract';
import {
    eraseMachine,
    findMachine,
    findMachines,
    insertMachine,
    updateMachine
} from '../services/machines/machines.service';
import { route, type Route } from './route';

export const machinesRoutes: Route[] = [
    route(listMachines, ({ db, caller, query }) => findMachines(db, caller, query)),
    route(createMachine, ({ db, caller, body }) => insertMachine(db, caller.id, body), {
        replay: ({ db }, id) => findMachine(db, id)
    }),
    route(changeMachine, ({ db, params, body }) => updateMachine(db, params.id, body), {
        replay: ({ db }, id) => findMachine(db, id)
    }),
    route(deleteMachine, ({ db, params }) => eraseMachine(db, params.id))
];
