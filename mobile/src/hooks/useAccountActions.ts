import { changePassword, type PasswordChange, type Profile, profileSchema } from '@contract/accounts.contract';
import { useNavigation } from '@react-navigation/native';
import noop from 'lodash/noop';
import { useEffect } from 'react';

import { accounts } from '../i18n/accounts';
import { changeAccount, eraseAccount, refreshAccount, signOut } from '../services/account.service';
import { callApi } from '../services/api.service';
import { watchHistoryOwner } from '../services/privacy/leaving.service';
import { revokeWaitingTokens } from '../services/revocation.service';
import { askToConfirm, showToast } from '../stores/overlays.store';
import { currentSession } from '../stores/session.store';
import { type ContractForm, useContractForm } from './useContractForm';
import { useIsOnline } from './useIsOnline';
import { useUser } from './useUser';
import { useUnsentWriteCount } from './useWrites';

export function useProfileForm(onSaved: () => void): ContractForm<Profile, Profile> {
    const user = useUser();
    const { displayName, companyName, contactEmail } = user ?? {};
    return useContractForm(
        profileSchema,
        { displayName, companyName, contactEmail, phone: user?.phone ?? '' },
        async (profile) => {
            await changeAccount(profile);
            showToast({ message: accounts.detailsSaved });
            onSaved();
        }
    );
}

export function usePasswordForm(onSaved: () => void): ContractForm<PasswordChange, PasswordChange> {
    return useContractForm(changePassword.body, { currentPassword: '', password: '' }, async (body) => {
        await callApi(changePassword, { body });
        showToast({ message: accounts.passwordChanged });
        onSaved();
    });
}

export function useLeaveAccount(): Record<'confirmSignOut' | 'confirmDeletion', () => Promise<void>> {
    const navigation = useNavigation();
    const unsentCount = useUnsentWriteCount();
    const goHome = (): void => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    return {
        async confirmSignOut() {
            const session = currentSession();
            const warning = { ...accounts.signOutWarning(unsentCount), destructive: true };
            if (!session || (unsentCount > 0 && !(await askToConfirm(warning)))) return;
            goHome();
            await signOut(session);
        },
        async confirmDeletion() {
            const session = currentSession();
            if (!session || !(await askToConfirm({ ...accounts.deletionWarning, destructive: true }))) return;
            await eraseAccount(session).then(
                () => {
                    goHome();
                    showToast({ message: accounts.deleted });
                },
                ({ message }: Error) => showToast({ message, tone: 'danger' })
            );
        }
    };
}

/** Whenever there is signal, settles what the device and the server each know of the account. */
export function useAccountSync(): void {
    const isOnline = useIsOnline();
    useEffect(() => watchHistoryOwner(), []);
    useEffect(() => {
        if (isOnline) Promise.all([revokeWaitingTokens(), refreshAccount()]).catch(noop);
    }, [isOnline]);
}
