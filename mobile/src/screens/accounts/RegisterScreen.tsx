import type { ReactElement } from 'react';

import { accountFields } from '../../components/accounts/fields';
import { SignInCard } from '../../components/accounts/SignInCard';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { FormField } from '../../components/TextField';
import { useRegisterForm } from '../../hooks/useSignInFlow';
import { accounts } from '../../i18n/accounts';

export function RegisterScreen(): ReactElement {
    const { control, submit, isSubmitting, failure } = useRegisterForm();
    return (
        <SignInCard title={accounts.register} lead={accounts.registerLead}>
            <FormField control={control} name="displayName" {...accountFields.name} />
            <FormField control={control} name="companyName" {...accountFields.company} />
            <FormField control={control} name="phone" {...accountFields.phone} />
            <FormField control={control} name="email" {...accountFields.email} />
            <FormField
                control={control}
                name="password"
                {...accountFields.newPassword}
                enterKeyHint="go"
                onSubmitEditing={submit}
            />
            <Callout message={failure} />
            <Button title={accounts.register} busy={isSubmitting} onPress={submit} />
        </SignInCard>
    );
}
