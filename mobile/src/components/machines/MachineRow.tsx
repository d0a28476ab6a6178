import type { Machine } from '@contract/machines.contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useMachineInHand } from '../../hooks/machines/useMachines';
import { machines as copy } from '../../i18n/machines';
import { ListRow } from '../ListRow';
import { Column } from '../Stack';
import { Tag } from '../Tag';

/** A row in a flush `Card`. It opens the machine, unless given another `onPress`. */
export function MachineRow({ machine, onPress }: { machine: Machine; onPress?(): void }): ReactElement {
    const navigation = useNavigation();
    const isInHand = useMachineInHand()?.id === machine.id;
    const tag = (
        <Column>
            <Tag icon="construct" tone="brand" text={copy.inHandTag} />
        </Column>
    );
    return (
        <ListRow
            icon="construct-outline"
            title={machine.name}
            detail={copy.describe(machine)}
            trailing={isInHand ? tag : undefined}
            onPress={onPress ?? (() => navigation.navigate('Machine', { id: machine.id }))}
        />
    );
}
