import type { ModelSummary } from '@contract/catalogue.contract';
import compact from 'lodash/compact';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { useMachineInHand } from '../../hooks/machines/useMachines';
import { machines as copy } from '../../i18n/machines';
import { machineOf } from '../../services/machines/machines.service';
import { takeInHand } from '../../stores/machines.store';
import { AppText } from '../AppText';
import { ContextBar } from '../ContextBar';
import { MachineSheet } from './MachineSheet';

export interface MachineBarProps {
    /** A model to offer as the machine in hand, if it is not that already. */
    offer?: ModelSummary;
    /** For a screen that does not pad its content. */
    inset?: boolean;
}

/** The machine in hand. Nothing is drawn when there is none, and none to offer. */
export function MachineBar({ offer, inset }: MachineBarProps): ReactElement | null {
    const machine = useMachineInHand();
    const [isOpen, setIsOpen] = useState(false);
    const style = inset && styles.inset;
    if (offer && offer.id !== machine?.modelId) {
        return (
            <ContextBar
                key="offer"
                icon="construct-outline"
                title={copy.offer}
                detail={machine ? copy.offerInstead(machine.model) : copy.offerHint}
                label={copy.takeLabel(offer.name)}
                trailing={
                    <AppText variant="subheading" ink="brand" maxFontSizeMultiplier={1.5}>
                        {copy.take}
                    </AppText>
                }
                style={style}
                onPress={() => takeInHand(machineOf(offer))}
            />
        );
    }
    if (!machine) return null;
    return (
        <>
            <ContextBar
                icon="construct"
                title={machine.model}
                detail={compact([copy.inHandTag, machine.name ?? machine.manufacturer, machine.serial]).join(' · ')}
                label={copy.change(machine.model)}
                clear={{ label: copy.clear, onPress: () => takeInHand(null) }}
                style={style}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && <MachineSheet machine={machine} onClose={() => setIsOpen(false)} />}
        </>
    );
}

const styles = StyleSheet.create({ inset: { marginHorizontal: space.md, marginBottom: space.sm } });
