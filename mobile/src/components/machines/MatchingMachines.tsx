import type { Machine } from '@contract/machines.contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { Card } from '../Card';
import { MachineRow } from './MachineRow';

const MACHINES_SHOWN = 2;

export function MatchingMachines({ found }: { found: Machine[] }): ReactElement | null {
    if (found.length === 0) return null;
    return (
        <Card flush style={styles.card}>
            {found.slice(0, MACHINES_SHOWN).map((machine) => (
                <MachineRow key={machine.id} machine={machine} />
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({ card: { marginHorizontal: space.md, marginVertical: space.xs } });
