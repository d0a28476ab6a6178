import { useIsFocused, useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition';
import { type ReactElement, useState } from 'react';

import { useMachines } from '../../hooks/machines/useMachines';
import { useSignInGate } from '../../hooks/useSignInGate';
import { machines as copy } from '../../i18n/machines';
import { keepMachine } from '../../services/machines/machines.service';
import { type MachineInHand, takeInHand } from '../../stores/machines.store';
import { showToast } from '../../stores/overlays.store';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { Sheet } from '../Sheet';
import { MachineForm } from './MachineForm';
import { MachineRow } from './MachineRow';

const OTHERS_SHOWN = 3;

/** The machine in hand, and the ways to keep it or to take another. */
export function MachineSheet({ machine, onClose }: { machine: MachineInHand; onClose(): void }): ReactElement | null {
    const navigation = useNavigation();
    const whenSignedIn = useSignInGate();
    const [isKeeping, setIsKeeping] = useState(false);
    const { modelId } = machine;
    const [[kept], others] = partition(useMachines().data, ({ id }) => id === machine.id);
    // Keeping may go by way of sign-in, and the sheet is here again afterwards.
    if (!useIsFocused()) return null;
    if (isKeeping) {
        return (
            <MachineForm
                title={copy.keep}
                machine={machine}
                onSave={(details) =>
                    keepMachine(machine, details).then(() => showToast({ message: copy.kept(details.name) }))
                }
                onClose={onClose}
            />
        );
    }

    const closeAnd = (act: () => void) => (): void => {
        onClose();
        act();
    };
    const openModel = modelId ? closeAnd(() => navigation.navigate('Model', { id: modelId })) : undefined;
    return (
        <Sheet visible title={copy.inHand} onClose={onClose}>
            <Card flush>
                <ListRow
                    icon="construct"
                    title={machine.name ?? machine.model}
                    detail={copy.describe(machine)}
                    onPress={kept ? closeAnd(() => navigation.navigate('Machine', { id: kept.id })) : openModel}
                />
            </Card>
            {!kept && (
                <Button
                    title={copy.keep}
                    icon="bookmark-outline"
                    onPress={() => whenSignedIn(() => setIsKeeping(true))}
                />
            )}
            <Section title={copy.another}>
                <Card flush>
                    {others.slice(0, OTHERS_SHOWN).map((other) => (
                        <MachineRow key={other.id} machine={other} onPress={closeAnd(() => takeInHand(other))} />
                    ))}
                    {others.length > OTHERS_SHOWN && (
                        <ListRow
                            icon="list"
                            title={copy.seeAllLabel}
                            onPress={closeAnd(() => navigation.navigate('Machines'))}
                        />
                    )}
                    <ListRow
                        icon="camera-outline"
                        title={copy.photograph}
                        onPress={closeAnd(() => navigation.navigate('Scanner'))}
                    />
                    <ListRow
                        icon="business-outline"
                        title={copy.browse}
                        onPress={closeAnd(() => navigation.navigate('Manufacturers'))}
                    />
                </Card>
            </Section>
        </Sheet>
    );
}
