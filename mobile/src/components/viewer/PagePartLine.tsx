import { searchKey } from '@contract/searchKey';
import type { ReactElement } from 'react';

import { drawingsCopy } from '../../i18n/drawings';
import type { PagePart } from '../../utils/pageParts';
import { AppText } from '../AppText';
import { PartLine, type PartLineProps } from '../catalogue/PartCard';
import { Column, Row } from '../Stack';
import { Tag } from '../Tag';
import { ItemBadge } from './ItemBadge';

/** A part as a manual names it. The manual's own words are kept, since they may say which serial numbers it suits. */
export function PagePartLine({ entry, fit }: { entry: PagePart } & Pick<PartLineProps, 'fit'>): ReactElement {
    const { part, replaces, row } = entry;
    const saysMore = row && (!part || searchKey(row.description) !== searchKey(part.name));
    return (
        <Column>
            <Row>
                <ItemBadge entry={entry} />
                <Column gap="xs" grow>
                    {part ? (
                        <PartLine part={part} fit={fit}>
                            {replaces && (
                                <Tag icon="swap-horizontal" tone="info" text={drawingsCopy.replaces(replaces)} />
                            )}
                        </PartLine>
                    ) : (
                        <>
                            <AppText variant="strong" tabular>
                                {row?.printedNumber}
                            </AppText>
                            <AppText variant="small">{row?.description}</AppText>
                            <Tag icon="help-circle-outline" text={drawingsCopy.notCatalogued} />
                        </>
                    )}
                </Column>
            </Row>
            {part && saysMore && row.description !== '' && (
                <AppText variant="small" ink="quiet">
                    {drawingsCopy.asPrinted(row.description)}
                </AppText>
            )}
            {row?.isDrawn === false && <Tag icon="eye-off-outline" text={drawingsCopy.notMarked} />}
        </Column>
    );
}
