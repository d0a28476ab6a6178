import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { OtherResults } from '../../hooks/search/useOtherResults';
import { search } from '../../i18n/search';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { PageHitCard } from '../manuals/PageHitCard';
import { Section } from '../Section';

const SHOWN_AT_FIRST = 2;

/** The manuals that a query names, and the pages that print it. */
export function ManualResults({
    manuals,
    pages,
    query
}: Pick<OtherResults, 'manuals' | 'pages'> & { query: string }): ReactElement {
    const navigation = useNavigation();
    const [unfoldedQuery, setUnfoldedQuery] = useState<string>();
    const limit = unfoldedQuery === query ? Infinity : SHOWN_AT_FIRST;
    return (
        <Section title={search.inManuals}>
            {pages.slice(0, limit).map((hit) => (
                <PageHitCard key={`${hit.manual.id} ${hit.page}`} hit={hit} query={query} />
            ))}
            {manuals.length > 0 && (
                <Card flush>
                    {manuals.slice(0, limit).map(({ id, title, manufacturer }) => (
                        <ListRow
                            key={id}
                            icon="book-outline"
                            title={title}
                            detail={search.related.manual(manufacturer.name)}
                            onPress={() => navigation.navigate('Manual', { id })}
                        />
                    ))}
                </Card>
            )}
            {Math.max(pages.length, manuals.length) > limit && (
                <Button look="plain" title={search.moreInManuals} onPress={() => setUnfoldedQuery(query)} />
            )}
        </Section>
    );
}
