import { countOf } from './common';

export const accounts = {
    account: 'Account',
    signIn: 'Sign in',
    signInLead: 'Save lists, download manuals and chat with our team.',
    signInNeeded: 'Sign in to carry on',
    expired: 'You have been signed out. Sign in to carry on.',
    agentsOnly: "This screen is for the supplier's team",
    register: 'Create an account',
    registerLead: 'It is free, and takes a minute.',
    email: 'E-mail',
    password: 'Password',
    passwordHint: 'At least 8 characters.',
    name: 'Your name',
    company: 'Company',
    phone: 'Phone (optional)',
    contactEmail: 'Contact e-mail',
    details: 'Your details',
    detailsSaved: 'Details saved',
    storage: 'Downloads and storage',
    changePassword: 'Change password',
    currentPassword: 'Current password',
    newPassword: 'New password',
    passwordChanged: 'Password changed. Your other devices are signed out.',
    forgotPassword: 'Forgot password',
    resetLead: 'Ring or e-mail our parts team for a reset code, then enter it here.',
    noContacts:
        'Use the phone number or e-mail address that you order parts with, and give us the address you sign in with.',
    resetCode: 'Reset code',
    setPassword: 'Set password and sign in',
    signOut: 'Sign out',
    signOutWarning: (unsent: number): Record<'title' | 'message' | 'confirmLabel', string> => ({
        title: `${countOf(unsent, 'change')} not sent yet`,
        message: 'Signing out now discards the messages, list edits and requests that are still waiting.',
        confirmLabel: 'Discard and sign out'
    }),
    deleteAccount: 'Delete account',
    deletionWarning: {
        title: 'Delete your account?',
        message:
            'Your lists, messages, photos and details are erased, and open requests are closed. This cannot be undone.',
        confirmLabel: 'Delete my account'
    },
    deleting: 'Deleting your account',
    deleted: 'Your account has been deleted.',
    erasedHere: 'Your account has been deleted, so its lists, messages and drafts were erased from this device.',
    customerErased:
        'A customer deleted their account, so their conversation and your drafts to them were erased from this device.',
    issueCode: 'Issue a reset code',
    issueCodeHint: 'For a customer who cannot sign in',
    customerEmail: 'The e-mail address they sign in with',
    checkIdentity: 'A code opens the account. Make sure who is asking, such as by ringing the number that we hold.',
    issue: 'Issue code',
    codeAdvice: (minutes: number): string =>
        `They enter it under Forgot password. It works once, for ${minutes} minutes, and will not be shown again.`,
    codesIssued: 'Codes issued',
    noCodesIssued: 'No agent has issued one yet.',
    issuedBy: (agent: string | null, when: string): string => `By ${agent ?? 'a former agent'}, ${when}`
};
