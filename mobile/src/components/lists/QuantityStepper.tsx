import { type ListItem, MAX_ITEM_QUANTITY } from '@contract/lists.contract';
import type { ReactElement } from 'react';

import { radius, TOUCH_TARGET } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { lists } from '../../i18n/lists';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';

export interface QuantityStepperProps {
    item: ListItem;
    onChange(quantity: number): void;
    /** A tap on the figure, to type one. */
    onType(): void;
}

export function QuantityStepper({ item: { quantity, part }, onChange, onType }: QuantityStepperProps): ReactElement {
    const styles = useStyles();
    return (
        <Row gap="none" style={styles.stepper}>
            <IconButton
                icon="remove"
                label={lists.fewer(part.partNumber)}
                disabled={quantity <= 1}
                onPress={() => onChange(quantity - 1)}
            />
            <Touchable label={lists.quantityOf(part.partNumber, quantity)} style={styles.figure} onPress={onType}>
                <AppText variant="strong" tabular centred aria-live="polite">
                    {quantity}
                </AppText>
            </Touchable>
            <IconButton
                icon="add"
                label={lists.more(part.partNumber)}
                disabled={quantity >= MAX_ITEM_QUANTITY}
                onPress={() => onChange(quantity + 1)}
            />
        </Row>
    );
}

const useStyles = themedStyles((palette) => ({
    stepper: { borderRadius: radius.pill, backgroundColor: palette.sunken },
    figure: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' }
}));
