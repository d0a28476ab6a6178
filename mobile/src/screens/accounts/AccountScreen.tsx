import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useSignOut } from '../../hooks/useSignOut';
import { useUser } from '../../hooks/useUser';
import { accounts } from '../../i18n/accounts';

export function AccountScreen(): ReactElement {
    const user = useUser();
    const signOut = useSignOut();
    return (
        <Screen title={accounts.account} scroll>
            <Card flush>
                <ListRow icon="person-outline" title={user?.displayName ?? ''} detail={user?.email} />
            </Card>
            <Button title={accounts.signOut} look="secondary" onPress={() => void signOut()} />
        </Screen>
    );
}
