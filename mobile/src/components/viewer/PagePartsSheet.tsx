import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import type { ManualReader } from '../../hooks/viewer/useManualReader';
import { drawingsCopy } from '../../i18n/drawings';
import type { PagePart } from '../../utils/pageParts';
import { Card } from '../Card';
import { CardList } from '../CardList';
import { Sheet } from '../Sheet';
import { PagePartLine } from './PagePartLine';

/** Choosing a part lights its callouts. One that has none to light is opened instead. */
export function PagePartsSheet({ reader: { parts, showSheet } }: { reader: ManualReader }): ReactElement {
    function choose(entry: PagePart): void {
        if (entry.row?.isDrawn === false) return showSheet([entry]);
        parts.light(entry);
        showSheet(undefined);
    }

    const renderItem = ({ item }: { item: PagePart }): ReactElement => (
        <Card style={styles.card} onPress={() => choose(item)}>
            <PagePartLine entry={item} />
        </Card>
    );
    return (
        <Sheet visible tall title={drawingsCopy.partsOnPage} onClose={() => showSheet(undefined)}>
            <CardList data={parts.onPage} renderItem={renderItem} />
        </Sheet>
    );
}

const styles = StyleSheet.create({ card: { padding: space.md - space.xs } });
