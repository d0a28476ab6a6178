import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { push } from '../platform/push';
import { markOnScreen } from '../services/notifications.service';

/** While this screen is in front, news of `link` shows no banner, and what the tray holds of it is cleared. */
export function useQuietNotifications(link: string): void {
    useFocusEffect(
        useCallback(() => {
            const unmark = markOnScreen(link);
            const returning = AppState.addEventListener('change', (state) => state === 'active' && push.dismiss(link));
            return () => {
                unmark();
                returning.remove();
            };
        }, [link])
    );
}
