import { matchesFilter } from '@contract/textFilter';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { useMachines } from '../../hooks/machines/useMachines';
import { Card } from '../Card';
import { MachineRow } from './MachineRow';

const MACHINES_SHOWN = 2;
/** Anything shorter is in most serial numbers. */
const MIN_QUERY_LENGTH = 4;

/** For Search: the kept machines with that name, site or serial number. */
export function MatchingMachines({ query }: { query: string }): ReactElement | null {
    const { data: machines = [] } = useMachines();
    const found = machines.filter(
        ({ name, serial }) => query.length >= MIN_QUERY_LENGTH && matchesFilter(query, [name, serial])
    );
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
