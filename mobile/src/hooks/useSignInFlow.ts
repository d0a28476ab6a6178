import {
    type Credentials,
    login,
    type PasswordReset,
    register,
    type Registration,
    resetPassword
} from '@contract/accounts.contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { signIn, signInWithResetCode, signUp } from '../services/account.service';
import { useSessionStore } from '../stores/session.store';
import { type ContractForm, useContractForm } from './useContractForm';

const SIGN_IN_SCREENS = ['SignIn', 'Register', 'ResetPassword'];

/** Closes the sign-in screens, then carries on with what the guest was doing. */
function useCarryOn(): () => void {
    const navigation = useNavigation();
    return () => {
        const { afterSignIn } = useSessionStore.getState();
        const open = navigation.getState()?.routes.filter(({ name }) => SIGN_IN_SCREENS.includes(name));
        navigation.dispatch(StackActions.pop(open?.length));
        afterSignIn?.();
    };
}

export function useSignInForm(): ContractForm<Credentials, Credentials> & {
    hasExpired: boolean;
    forgotPassword(): void;
} {
    const navigation = useNavigation();
    const carryOn = useCarryOn();
    const hasExpired = useSessionStore((state) => state.hasExpired);
    // A guest who backs out has given up what they were doing.
    useEffect(
        () => () => useSessionStore.setState({ afterSignIn: undefined, typedEmail: undefined, hasExpired: false }),
        []
    );
    const form = useContractForm(login.body, { email: '', password: '' }, (values) => signIn(values).then(carryOn));
    function forgotPassword(): void {
        useSessionStore.setState({ typedEmail: form.form.getValues('email') });
        navigation.navigate('ResetPassword');
    }
    return { ...form, hasExpired, forgotPassword };
}

export function useRegisterForm(): ContractForm<Registration, Registration> {
    const carryOn = useCarryOn();
    const blank = { displayName: '', companyName: '', phone: '', email: '', password: '' };
    return useContractForm(register.body, blank, (values) => signUp(values).then(carryOn));
}

export function useResetPasswordForm(): ContractForm<PasswordReset, PasswordReset> {
    const carryOn = useCarryOn();
    const blank: PasswordReset = { email: useSessionStore.getState().typedEmail ?? '', code: '', password: '' };
    return useContractForm(resetPassword.body, blank, (values) => signInWithResetCode(values).then(carryOn));
}

export function useSignInWhenExpired(): void {
    const navigation = useNavigation();
    const hasExpired = useSessionStore((state) => state.hasExpired);
    useEffect(() => {
        if (hasExpired) navigation.navigate('SignIn');
    }, [hasExpired, navigation]);
}
