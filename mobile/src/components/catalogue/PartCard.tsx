import type { PartSummary } from '@contract/parts.contract';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { space } from '../../constants/theme';
import { usePartLink } from '../../hooks/catalogue/useCatalogueLinks';
import { useCurrentPart } from '../../hooks/catalogue/useCurrentPart';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { FitVerdict } from '../machines/FitVerdict';
import { Column, Row } from '../Stack';
import { Tag } from '../Tag';
import { CataloguePicture } from './CataloguePicture';
import { StockChip } from './StockChip';

export interface PartLineProps {
    part: PartSummary;
    /** Draws the number and the name, to mark what a search matched. */
    renderText?(text: string): ReactNode;
    /** Beneath the name: a fitment note, or why a search found it. */
    children?: ReactNode;
    /** `none` among a model's own parts, and `brief` where the parts that are listed instead are shown beneath. */
    fit?: 'none' | 'brief';
}

function PictureAndText({ part: listed, renderText = (text) => text, children, fit }: PartLineProps): ReactElement {
    const part = useCurrentPart(listed);
    const ink = part.active ? 'text' : 'quiet';
    return (
        <>
            <CataloguePicture url={part.thumbnailUrl} size={64} style={!part.active && styles.faded} />
            <Column gap="none" grow>
                <AppText variant="strong" ink={ink} tabular>
                    {renderText(part.partNumber)}
                </AppText>
                <AppText variant="small" ink={ink} numberOfLines={2}>
                    {renderText(part.name)}
                </AppText>
                <AppText variant="caption" ink="quiet" numberOfLines={1}>
                    {renderText(part.manufacturer.name)}
                </AppText>
                {Boolean(children) && (
                    <Column gap="xs" style={styles.beneath}>
                        {children}
                    </Column>
                )}
                {fit !== 'none' && <FitVerdict part={part} isBrief={fit === 'brief'} />}
                <Row gap="xs" wrap style={styles.beneath}>
                    <StockChip part={part} />
                    {part.spinSetId && <Tag icon="sync" tone="brand" text="360°" />}
                </Row>
            </Column>
        </>
    );
}

/** A part as every listing shows it. */
export function PartLine(props: PartLineProps): ReactElement {
    return (
        <View style={styles.line}>
            <PictureAndText {...props} />
        </View>
    );
}

/** Opens Part Detail, unless given another `onPress`. */
export function PartCard({
    onPress,
    style,
    ...line
}: PartLineProps & { onPress?(): void; style?: StyleProp<ViewStyle> }): ReactElement {
    const link = usePartLink(line.part);
    return (
        <Card style={[styles.line, styles.card, style]} {...link} onPress={onPress ?? link.onPress}>
            <PictureAndText {...line} />
        </Card>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    card: { padding: space.md - space.xs },
    beneath: { marginTop: space.xs },
    faded: { opacity: 0.5 }
});
