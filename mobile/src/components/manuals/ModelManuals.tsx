import type { Manual } from '@contract/manuals.contract';
import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { CONTENT_WIDTH, radius, space } from '../../constants/theme';
import { useModelDrawings, useOpenDrawing } from '../../hooks/manuals/useDrawings';
import { useIsDesk } from '../../hooks/useIsDesk';
import { catalogue } from '../../i18n/catalogue';
import { drawingsCopy } from '../../i18n/drawings';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { DrawingPicture, DrawingsSheet, titleOf } from '../drawings/DrawingsSheet';
import { IconDisc } from '../Icon';
import { Section } from '../Section';
import { DownloadAllButton } from './DownloadAllButton';
import { ManualCard } from './ManualCard';

const DRAWINGS_IN_STRIP = 8;
const TILE = { width: 132, pictureHeight: 84 };
/** How much of the next card shows beside a manual, so that the strip is seen to scroll. */
const PEEK = 28;

/** The strip at the top of a model: its drawings, then its manuals. Nothing when it has neither. */
export function ModelManuals({ modelId, manuals }: { modelId: string; manuals: Manual[] }): ReactElement | null {
    const drawings = useModelDrawings(modelId, manuals.length > 0);
    const open = useOpenDrawing();
    const strip = useRef<ScrollView>(null);
    const [isListing, setIsListing] = useState(false);
    const { width, fontScale } = useWindowDimensions();
    const isDesk = useIsDesk();
    if (manuals.length + drawings.length === 0) return null;

    const tileWidth = TILE.width * Math.max(1, fontScale);
    const tile = [styles.tile, { width: tileWidth }];
    const manualsStart = Math.min(drawings.length, DRAWINGS_IN_STRIP + 1) * (tileWidth + space.sm);
    const manualWidth =
        Math.min(width, CONTENT_WIDTH) - 2 * space.md - (manuals.length + drawings.length > 1 ? PEEK : 0);
    const toManuals = drawings.length > 0 && manuals.length > 0 && (
        <Chip
            text={drawingsCopy.countedManuals(manuals.length)}
            icon="book-outline"
            onPress={() => strip.current?.scrollTo({ x: manualsStart })}
        />
    );

    return (
        <View style={styles.section}>
            <Section title={drawings.length > 0 ? drawingsCopy.drawings : catalogue.manuals} action={toManuals}>
                <ScrollView
                    ref={strip}
                    horizontal
                    showsHorizontalScrollIndicator={isDesk}
                    style={styles.edgeToEdge}
                    contentContainerStyle={styles.cards}
                >
                    {drawings.slice(0, DRAWINGS_IN_STRIP).map((drawing) => (
                        <Card
                            key={drawing.manualId + drawing.thumbnailUrl}
                            label={drawingsCopy.drawing(titleOf(drawing))}
                            style={tile}
                            onPress={() => open(drawing)}
                        >
                            <DrawingPicture drawing={drawing} style={styles.picture} />
                            <AppText variant="label" numberOfLines={2}>
                                {titleOf(drawing)}
                            </AppText>
                        </Card>
                    ))}
                    {drawings.length > DRAWINGS_IN_STRIP && (
                        <Card style={[tile, styles.more]} onPress={() => setIsListing(true)}>
                            <IconDisc name="grid-outline" size={44} />
                            <AppText variant="label" ink="brand" centred>
                                {drawingsCopy.allDrawings(drawings.length)}
                            </AppText>
                        </Card>
                    )}
                    {manuals.map((manual) => (
                        <View key={manual.id} style={{ width: manualWidth }}>
                            <ManualCard manual={manual} />
                        </View>
                    ))}
                </ScrollView>
                {manuals.length > 1 && <DownloadAllButton manuals={manuals} />}
            </Section>
            {isListing && <DrawingsSheet drawings={drawings} onPick={open} onClose={() => setIsListing(false)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { marginHorizontal: space.md, marginVertical: space.xs },
    edgeToEdge: { marginHorizontal: -space.md, marginTop: -space.xs },
    cards: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.xs },
    tile: { padding: space.sm, gap: space.xs },
    picture: { height: TILE.pictureHeight, borderRadius: radius.sm },
    more: { alignItems: 'center', justifyContent: 'center' }
});
