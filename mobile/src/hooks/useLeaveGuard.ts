import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { askToConfirm, type Question } from '../stores/overlays.store';

/** Asks before unsaved work is left behind. A screen that replaces itself is done, and is let through. */
export function useLeaveGuard(hasUnsavedWork: boolean, question: Question): void {
    const navigation = useNavigation();
    usePreventRemove(hasUnsavedWork, async ({ data: { action } }) => {
        if (action.type === 'REPLACE' || (await askToConfirm({ ...question, destructive: true }))) {
            navigation.dispatch(action);
        }
    });
}
