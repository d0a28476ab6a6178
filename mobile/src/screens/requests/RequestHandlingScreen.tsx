import type { ReactElement } from 'react';

import { ReadView } from '../../components/ReadView';
import { CustomerContact } from '../../components/requests/CustomerContact';
import { HandlingForm } from '../../components/requests/HandlingForm';
import { RequestContents } from '../../components/requests/RequestContents';
import { RequestHeading } from '../../components/requests/RequestHeading';
import { Screen } from '../../components/Screen';
import { useRequest } from '../../hooks/requests/useRequest';
import { queue } from '../../i18n/requests';
import type { ScreenProps } from '../../navigation/params';

export function RequestHandlingScreen({ route }: ScreenProps<'RequestHandling'>): ReactElement {
    const read = useRequest(route.params.id);
    return (
        <Screen title={queue.handling} read={read} scroll>
            <ReadView read={read}>
                {(request) =>
                    request.customer ? (
                        <>
                            <RequestHeading request={request} />
                            <RequestContents request={request} />
                            <CustomerContact request={request} />
                            <HandlingForm key={request.id} request={request} />
                        </>
                    ) : (
                        <RequestHeading request={request} hint={queue.deletedHint} />
                    )
                }
            </ReadView>
        </Screen>
    );
}
