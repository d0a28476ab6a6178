import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { currentSession, useSessionStore } from '../stores/session.store';

/**
 * Runs an action now if signed in; otherwise after sign-in. The action is made while the user is still a guest, so it
 * must take the account from `currentSession()`, never from the render that made it.
 */
export function useSignInGate(): (action: () => void) => void {
    const navigation = useNavigation();
    return useCallback(
        (action) => {
            if (currentSession()) return action();
            useSessionStore.setState({ afterSignIn: action });
            navigation.navigate('SignIn');
        },
        [navigation]
    );
}
