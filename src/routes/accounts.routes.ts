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
import { addressOf } from '../middleware/asker';
import { deleteCustomer, findUser, updateUser } from '../services/accounts/accounts.service';
import { missingAccounts } from '../services/accounts/deletedAccounts.service';
import type { Visitor } from '../services/accounts/guesses.service';
import { changeOwnPassword, redeemResetCode } from '../services/accounts/passwords.service';
import { issueCodeForCustomer, pageOfResetCodeRecords } from '../services/accounts/resetCodes.service';
import { endSession } from '../services/accounts/sessions.service';
import { registerCustomer, signIn } from '../services/accounts/signIn.service';
import { type Call, route, type Route } from './route';

function visitorOf({ asker, request, body }: Call<typeof login | typeof register | typeof resetPassword>): Visitor {
    return { ...asker, address: addressOf(request), deviceKey: body.deviceKey };
}

export const accountsRoutes: Route[] = [
    route(register, (call) => registerCustomer(call.context, visitorOf(call), call.body), { skipsQueue: true }),
    route(login, (call) => signIn(call.context, visitorOf(call), call.body), { skipsQueue: true }),
    route(logout, ({ db, caller }) => endSession(db, caller.sessionId)),
    route(getAccount, ({ db, caller }) => findUser(db, caller.id)),
    route(updateAccount, ({ db, caller, body }) => updateUser(db, caller.id, body), {
        replay: ({ db, caller }) => findUser(db, caller.id)
    }),
    route(deleteAccount, ({ context, caller }) => deleteCustomer(context.database.system, caller), {
        ownTransactions: true
    }),
    route(changePassword, ({ context, asker, caller, body }) => changeOwnPassword(context, asker, caller, body), {
        ownTransactions: true,
        skipsQueue: true
    }),
    route(
        issueCustomerResetCode,
        ({ context, caller, body }) => issueCodeForCustomer(context.database.system, caller.id, body.email),
        { ownTransactions: true, rateRules: [{ name: 'issue-reset-code', limit: 30, windowMinutes: 60 }] }
    ),
    route(listResetCodeRecords, ({ db, query }) => pageOfResetCodeRecords(db, query.page)),
    route(findDeletedAccounts, ({ context, body }) => missingAccounts(context.database.system, body.ids)),
    route(resetPassword, (call) => redeemResetCode(call.context, visitorOf(call), call.body), { skipsQueue: true })
];
