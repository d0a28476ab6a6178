import { accounts } from '../../i18n/accounts';
import type { TextFieldProps } from '../TextField';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

/** Each account field's label and keyboard, the same on every form. */
export const accountFields = {
    email: { ...verbatim, label: accounts.email, inputMode: 'email', autoComplete: 'email' },
    password: { ...verbatim, label: accounts.password, secureTextEntry: true, autoComplete: 'current-password' },
    newPassword: {
        ...verbatim,
        label: accounts.password,
        hint: accounts.passwordHint,
        secureTextEntry: true,
        autoComplete: 'new-password'
    },
    code: {
        label: accounts.resetCode,
        autoCapitalize: 'characters',
        autoCorrect: false,
        autoComplete: 'one-time-code'
    },
    name: { label: accounts.name, autoCapitalize: 'words', autoComplete: 'name' },
    company: { label: accounts.company, autoCapitalize: 'words', autoComplete: 'organization' },
    phone: { label: accounts.phone, inputMode: 'tel', autoComplete: 'tel' }
} satisfies Record<string, TextFieldProps>;
