import { type ReactElement, useState } from 'react';

import { PasswordSheet } from '../../components/accounts/PasswordSheet';
import { ProfileSheet } from '../../components/accounts/ProfileSheet';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { NotificationToggle } from '../../components/notifications/NotificationToggle';
import { Screen } from '../../components/Screen';
import { useLeaveAccount } from '../../hooks/useAccountActions';
import { useUser } from '../../hooks/useUser';
import { accounts } from '../../i18n/accounts';
import type { ScreenProps } from '../../navigation/params';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement | null {
    const user = useUser();
    const { confirmSignOut, confirmDeletion } = useLeaveAccount();
    const [sheet, setSheet] = useState<'profile' | 'password'>();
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
            </Card>
            <Button
                title={accounts.signOut}
                icon="log-out-outline"
                look="secondary"
                onPress={() => void confirmSignOut()}
            />
            {user.role === 'customer' && (
                <Button title={accounts.deleteAccount} look="plain" onPress={() => void confirmDeletion()} />
            )}
            {sheet === 'profile' && <ProfileSheet onClose={closeSheet} />}
            {sheet === 'password' && <PasswordSheet onClose={closeSheet} />}
        </Screen>
    );
}
