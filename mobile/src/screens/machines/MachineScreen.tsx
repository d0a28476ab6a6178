import type { ReactElement } from 'react';

import { MachineDetails } from '../../components/machines/MachineDetails';
import { ReadView } from '../../components/ReadView';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { UnsentMachineEdits } from '../../components/machines/UnsentMachineEdits';
import { useMachines } from '../../hooks/machines/useMachines';
import { machines as copy } from '../../i18n/machines';
import type { ScreenProps } from '../../navigation/params';

export function MachineScreen({ route, navigation }: ScreenProps<'Machine'>): ReactElement {
    const read = useMachines();
    const machine = read.data?.find(({ id }) => id === route.params.id);
    const showAll = { title: copy.title, onPress: () => navigation.replace('Machines') };
    return (
        <Screen scroll title={machine?.name ?? copy.machine} read={read}>
            <UnsentMachineEdits edits={read.unsent.filter(({ payload }) => payload.machine.id === route.params.id)} />
            <ReadView read={read}>
                {() =>
                    machine ? (
                        <MachineDetails machine={machine} />
                    ) : (
                        <StateMessage icon="construct-outline" tone="quiet" title={copy.gone} action={showAll} />
                    )
                }
            </ReadView>
        </Screen>
    );
}
