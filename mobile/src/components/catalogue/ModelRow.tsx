import type { ModelSummary } from '@contract/catalogue.contract';
import compact from 'lodash/compact';
import { memo, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { space, TOUCH_TARGET } from '../../constants/theme';
import { useModelLink } from '../../hooks/catalogue/useCatalogueLinks';
import { useSavedModel } from '../../hooks/catalogue/useSavedModels';
import { catalogue } from '../../i18n/catalogue';
import { AppText } from '../AppText';
import { useCardStyles } from '../Card';
import { Icon } from '../Icon';
import { Column } from '../Stack';
import { Tag } from '../Tag';
import { Touchable } from '../Touchable';

export interface ModelRowProps {
    model: ModelSummary;
    /** For a list that spans makers. */
    withManufacturer?: boolean;
    /** In place of its counts of parts and manuals. */
    children?: ReactNode;
    /** In place of the "Saved" tag and the chevron. */
    trailing?: ReactNode;
    style?: StyleProp<ViewStyle>;
}

/** A row in a flush `Card`, which opens the model. */
export function ModelRow({ model, withManufacturer, children, trailing, style }: ModelRowProps): ReactElement {
    const { name, code, equipmentType, manufacturer, partCount, manualCount } = model;
    const isSaved = useSavedModel(model.id) !== undefined;
    const kind = compact([withManufacturer && manufacturer.name, equipmentType, code]).join(' · ');
    const counts = catalogue.counts({ part: partCount, manual: manualCount });
    return (
        <Touchable testID="model-row" style={[styles.row, style]} {...useModelLink(model)}>
            <Column gap="none" grow>
                <AppText variant="strong" tabular>
                    {name}
                </AppText>
                {kind !== '' && (
                    <AppText variant="small" ink="quiet">
                        {kind}
                    </AppText>
                )}
                {children ?? (
                    <AppText variant="caption" ink={counts ? 'brand' : 'quiet'} style={styles.counts}>
                        {counts || catalogue.noParts}
                    </AppText>
                )}
            </Column>
            {trailing ?? (
                <>
                    {isSaved && (
                        <Column>
                            <Tag icon="checkmark-circle" tone="success" text={catalogue.saved} />
                        </Column>
                    )}
                    <Icon name="chevron-forward" size={18} ink="quiet" />
                </>
            )}
        </Touchable>
    );
}

export const ModelCard = memo(function ModelCard({ model }: { model: ModelSummary }): ReactElement {
    return <ModelRow model={model} style={[useCardStyles().card, styles.card]} />;
});

const styles = StyleSheet.create({
    row: {
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: space.sm
    },
    card: { paddingVertical: space.sm + space.xs },
    counts: { marginTop: 2 }
});
