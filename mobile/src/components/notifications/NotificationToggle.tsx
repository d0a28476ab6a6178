import type { ReactElement } from 'react';

import { useNotificationSetting } from '../../hooks/useNotificationSetting';
import { askForPush, usePushPermission } from '../../hooks/usePushPermission';
import { notifications } from '../../i18n/notifications';
import { Card } from '../Card';
import { ListRow, SwitchRow } from '../ListRow';
import { NotificationHint } from './NotificationHint';

/** The account's switch, which holds for all its devices, and what this device still needs. */
export function NotificationToggle(): ReactElement {
    const { isOn, isSaving, change } = useNotificationSetting();
    const permission = usePushPermission();
    return (
        <>
            <Card flush>
                <SwitchRow
                    icon="notifications-outline"
                    title={notifications.toggle}
                    detail={notifications.toggleHint}
                    value={isOn}
                    disabled={isSaving}
                    onChange={change}
                />
                {isOn && permission === 'undecided' && (
                    <ListRow
                        icon="phone-portrait-outline"
                        title={notifications.allow}
                        onPress={() => void askForPush()}
                    />
                )}
            </Card>
            <NotificationHint />
        </>
    );
}
