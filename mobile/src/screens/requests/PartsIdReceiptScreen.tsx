import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { PartIdProgress } from '../../components/requests/PartIdProgress';
import { PartIdReceipt } from '../../components/requests/PartIdReceipt';
import { Screen } from '../../components/Screen';
import { useUnsentPartId } from '../../hooks/requests/useUnsentRequests';
import { partsId, requests } from '../../i18n/requests';
import type { ScreenProps } from '../../navigation/params';

export function PartsIdReceiptScreen({ route, navigation }: ScreenProps<'PartsIdReceipt'>): ReactElement {
    const { id } = route.params;
    const unsent = useUnsentPartId(id);
    const footer = <Button title={requests.mine} onPress={() => navigation.popTo('MyRequests')} />;
    return (
        <Screen title={partsId.title} scroll footer={footer}>
            {unsent ? <PartIdProgress unsent={unsent} /> : <PartIdReceipt id={id} />}
        </Screen>
    );
}
