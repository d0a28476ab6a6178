import get from 'lodash/get';

import { getAccount, login, logout, register } from '../../contract/accounts.contract';
import { addressOf, type RateRule } from '../middleware/rateLimit.middleware';
import { findUser, registerCustomer, signIn } from '../services/accounts/accounts.service';
import { endSession } from '../services/accounts/sessions.service';
import { route, type Route } from './route';

function emailIn(body: unknown): string {
    const email: unknown = get(body, 'email');
    return typeof email === 'string' ? email.trim().toLowerCase().slice(0, 254) : '';
}

const failedAttempts = { windowMinutes: 15, failuresOnly: true };

// The tight limit is per address and account, so that a stranger cannot lock an engineer out from one machine.
const signInRules: RateRule[] = [
    {
        ...failedAttempts,
        name: 'sign-in',
        limit: 10,
        keyOf: (request) => `${addressOf(request)} ${emailIn(request.body)}`
    },
    { ...failedAttempts, name: 'sign-in-address', limit: 100 },
    { ...failedAttempts, name: 'sign-in-account', limit: 100, keyOf: (request) => emailIn(request.body) }
];

export const accountsRoutes: Route[] = [
    route(register, ({ context, body }) => registerCustomer(context.database.system, body), {
        rateRules: [{ name: 'register', limit: 30, windowMinutes: 60 }]
    }),
    route(login, ({ context, body }) => signIn(context.database.system, body), { rateRules: signInRules }),
    route(logout, ({ db, caller }) => endSession(db, caller.sessionId)),
    route(getAccount, ({ db, caller }) => findUser(db, caller.id))
];
