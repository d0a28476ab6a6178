import type { DrawingSummary } from '@contract/diagrams.contract';
import type { ReactElement } from 'react';

import { useDrawingUrl } from '../../hooks/manuals/useCoverUrl';
import { drawingsCopy } from '../../i18n/drawings';
import { Card } from '../Card';
import { CardList } from '../CardList';
import { ListRow } from '../ListRow';
import { Picture, type PictureProps } from '../Picture';
import { Sheet } from '../Sheet';

export function titleOf({ title, page }: DrawingSummary): string {
    return title || drawingsCopy.untitled(page);
}

export function DrawingPicture({
    drawing,
    ...look
}: { drawing: DrawingSummary } & Pick<PictureProps, 'size' | 'style'>): ReactElement {
    return <Picture url={useDrawingUrl(drawing)} icon="construct-outline" {...look} />;
}

export interface DrawingsSheetProps {
    drawings: DrawingSummary[];
    onPick(drawing: DrawingSummary): void;
    onClose(): void;
}

export function DrawingsSheet({ drawings, onPick, onClose }: DrawingsSheetProps): ReactElement {
    const renderItem = ({ item }: { item: DrawingSummary }): ReactElement => (
        <Card flush>
            <ListRow
                title={titleOf(item)}
                detail={drawingsCopy.placeOf(item.manualTitle, item.page)}
                leading={<DrawingPicture drawing={item} size={72} />}
                onPress={() => {
                    onClose();
                    onPick(item);
                }}
            />
        </Card>
    );
    return (
        <Sheet visible tall title={drawingsCopy.drawings} onClose={onClose}>
            <CardList data={drawings} renderItem={renderItem} />
        </Sheet>
    );
}
