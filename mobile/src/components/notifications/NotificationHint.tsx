import type { ReactElement } from 'react';

import { usePushPermission } from '../../hooks/usePushPermission';
import { useUser } from '../../hooks/useUser';
import { notifications } from '../../i18n/notifications';
import { Callout } from '../Callout';
import { OpenSettingsButton } from '../OpenSettingsButton';

/** Drawn only when the account wants notifications and the device forbids them. */
export function NotificationHint(): ReactElement | null {
    const isWanted = useUser()?.pushEnabled;
    if (usePushPermission() !== 'denied' || !isWanted) return null;
    return (
        <Callout tone="warning" icon="notifications-off-outline" message={notifications.denied}>
            <OpenSettingsButton />
        </Callout>
    );
}
