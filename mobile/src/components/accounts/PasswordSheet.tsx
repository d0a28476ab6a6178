import type { ReactElement } from 'react';

import { usePasswordForm } from '../../hooks/useAccountActions';
import { accounts } from '../../i18n/accounts';
import { FormField } from '../TextField';
import { accountFields } from './fields';
import { FormSheet } from './FormSheet';

export function PasswordSheet({ onClose }: { onClose(): void }): ReactElement {
    const form = usePasswordForm(onClose);
    const { control } = form;
    return (
        <FormSheet title={accounts.changePassword} form={form} onClose={onClose}>
            <FormField
                control={control}
                name="currentPassword"
                {...accountFields.password}
                label={accounts.currentPassword}
            />
            <FormField control={control} name="password" {...accountFields.newPassword} label={accounts.newPassword} />
        </FormSheet>
    );
}
