import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { ContractForm } from '../../hooks/useContractForm';
import { common } from '../../i18n/common';
import { askToConfirm } from '../../stores/overlays.store';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { Sheet } from '../Sheet';

interface FormSheetProps<Values extends FieldValues, Output> {
    title: string;
    submitTitle?: string;
    form: ContractForm<Values, Output>;
    onClose(): void;
    children: ReactNode;
}

/** Asks before closing on what was typed. */
export function FormSheet<Values extends FieldValues, Output>({
    title,
    submitTitle = common.save,
    form,
    onClose,
    children
}: FormSheetProps<Values, Output>): ReactElement {
    const { isDirty } = form.form.formState;
    async function close(): Promise<void> {
        if (!isDirty || (await askToConfirm({ ...common.discardChanges, destructive: true }))) onClose();
    }
    return (
        <Sheet visible title={title} onClose={() => void close()}>
            {children}
            <Callout message={form.failure} />
            <Button title={submitTitle} busy={form.isSubmitting} onPress={form.submit} />
        </Sheet>
    );
}
