import type { ReactElement } from 'react';

import { photos } from '../i18n/photos';
import { openAppSettings } from '../platform/appSettings';
import { Button } from './Button';

/** For a permission that was denied. A browser has no way to open its settings, so there nothing is drawn. */
export function OpenSettingsButton(): ReactElement | null {
    if (!openAppSettings) return null;
    return <Button title={photos.openSettings} look="plain" icon="settings-outline" onPress={openAppSettings} />;
}
