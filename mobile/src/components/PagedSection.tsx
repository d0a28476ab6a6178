import type { ReactElement, ReactNode } from 'react';

import type { PagedRead } from '../hooks/useRead';
import { common } from '../i18n/common';
import { AppText } from './AppText';
import { Button } from './Button';
import { ReadView } from './ReadView';
import { Section } from './Section';
import { SkeletonCards } from './Skeleton';

export interface PagedSectionProps<Item> {
    title: string;
    read: PagedRead<Item>;
    /** Said when there are no items. */
    empty: string;
    children(items: Item[]): ReactNode;
}

/** A short collection among other content, where a list of its own could not scroll. */
export function PagedSection<Item>({ title, read, empty, children }: PagedSectionProps<Item>): ReactElement {
    return (
        <Section title={title}>
            <ReadView read={read} skeleton={<SkeletonCards flush count={1} picture={44} />}>
                {(items) =>
                    items.length > 0 ? (
                        children(items)
                    ) : (
                        <AppText variant="small" ink="quiet">
                            {empty}
                        </AppText>
                    )
                }
            </ReadView>
            {read.more !== 'none' && <Button title={common.showMore} look="plain" onPress={read.loadMore} />}
        </Section>
    );
}
