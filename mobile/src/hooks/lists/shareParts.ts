import type { PartsList } from '@contract/lists.contract';
import type { QuoteLine, QuoteRequest } from '@contract/requests.contract';
import compact from 'lodash/compact';

import { lists } from '../../i18n/lists';
import { quotes, requests } from '../../i18n/requests';
import { shareOrCopy } from '../shareOrCopy';

function lineAsText(
    { quantity, partNumber, name, manufacturer, note }: Omit<QuoteLine, 'partId'>,
    isSupplied: boolean
): string {
    const line = quotes.line(quantity, `${partNumber}, ${name}, ${manufacturer}`, isSupplied);
    return note ? `${line}\n    ${note}` : line;
}

export function shareList({ name, items }: PartsList): Promise<void> {
    const lines = items.map(({ part, quantity, note }) =>
        lineAsText({ ...part, manufacturer: part.manufacturer.name, quantity, note }, part.active)
    );
    return shareOrCopy([name, ...lines].join('\n'), lists.copied);
}

export function shareQuote({ ref, listName, snapshot, withdrawnPartIds, agentNote }: QuoteRequest): Promise<void> {
    const lines = snapshot.map((line) => lineAsText(line, !withdrawnPartIds?.includes(line.partId)));
    const answer = agentNote && `\n${requests.teamNote}: ${agentNote}`;
    return shareOrCopy(
        compact([`${requests.kinds.quote} ${ref}: ${listName}`, ...lines, answer]).join('\n'),
        quotes.copied
    );
}
