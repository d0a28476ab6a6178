import { type ReactElement, useState } from 'react';

import { useOpenDrawing, usePartDrawings } from '../../hooks/manuals/useDrawings';
import { drawingsCopy } from '../../i18n/drawings';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { DrawingPicture, DrawingsSheet, titleOf } from './DrawingsSheet';

/** On Part Detail. Nothing when no drawing calls the part out. */
export function ShowOnDrawing({ partId, isInManuals }: { partId: string; isInManuals: boolean }): ReactElement | null {
    const drawings = usePartDrawings(partId, isInManuals);
    const open = useOpenDrawing(partId);
    const [isChoosing, setIsChoosing] = useState(false);
    const [first, ...others] = drawings;
    if (!first) return null;
    return (
        <Card flush>
            <ListRow
                title={drawingsCopy.showOnDrawing}
                detail={drawingsCopy.andOthers(titleOf(first), others.length)}
                leading={<DrawingPicture drawing={first} size={56} />}
                onPress={() => (others.length > 0 ? setIsChoosing(true) : open(first))}
            />
            {isChoosing && <DrawingsSheet drawings={drawings} onPick={open} onClose={() => setIsChoosing(false)} />}
        </Card>
    );
}
