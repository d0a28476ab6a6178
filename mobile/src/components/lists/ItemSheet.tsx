import type { ListItem } from '@contract/lists.contract';
import isEmpty from 'lodash/isEmpty';
import { type ReactElement, useState } from 'react';

import type { ItemActions } from '../../hooks/lists/useListActions';
import { useContractForm } from '../../hooks/useContractForm';
import { common } from '../../i18n/common';
import { lists } from '../../i18n/lists';
import { changedFields } from '../../utils/changedFields';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { Column, Row } from '../Stack';
import { LineFields, lineFormSchema } from './LineFields';

export type ItemField = keyof typeof lineFormSchema.shape;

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
    const form = useContractForm(lineFormSchema, defaults, async (values) => {
        const changes = changedFields(values, opened);
        if (!isEmpty(changes)) await actions.change(item, changes);
        onClose();
    });
    const moveBy = (step: number) => (): void => void actions.change(item, { position: item.position + step });

    // Closing saves too, so that nothing typed is lost.
    return (
        <Sheet visible title={item.part.partNumber} onClose={form.submit}>
            <LineFields form={form} focusQuantity={focus === 'quantity'} />
            <Button title={common.save} onPress={form.submit} />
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
