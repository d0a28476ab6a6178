import times from 'lodash/times';
import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { radius, space } from '../constants/theme';
import { usePalette } from '../hooks/usePalette';
import { common } from '../i18n/common';
import { Card } from './Card';
import { Column, Row } from './Stack';

export function Bone({ width = '100%', height = 14 }: { width?: DimensionValue; height?: number }): ReactElement {
    return <View style={{ width, height, borderRadius: radius.sm, backgroundColor: usePalette().sunken }} />;
}

interface SkeletonCardsProps {
    count?: number;
    /** Its size. */
    picture?: number;
    /** Without margins, inside a list that has its own. */
    flush?: boolean;
}

/** Cards where a list is about to be. */
export function SkeletonCards({ count = 6, picture = 64, flush }: SkeletonCardsProps): ReactElement {
    return (
        <Column role="progressbar" aria-label={common.loading} style={!flush && styles.list}>
            {times(count, (index) => (
                <Card key={index}>
                    <Row gap="md">
                        <Bone width={picture} height={picture} />
                        <Column grow>
                            <Bone width="45%" />
                            <Bone width="80%" />
                        </Column>
                    </Row>
                </Card>
            ))}
        </Column>
    );
}

const styles = StyleSheet.create({
    list: { paddingHorizontal: space.md, paddingTop: space.sm, overflow: 'hidden', flexShrink: 1 }
});
