import type { PartsList } from '@contract/lists.contract';
import { QUOTE_INTERVAL_SECONDS, type RequestedLine } from '@contract/requests.contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import map from 'lodash/map';
import pick from 'lodash/pick';
import { useEffect, useReducer } from 'react';

import { fit, machines } from '../../i18n/machines';
import { quotes } from '../../i18n/requests';
import { confirmFit } from '../../services/machines/fit.service';
import { type LastQuote, lastQuoteKey, type QuoteSubmission, quoteWrite } from '../../services/requests/quoteWrite';
import type { QueuedWrite } from '../../services/writes/write';
import { enqueueWrite } from '../../services/writes/writes.service';
import { type MachineInHand, machineInHand } from '../../stores/machines.store';
import { askToConfirm, showFailure } from '../../stores/overlays.store';
import { offerPush } from '../usePushPermission';
import { useUser } from '../useUser';
import { useQueuedWrites } from '../useWrites';

export interface QuoteRequesting {
    unsent: QueuedWrite<QuoteSubmission> | undefined;
    recent: LastQuote | undefined;
    request(): void;
}

/** The list's last quote, for as long as the server would refuse another. */
function useRecentQuote(listId: string): LastQuote | undefined {
    const queryKey = lastQuoteKey(useUser()?.id, listId);
    const { data: quote, dataUpdatedAt } = useQuery<LastQuote>({ queryKey, queryFn: skipToken });
    const [, redraw] = useReducer((count: number) => count + 1, 0);
    const age = Date.now() - dataUpdatedAt;
    // A clock that was put back must not lock the list for longer.
    const waitMs = age < 0 ? 0 : QUOTE_INTERVAL_SECONDS * 1000 - age;
    useEffect(() => {
        if (waitMs <= 0) return undefined;
        const timer = setTimeout(redraw, waitMs);
        return () => clearTimeout(timer);
    });
    return waitMs > 0 ? quote : undefined;
}

/** `items` and `machine` are those that the user was shown when they confirmed. */
export async function queueQuote(
    subject: Omit<QuoteSubmission, 'lines' | 'itemCount'>,
    items: RequestedLine[],
    machine: MachineInHand | undefined
): Promise<void> {
    const lines = items.map(({ partId, quantity, note }) => ({ partId, quantity, note }));
    const equipment = pick(machine, 'manufacturer', 'model', 'serial');
    await enqueueWrite(quoteWrite, { ...equipment, ...subject, lines, itemCount: lines.length });
    offerPush();
}

export function useQuoteRequest({ id: listId, name, items }: PartsList): QuoteRequesting {
    const unsent = useQueuedWrites(quoteWrite).find(({ payload }) => payload.listId === listId);
    const recent = useRecentQuote(listId);

    // The question and the quote are made from the same items, however the list changes meanwhile.
    async function request(): Promise<void> {
        if (!(await confirmFit(map(items, 'part'), fit.quoteAnyway))) return;
        const machine = machineInHand();
        const lines = items.map(({ quantity, part }) => quotes.line(quantity, part.partNumber, part.active));
        const message = quotes.confirmMessage(name, lines) + (machine ? `\n\n${machines.quoteIsFor(machine)}` : '');
        if (await askToConfirm({ title: quotes.confirmTitle, message, confirmLabel: quotes.confirm })) {
            await queueQuote({ listId, listName: name }, items, machine);
        }
    }

    return { unsent, recent, request: () => void request().catch(showFailure) };
}
