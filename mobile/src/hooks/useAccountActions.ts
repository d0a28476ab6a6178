import {
    agentProfileSchema,
    changePassword,
    issueCustomerResetCode,
    type IssuedResetCode,
    listResetCodeRecords,
    type PasswordChange,
    type Profile,
    profileSchema
} from '@contract/accounts.contract';
import { useNavigation } from '@react-navigation/native';
import noop from 'lodash/noop';
import { useEffect, useState } from 'react';

import { accounts } from '../i18n/accounts';
import { changeAccount, eraseAccount, refreshAccount, signOut } from '../services/account.service';
import { callApi } from '../services/api.service';
import { eraseDeletedAccounts } from '../services/privacy/deletedAccounts.service';
import { watchHistoryOwner } from '../services/privacy/leaving.service';
import { refreshReads } from '../services/reads.service';
import { revokeWaitingTokens } from '../services/revocation.service';
import { askToConfirm, showFailure, showToast } from '../stores/overlays.store';
import { currentSession, useSessionStore } from '../stores/session.store';
import { changedFields } from '../utils/changedFields';
import { type ContractForm, useContractForm } from './useContractForm';
import { useIsOnline } from './useIsOnline';
import { useUser } from './useUser';
import { useUnsentWriteCount } from './useWrites';

export function useProfileForm(onSaved: () => void): ContractForm<Profile, Profile> {
    const user = useUser();
    const { displayName, companyName, contactEmail } = user ?? {};
    const [opened] = useState({ displayName, companyName, contactEmail, phone: user?.phone ?? '' });
    return useContractForm(user?.role === 'agent' ? agentProfileSchema : profileSchema, opened, async (profile) => {
        await changeAccount(changedFields(profile, opened));
        showToast({ message: accounts.detailsSaved });
        onSaved();
    });
}

export function usePasswordForm(onSaved: () => void): ContractForm<PasswordChange, PasswordChange> {
    return useContractForm(changePassword.body, { currentPassword: '', password: '' }, async (body) => {
        await callApi(changePassword, { body });
        showToast({ message: accounts.passwordChanged });
        onSaved();
    });
}

export interface LeavingAccount {
    isDeleting: boolean;
    confirmSignOut(): Promise<void>;
    confirmDeletion(): Promise<void>;
}

export function useLeaveAccount(): LeavingAccount {
    const [isDeleting, setIsDeleting] = useState(false);
    const navigation = useNavigation();
    const unsentCount = useUnsentWriteCount();
    const goHome = (): void => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    return {
        isDeleting,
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
            setIsDeleting(true);
            await eraseAccount(session).then(() => {
                goHome();
                showToast({ message: accounts.deleted });
            }, showFailure);
            setIsDeleting(false);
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

    const hasExpired = useSessionStore((state) => state.hasExpired);
    useEffect(() => void (isOnline && eraseDeletedAccounts()), [isOnline, hasExpired]);
}

/** Picks up what another device has changed, as the Account screen opens. */
export function useFreshAccount(): void {
    useEffect(() => void refreshAccount().catch(noop), []);
}

export function useResetCodeForm(
    email: string
): ContractForm<{ email: string }, { email: string }> & { issued?: IssuedResetCode } {
    const [issued, setIssued] = useState<IssuedResetCode>();
    const form = useContractForm(issueCustomerResetCode.body, { email }, async (body) => {
        setIssued(await callApi(issueCustomerResetCode, { body }));
        void refreshReads(listResetCodeRecords);
    });
    return { ...form, issued };
}
