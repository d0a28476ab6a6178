import type { ReactElement } from 'react';

import { ReadView } from '../../components/ReadView';
import { RequestContents } from '../../components/requests/RequestContents';
import { RequestHeading } from '../../components/requests/RequestHeading';
import { TeamAnswer } from '../../components/requests/TeamAnswer';
import { Screen } from '../../components/Screen';
import { useRequest } from '../../hooks/requests/useRequest';
import { requests } from '../../i18n/requests';
import type { ScreenProps } from '../../navigation/params';

export function RequestScreen({ route }: ScreenProps<'Request'>): ReactElement {
    const read = useRequest(route.params.id);
    return (
        <Screen title={requests.request} read={read} scroll>
            <ReadView read={read}>
                {(request) => (
                    <>
                        <RequestHeading request={request} hint={requests.statusHints[request.status]} />
                        <TeamAnswer request={request} />
                        <RequestContents request={request} />
                    </>
                )}
            </ReadView>
        </Screen>
    );
}
