import type { SupplierRequest } from '@contract/requests.contract';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { ReadView } from '../../components/ReadView';
import { RequestContents } from '../../components/requests/RequestContents';
import { RequestHeading } from '../../components/requests/RequestHeading';
import { TeamAnswer } from '../../components/requests/TeamAnswer';
import { Screen } from '../../components/Screen';
import { shareQuote } from '../../hooks/lists/shareParts';
import { useRequest } from '../../hooks/requests/useRequest';
import { quotes, requests } from '../../i18n/requests';
import type { ScreenProps } from '../../navigation/params';

function hintFor({ status, outcome }: SupplierRequest): string {
    return status === 'closed' && outcome ? requests.closedHints[outcome] : requests.statusHints[status];
}

export function RequestScreen({ route }: ScreenProps<'Request'>): ReactElement {
    const read = useRequest(route.params.id);
    const { data } = read;
    const share = data?.kind === 'quote' && (
        <IconButton icon="share-outline" label={quotes.share} onPress={() => void shareQuote(data)} />
    );
    return (
        <Screen title={requests.request} read={read} actions={share} scroll>
            <ReadView read={read}>
                {(request) => (
                    <>
                        <RequestHeading request={request} hint={hintFor(request)} />
                        <TeamAnswer request={request} />
                        <RequestContents request={request} />
                    </>
                )}
            </ReadView>
        </Screen>
    );
}
