import { z } from 'zod';

import { collectionOf, recordId, text, timestamp } from './common.contract';
import { defineEndpoint } from './endpoint';

export const ROLES = ['customer', 'agent'] as const;
export type Role = (typeof ROLES)[number];

export const userSchema = z
    .object({
        id: recordId,
        role: z.enum(ROLES),
        email: z.string(),
        companyName: z.string(),
        displayName: z.string(),
        phone: z.string().nullable(),
        contactEmail: z.string(),
        pushEnabled: z.boolean(),
        createdAt: timestamp
    })
    .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const emailField = text(254).toLowerCase().pipe(z.email('Enter an e-mail address, such as name@company.co.uk'));

// bcrypt reads no further, so a longer password would be cut short unseen.
const MAX_PASSWORD_BYTES = 72;

export const newPasswordField = z
    .string()
    .min(8, 'Use at least 8 characters')
    .refine((value) => new TextEncoder().encode(value).length <= MAX_PASSWORD_BYTES, 'Use a shorter password');
export const passwordField = z.string().min(1, 'Enter your password').max(200, 'That is too long for a password');
export const displayNameField = text(80).min(1, 'Enter your name');
export const COMPANY_NEEDED = 'Enter your company name';
const optionalCompanyField = text(120);
export const companyNameField = optionalCompanyField.min(1, COMPANY_NEEDED);

/** What may follow a phone number, such as "ext. 204" or "x204". Its group is the digits. */
export const PHONE_EXTENSION = /[ ,;]*\(?(?:extension|extn?|x|#|,)[.:]? *(\d{1,6})\)?$/i;

/** May be empty. */
export const phoneField = text(40).refine(
    (phone) => phone === '' || /^\+?([ ().-]*\d){6,15}$/.test(phone.replace(PHONE_EXTENSION, '')),
    'Enter a phone number, such as 020 7946 0018'
);

const deviceKey = z
    .string()
    .min(20)
    .max(100)
    .optional()
    .describe("A random secret that a device keeps. Once it has signed in, others' wrong guesses cannot lock it out");

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const register = defineEndpoint({
    method: 'post',
    path: '/auth/register',
    summary: 'Make a customer account and sign in',
    access: 'public',
    body: z.object({
        email: emailField,
        password: newPasswordField,
        displayName: displayNameField,
        companyName: companyNameField,
        phone: phoneField.nullish(),
        deviceKey
    }),
    response: sessionSchema,
    status: 201
});
export type Registration = z.infer<typeof register.body>;

export const login = defineEndpoint({
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    body: z.object({ email: emailField, password: passwordField, deviceKey }),
    response: sessionSchema
});
export type Credentials = z.infer<typeof login.body>;

export const logout = defineEndpoint({
    method: 'post',
    path: '/auth/logout',
    summary: 'Revoke the token that made this call',
    access: 'account'
});

export const getAccount = defineEndpoint({
    method: 'get',
    path: '/account',
    summary: 'The signed-in user',
    access: 'account',
    response: userSchema
});

export const profileSchema = z.object({
    displayName: displayNameField,
    companyName: companyNameField,
    phone: phoneField.nullable(),
    contactEmail: emailField
});
export type Profile = z.infer<typeof profileSchema>;

/** An agent works for the supplier, and need name no company. */
export const agentProfileSchema = profileSchema.extend({ companyName: optionalCompanyField });

export const updateAccount = defineEndpoint({
    method: 'patch',
    path: '/account',
    summary: 'Change contact details or the notification setting',
    access: 'account',
    body: agentProfileSchema.extend({ pushEnabled: z.boolean() }).partial(),
    response: userSchema
});
export type AccountChanges = z.infer<typeof updateAccount.body>;

export const deleteAccount = defineEndpoint({
    method: 'delete',
    path: '/account',
    summary: "Erase a customer's account and all that they wrote or sent, and close their open requests",
    access: 'account'
});

export const changePassword = defineEndpoint({
    method: 'post',
    path: '/account/password',
    summary: 'Change the password, and sign out every other device',
    access: 'account',
    body: z.object({ currentPassword: passwordField, password: newPasswordField })
});
export type PasswordChange = z.infer<typeof changePassword.body>;

export const resetPassword = defineEndpoint({
    method: 'post',
    path: '/auth/reset-password',
    summary: 'Set a new password with a code from the supplier, sign out every device, and sign in',
    access: 'public',
    body: z.object({
        email: emailField,
        code: text(40).min(1, 'Enter the code'),
        password: newPasswordField,
        deviceKey
    }),
    response: sessionSchema
});
export type PasswordReset = z.infer<typeof resetPassword.body>;

export const issueCustomerResetCode = defineEndpoint({
    method: 'post',
    path: '/reset-codes',
    summary: "Issue a password reset code for a customer, and record who did. An agent's account is refused",
    access: 'agent',
    body: z.object({ email: emailField }),
    response: z.object({
        code: z.string(),
        validMinutes: z.int(),
        customer: userSchema.pick({ id: true, displayName: true, companyName: true, phone: true })
    }),
    status: 201
});
export type IssuedResetCode = z.infer<typeof issueCustomerResetCode.response>;

const resetCodeRecordSchema = z.object({
    id: z.string(),
    customerEmail: z.string().nullable().describe('Null once the account is deleted'),
    agentName: z.string().nullable(),
    createdAt: timestamp
});
export type ResetCodeRecord = z.infer<typeof resetCodeRecordSchema>;

export const listResetCodeRecords = defineEndpoint({
    method: 'get',
    path: '/reset-codes',
    summary: 'Which agent issued a reset code for whom, newest first. The codes themselves are not kept',
    access: 'agent',
    query: z.object({
        page: z
            .string()
            .regex(/^\d{1,18}$/, 'Give a nextPage value')
            .optional()
    }),
    response: collectionOf(resetCodeRecordSchema)
});

export const MAX_ACCOUNTS_CHECKED = 1000;

export const findDeletedAccounts = defineEndpoint({
    method: 'post',
    path: '/deleted-accounts',
    summary: 'Which of these account ids no longer exist, so that a device can erase what it holds of them',
    // A deleted account has no token left. An id is random, and the answer says nothing else of it.
    access: 'public',
    body: z.object({ ids: z.array(recordId).max(MAX_ACCOUNTS_CHECKED) }),
    response: z.object({ ids: z.array(recordId) })
});
