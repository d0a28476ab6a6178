import type { ListItem } from '@contract/lists.contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { usePartLink } from '../../hooks/catalogue/useCatalogueLinks';
import type { DragEvents } from '../../hooks/lists/useDragToReorder';
import type { ItemActions } from '../../hooks/lists/useListActions';
import { lists } from '../../i18n/lists';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { PartLine } from '../catalogue/PartCard';
import { Column, Row } from '../Stack';
import { Touchable } from '../Touchable';
import { DragHandle } from './DragHandle';
import type { ItemField } from './ItemSheet';
import { QuantityStepper } from './QuantityStepper';

export interface ItemCardProps {
    item: ListItem;
    actions: ItemActions;
    drag: DragEvents;
    onEdit(item: ListItem, field?: ItemField): void;
}

export function ItemCard({ item, actions, drag, onEdit }: ItemCardProps): ReactElement {
    const partLink = usePartLink(item.part);
    const editTitle = item.note ? lists.editNote : lists.addNote;
    return (
        <Card style={styles.card}>
            <Row gap="none" style={styles.top}>
                <Touchable style={styles.part} {...partLink}>
                    <PartLine part={item.part} />
                </Touchable>
                <DragHandle item={item} drag={drag} />
            </Row>
            <Column>
                {item.note !== '' && (
                    <AppText variant="small" ink="quiet" style={styles.note}>
                        {item.note}
                    </AppText>
                )}
                <Row gap="none" wrap style={styles.tools}>
                    <QuantityStepper
                        item={item}
                        onChange={(quantity) => void actions.change(item, { quantity })}
                        onType={() => onEdit(item, 'quantity')}
                    />
                    <Button
                        title={editTitle}
                        label={lists.editItem(editTitle, item.part.partNumber)}
                        icon="create-outline"
                        look="plain"
                        onPress={() => onEdit(item)}
                    />
                </Row>
            </Column>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: space.sm, padding: space.md - space.xs, paddingRight: 0, paddingBottom: space.sm },
    top: { alignItems: 'flex-start' },
    part: { flex: 1 },
    note: { paddingRight: space.md },
    tools: { justifyContent: 'space-between' }
});
