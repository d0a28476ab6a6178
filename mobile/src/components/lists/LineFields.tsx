import { itemNoteField, itemQuantityField, MAX_ITEM_NOTE_LENGTH } from '@contract/lists.contract';
import type { ReactElement } from 'react';
import { z } from 'zod';

import type { ContractForm } from '../../hooks/useContractForm';
import { lists } from '../../i18n/lists';
import { typedWholeNumber } from '../../utils/typedNumber';
import { FormField } from '../TextField';

export const lineFormSchema = z.object({
    quantity: z.string().transform(typedWholeNumber).pipe(itemQuantityField),
    note: itemNoteField
});

export interface LineFieldsProps {
    form: ContractForm<z.input<typeof lineFormSchema>, z.output<typeof lineFormSchema>>;
    focusQuantity?: boolean;
}

/** The quantity and note of one line of a list or a quote. */
export function LineFields({ form: { control, submit }, focusQuantity }: LineFieldsProps): ReactElement {
    return (
        <>
            <FormField
                control={control}
                name="quantity"
                label={lists.quantity}
                inputMode="numeric"
                autoFocus={focusQuantity}
                selectTextOnFocus
                onSubmitEditing={submit}
            />
            <FormField control={control} name="note" label={lists.note} maxLength={MAX_ITEM_NOTE_LENGTH} multiline />
        </>
    );
}
