import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useMachines } from '../../hooks/machines/useMachines';
import { machines as copy } from '../../i18n/machines';
import { Button } from '../Button';
import { Card } from '../Card';
import { Section } from '../Section';
import { UnsentWriteNotice } from '../UnsentWriteNotice';
import { MachineRow } from './MachineRow';

const MACHINES_SHOWN = 3;

/** It draws nothing until the account has a machine. */
export function HomeMachines(): ReactElement | null {
    const navigation = useNavigation();
    const { data: machines = [], unsent } = useMachines();
    const refused = unsent.find(({ refusal }) => refusal);
    if (machines.length === 0 && !refused) return null;
    const seeAll = (
        <Button
            look="plain"
            title={copy.seeAll}
            label={copy.seeAllLabel}
            onPress={() => navigation.navigate('Machines')}
        />
    );
    return (
        <Section title={copy.title} action={seeAll}>
            <UnsentWriteNotice write={refused} />
            <Card flush>
                {machines.slice(0, MACHINES_SHOWN).map((machine) => (
                    <MachineRow key={machine.id} machine={machine} />
                ))}
            </Card>
        </Section>
    );
}
