import { type ReactElement, useState } from 'react';

import { PasswordSheet } from '../../components/accounts/PasswordSheet';
import { ProfileSheet } from '../../components/accounts/ProfileSheet';
import { ResetCodeSheet } from '../../components/accounts/ResetCodeSheet';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { NotificationToggle } from '../../components/notifications/NotificationToggle';
import { Screen } from '../../components/Screen';
import { useFreshAccount, useLeaveAccount } from '../../hooks/useAccountActions';
import { useUser } from '../../hooks/useUser';
import { accounts } from '../../i18n/accounts';
import type { ScreenProps } from '../../navigation/params';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement | null {
    const user = useUser();
    useFreshAccount();
    const { isDeleting, confirmSignOut, confirmDeletion } = useLeaveAccount();
    const [sheet, setSheet] = useState<'profile' | 'password' | 'reset code'>();
    const closeSheet = (): void => setSheet(undefined);
    if (!user) return null;

    const details = [user.companyName, user.phone, user.contactEmail].filter(Boolean).join('\n');
    return (
        <Screen title={accounts.account} subtitle={user.email} scroll>
            <Card flush>
                <ListRow
                    icon="person-outline"
                    title={user.displayName}
                    detail={details}
                    onPress={() => setSheet('profile')}
                />
            </Card>
            <NotificationToggle />
            <Card flush>
                <ListRow
                    icon="folder-open-outline"
                    title={accounts.storage}
                    onPress={() => navigation.navigate('Storage')}
                />
                <ListRow icon="key-outline" title={accounts.changePassword} onPress={() => setSheet('password')} />
                {user.role === 'agent' && (
                    <ListRow
                        icon="lock-open-outline"
                        title={accounts.issueCode}
                        detail={accounts.issueCodeHint}
                        onPress={() => setSheet('reset code')}
                    />
                )}
            </Card>
            <Button
                title={accounts.signOut}
                icon="log-out-outline"
                disabled={isDeleting}
                look="secondary"
                onPress={() => void confirmSignOut()}
            />
            {user.role === 'customer' && (
                <Button
                    title={isDeleting ? accounts.deleting : accounts.deleteAccount}
                    busy={isDeleting}
                    look="plain"
                    onPress={() => void confirmDeletion()}
                />
            )}
            {sheet === 'profile' && <ProfileSheet onClose={closeSheet} />}
            {sheet === 'password' && <PasswordSheet onClose={closeSheet} />}
            {sheet === 'reset code' && <ResetCodeSheet onClose={closeSheet} />}
        </Screen>
    );
}
