import {
    type MachineDetails,
    machineDetailsSchema,
    MAX_MACHINE_NAME_LENGTH,
    MAX_MACHINE_NOTE_LENGTH,
    MAX_SERIAL_LENGTH
} from '@contract/machines.contract';
import type { ReactElement } from 'react';

import { useContractForm } from '../../hooks/useContractForm';
import { machines as copy } from '../../i18n/machines';
import type { MachineInHand } from '../../stores/machines.store';
import { FormSheet } from '../accounts/FormSheet';
import { AppText } from '../AppText';
import { FormField } from '../TextField';

export interface MachineFormProps {
    title: string;
    machine: MachineInHand & Partial<MachineDetails>;
    onSave(details: MachineDetails): Promise<void>;
    onClose(): void;
}

export function MachineForm({ title, machine, onSave, onClose }: MachineFormProps): ReactElement {
    const { name = '', serial, note = '' } = machine;
    const form = useContractForm(machineDetailsSchema, { name, serial, note }, (details) =>
        onSave(details).then(onClose)
    );
    const { control } = form;
    return (
        <FormSheet title={title} form={form} onClose={onClose}>
            <AppText ink="quiet">{copy.describe({ ...machine, serial: '' })}</AppText>
            <FormField
                control={control}
                name="name"
                label={copy.name}
                placeholder={copy.namePlaceholder}
                maxLength={MAX_MACHINE_NAME_LENGTH}
                autoFocus={name === ''}
            />
            <FormField
                control={control}
                name="serial"
                label={copy.serial}
                maxLength={MAX_SERIAL_LENGTH}
                autoCapitalize="characters"
                autoCorrect={false}
            />
            <FormField
                control={control}
                name="note"
                label={copy.note}
                hint={copy.noteHint}
                maxLength={MAX_MACHINE_NOTE_LENGTH}
                multiline
            />
        </FormSheet>
    );
}
