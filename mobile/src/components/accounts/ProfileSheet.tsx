import type { ReactElement } from 'react';

import { useProfileForm } from '../../hooks/useAccountActions';
import { accounts } from '../../i18n/accounts';
import { FormField } from '../TextField';
import { accountFields } from './fields';
import { FormSheet } from './FormSheet';

export function ProfileSheet({ onClose }: { onClose(): void }): ReactElement {
    const form = useProfileForm(onClose);
    const { control } = form;
    return (
        <FormSheet title={accounts.details} form={form} onClose={onClose}>
            <FormField control={control} name="displayName" {...accountFields.name} />
            <FormField control={control} name="companyName" {...accountFields.company} />
            <FormField control={control} name="phone" {...accountFields.phone} />
            <FormField control={control} name="contactEmail" {...accountFields.email} label={accounts.contactEmail} />
        </FormSheet>
    );
}
