import { itemNoteField, itemQuantityField, type ListItem, MAX_ITEM_NOTE_LENGTH } from '@contract/lists.contract';
import isEmpty from 'lodash/isEmpty';
import pickBy from 'lodash/pickBy';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';

import type { ItemActions } from '../../hooks/lists/useListActions';
import { useContractForm } from '../../hooks/useContractForm';
import { common } from '../../i18n/common';
import { lists } from '../../i18n/lists';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { Column, Row } from '../Stack';
import { FormField } from '../TextField';

const itemForm = z.object({ quantity: z.string().transform(Number).pipe(itemQuantityField), note: itemNoteField });

export type ItemField = keyof z.infer<typeof itemForm>;

export interface ItemSheetProps {
    item: ListItem;
    itemCount: number;
    focus?: ItemField;
    actions: ItemActions;
    onClose(): void;
}

/** Also does by buttons what dragging and swiping do. */
export function ItemSheet({ item, itemCount, focus, actions, onClose }: ItemSheetProps): ReactElement {
    const [opened] = useState(item);
    const defaults = { quantity: String(opened.quantity), note: opened.note };
    const { control, submit } = useContractForm(itemForm, defaults, async (values) => {
        // Only what was typed is sent, so that another device's change to the other field stands.
        const changes = pickBy(values, (value, field) => value !== opened[field as ItemField]);
        if (!isEmpty(changes)) await actions.change(item, changes);
        onClose();
    });
    const moveBy = (step: number) => (): void => void actions.change(item, { position: item.position + step });

    // Closing saves too, so that nothing typed is lost.
    return (
        <Sheet visible title={item.part.partNumber} onClose={submit}>
            <FormField
                control={control}
                name="quantity"
                label={lists.quantity}
                inputMode="numeric"
                autoFocus={focus === 'quantity'}
                selectTextOnFocus
                onSubmitEditing={submit}
            />
            <FormField control={control} name="note" label={lists.note} maxLength={MAX_ITEM_NOTE_LENGTH} multiline />
            <Button title={common.save} onPress={submit} />
            <Row gap="xs">
                <Column grow>
                    <AppText variant="label" aria-live="polite">
                        {lists.place(item.position, itemCount)}
                    </AppText>
                </Column>
                <IconButton icon="arrow-up" label={lists.moveUp} disabled={item.position === 0} onPress={moveBy(-1)} />
                <IconButton
                    icon="arrow-down"
                    label={lists.moveDown}
                    disabled={item.position === itemCount - 1}
                    onPress={moveBy(1)}
                />
            </Row>
            <Button
                title={lists.removeFromList}
                icon="trash-outline"
                look="danger"
                onPress={() => void actions.remove(item).then(onClose)}
            />
        </Sheet>
    );
}
