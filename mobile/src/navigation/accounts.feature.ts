import { useAccountSync } from '../hooks/useAccountActions';
import { useSignInWhenExpired } from '../hooks/useSignInFlow';
import { accounts } from '../i18n/accounts';
import { AccountScreen } from '../screens/accounts/AccountScreen';
import { RegisterScreen } from '../screens/accounts/RegisterScreen';
import { ResetPasswordScreen } from '../screens/accounts/ResetPasswordScreen';
import { SignInScreen } from '../screens/accounts/SignInScreen';
import type { Feature } from './feature';

export const accountsFeature: Feature = {
    screens: {
        SignIn: { component: SignInScreen, path: 'sign-in', title: accounts.signIn },
        Register: { component: RegisterScreen, path: 'register', title: accounts.register },
        ResetPassword: { component: ResetPasswordScreen, path: 'reset-password', title: accounts.forgotPassword },
        Account: { component: AccountScreen, path: 'account', title: accounts.account, access: 'account' }
    },
    useBackgroundWork() {
        useSignInWhenExpired();
        useAccountSync();
    }
};
