import type { PartSummary } from '@contract/parts.contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space, TOUCH_TARGET } from '../../constants/theme';
import { useManufacturerLink } from '../../hooks/catalogue/useCatalogueLinks';
import { parts } from '../../i18n/parts';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column } from '../Stack';
import { Touchable } from '../Touchable';

export function PartIdentity({ part: { partNumber, name, manufacturer } }: { part: PartSummary }): ReactElement {
    return (
        <Column gap="none">
            <Touchable
                label={parts.browseModelsOf(manufacturer.name)}
                style={styles.manufacturer}
                {...useManufacturerLink(manufacturer)}
            >
                <AppText variant="label" ink="brand" style={styles.manufacturerName}>
                    {manufacturer.name}
                </AppText>
                <Icon name="chevron-forward" size={14} ink="brand" />
            </Touchable>
            <AppText variant="title" role="heading" aria-level={2} tabular selectable>
                {partNumber}
            </AppText>
            <AppText selectable>{name}</AppText>
        </Column>
    );
}

const styles = StyleSheet.create({
    // A full-sized target, whose spare height overlaps the gaps around it.
    manufacturer: {
        minHeight: TOUCH_TARGET,
        marginVertical: -(space.md - space.xs),
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'flex-start',
        gap: 2,
        zIndex: 1
    },
    manufacturerName: { flexShrink: 1 }
});
