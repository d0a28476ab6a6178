import type { Access } from '@contract/endpoint';
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { useUser } from '../hooks/useUser';
import { accounts } from '../i18n/accounts';
import { common } from '../i18n/common';
import { reportCrash } from '../platform/crashReports';
import { Screen } from './Screen';
import { StateMessage } from './StateMessage';

export interface ScreenRules {
    title: string;
    access?: Access;
    /** Tells a guest what signing in gives them here. */
    signInHint?: string;
}

/** Around every screen: who may see it, and a boundary so that its crash takes no other screen with it. */
export function ScreenGuard({
    rules,
    tab,
    children
}: {
    rules: ScreenRules;
    tab?: boolean;
    children: ReactNode;
}): ReactElement {
    const { title, access = 'public', signInHint } = rules;
    const navigation = useNavigation();
    const user = useUser();
    const instead = (message: ReactElement): ReactElement => (
        <Screen title={title} tab={tab} scroll>
            {message}
        </Screen>
    );

    if (access !== 'public' && !user) {
        const action = { title: accounts.signIn, onPress: () => navigation.navigate('SignIn') };
        return instead(
            <StateMessage
                icon="person-circle-outline"
                title={accounts.signInNeeded}
                hint={signInHint}
                action={action}
            />
        );
    }
    if (access === 'agent' && user?.role !== 'agent') {
        return instead(<StateMessage icon="lock-closed-outline" title={accounts.agentsOnly} />);
    }

    const crashed = ({ resetErrorBoundary }: FallbackProps): ReactElement =>
        instead(
            <StateMessage
                icon="construct-outline"
                tone="danger"
                title={common.crashed}
                hint={common.crashedHint}
                action={{ title: common.retry, onPress: () => resetErrorBoundary() }}
            />
        );
    return (
        <ErrorBoundary fallbackRender={crashed} onError={reportCrash}>
            {/* A private screen starts afresh for each account. */}
            <Fragment key={access === 'public' ? undefined : user?.id}>{children}</Fragment>
        </ErrorBoundary>
    );
}
