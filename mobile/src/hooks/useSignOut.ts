import { useNavigation } from '@react-navigation/native';

import { signOut } from '../services/account.service';
import { currentSession } from '../stores/session.store';

export function useSignOut(): () => Promise<void> {
    const navigation = useNavigation();
    return async () => {
        const session = currentSession();
        navigation.goBack();
        if (session) await signOut(session);
    };
}
