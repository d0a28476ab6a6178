import type { ReactElement } from 'react';

import { accountFields } from '../../components/accounts/fields';
import { SignInCard } from '../../components/accounts/SignInCard';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { FormField } from '../../components/TextField';
import { useSignInForm } from '../../hooks/useSignInFlow';
import { accounts } from '../../i18n/accounts';
import type { ScreenProps } from '../../navigation/params';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
    const { control, form, submit, isSubmitting, failure, hasExpired, forgotPassword } = useSignInForm();
    return (
        <SignInCard title={accounts.signIn} lead={hasExpired ? accounts.expired : accounts.signInLead}>
            <FormField
                control={control}
                name="email"
                {...accountFields.email}
                enterKeyHint="next"
                onSubmitEditing={() => form.setFocus('password')}
            />
            <FormField
                control={control}
                name="password"
                {...accountFields.password}
                enterKeyHint="go"
                onSubmitEditing={submit}
            />
            <Callout message={failure} />
            <Button title={accounts.signIn} busy={isSubmitting} onPress={submit} />
            <Button title={accounts.register} look="secondary" onPress={() => navigation.navigate('Register')} />
            <Button title={accounts.forgotPassword} look="plain" onPress={forgotPassword} />
        </SignInCard>
    );
}
