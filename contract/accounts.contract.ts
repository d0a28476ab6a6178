import { z } from 'zod';

import { recordId, text, timestamp } from './common.contract';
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
export const companyNameField = text(120).min(1, 'Enter your company name');

/** May be empty. */
export const phoneField = text(30).regex(/^$|^\+?([ ().-]*\d){6,15}$/, 'Enter a phone number, such as 020 7946 0018');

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
        phone: phoneField.nullish()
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
    body: z.object({ email: emailField, password: passwordField }),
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

export const updateAccount = defineEndpoint({
    method: 'patch',
    path: '/account',
    summary: 'Change contact details or the notification setting',
    access: 'account',
    body: profileSchema.extend({ pushEnabled: z.boolean() }).partial(),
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
    body: z.object({ email: emailField, code: text(40).min(1, 'Enter the code'), password: newPasswordField }),
    response: sessionSchema
});
export type PasswordReset = z.infer<typeof resetPassword.body>;
