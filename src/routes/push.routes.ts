import { registerDevice } from '../../contract/push.contract';
import { saveDevice } from '../services/push/push.service';
import { route, type Route } from './route';

export const pushRoutes: Route[] = [
    route(registerDevice, ({ db, caller, body }) => saveDevice(db, caller.sessionId, body), {
        rateRules: [{ name: 'devices', limit: 60, windowMinutes: 15 }]
    })
];
