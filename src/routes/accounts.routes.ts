import get from 'lodash/get';

import {
    changePassword,
    deleteAccount,
    findDeletedAccounts,
    getAccount,
    issueCustomerResetCode,
    listResetCodeRecords,
    login,
    logout,
    register,
    resetPassword,
    updateAccount
} from '../../contract/accounts.contract';
import { addressOf, type RateRule } from '../middleware/rateLimit.middleware';
import { deleteCustomer, findUser, registerCustomer, signIn, updateUser } from '../services/accounts/accounts.service';
import { missingAccounts } from '../services/accounts/deletedAccounts.service';
import { changeOwnPassword, redeemResetCode } from '../services/accounts/passwords.service';
import { issueCodeForCustomer, pageOfResetCodeRecords } from '../services/accounts/resetCodes.service';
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
    route(getAccount, ({ db, caller }) => findUser(db, caller.id)),
    route(updateAccount, ({ db, caller, body }) => updateUser(db, caller.id, body), {
        replay: ({ db, caller }) => findUser(db, caller.id)
    }),
    route(deleteAccount, ({ context, caller }) => deleteCustomer(context.database.system, caller), {
        ownTransactions: true
    }),
    route(changePassword, ({ context, caller, body }) => changeOwnPassword(context.database.system, caller, body), {
        ownTransactions: true,
        rateRules: [{ ...failedAttempts, name: 'change-password', limit: 10 }]
    }),
    route(
        issueCustomerResetCode,
        ({ context, caller, body }) => issueCodeForCustomer(context.database.system, caller.id, body.email),
        { ownTransactions: true, rateRules: [{ name: 'issue-reset-code', limit: 30, windowMinutes: 60 }] }
    ),
    route(listResetCodeRecords, ({ db, query }) => pageOfResetCodeRecords(db, query.page)),
    route(findDeletedAccounts, ({ context, body }) => missingAccounts(context.database.system, body.ids)),
    route(resetPassword, ({ context, body }) => redeemResetCode(context.database.system, body), {
        rateRules: [{ ...failedAttempts, name: 'reset-password', limit: 10 }]
    })
];
