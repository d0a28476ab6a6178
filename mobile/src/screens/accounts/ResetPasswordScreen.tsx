import type { ReactElement } from 'react';

import { accountFields } from '../../components/accounts/fields';
import { SignInCard } from '../../components/accounts/SignInCard';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { SupplierContacts } from '../../components/supplier/SupplierContacts';
import { FormField } from '../../components/TextField';
import { useResetPasswordForm } from '../../hooks/useSignInFlow';
import { accounts } from '../../i18n/accounts';

export function ResetPasswordScreen(): ReactElement {
    const { control, submit, isSubmitting, failure } = useResetPasswordForm();
    return (
        <SignInCard title={accounts.forgotPassword} lead={accounts.resetLead}>
            <SupplierContacts otherwise={<Callout tone="info" icon="call-outline" message={accounts.noContacts} />} />
            <FormField control={control} name="email" {...accountFields.email} />
            <FormField control={control} name="code" {...accountFields.code} />
            <FormField
                control={control}
                name="password"
                {...accountFields.newPassword}
                label={accounts.newPassword}
                enterKeyHint="go"
                onSubmitEditing={submit}
            />
            <Callout message={failure} />
            <Button title={accounts.setPassword} busy={isSubmitting} onPress={submit} />
        </SignInCard>
    );
}
