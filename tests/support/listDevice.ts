import { randomUUID } from 'node:crypto';

import type { Session } from '../../contract/accounts.contract';
import type { PartsList } from '../../contract/lists.contract';
import { failureOf, sendRequest } from '../../mobile/src/services/apiClient';
import { type ListEdit, withUnsentEdits } from '../../mobile/src/services/lists/listEdits';
import { listsKey, syncLists } from '../../mobile/src/services/lists/listSync';
import { listWriteKind } from '../../mobile/src/services/lists/listWrite';
import { writesOfKind } from '../../mobile/src/services/writes/write';
import type { WriteContext } from '../../mobile/src/services/writes/writeContext';
import { WriteQueue } from '../../mobile/src/services/writes/writeQueue';
import { PACKAGE_ROOT } from '../../src/config/paths';
import { eventually } from './eventually';
import { memoryStorage } from './memoryStorage';

// The app's own copy, which is installed in its workspace.
const { QueryClient } = jest.requireActual(
    require.resolve('@tanstack/react-query', { paths: [`${PACKAGE_ROOT}/mobile`] })
);

export const SIGNALS = ['good', 'none', 'answers lost'] as const;

/** A phone in Node: the app's own write queue, cache and list sync, over storage that outlives a restart. */
export class ListDevice {
    signal: (typeof SIGNALS)[number] = 'good';
    queue!: WriteQueue<WriteContext>;
    private context!: WriteContext;
    private readonly storage = memoryStorage();
    private readonly kind = listWriteKind(() => this.queue.store.getState().writes);

    constructor(
        private readonly url: string,
        private readonly session: Session
    ) {}

    /** Starts the app. If it was running, it is killed first, and only what it had stored is left. */
    async launch() {
        const { token, user } = this.session;
        const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
        if (this.context) {
            this.queue.stop();
            queryClient.setQueryData(listsKey(user.id), this.synced());
        }
        const noAnswer = () => Promise.reject(failureOf(0, undefined));
        const call: WriteContext['call'] = async (endpoint, input, idempotencyKey) => {
            if (this.signal === 'none') return noAnswer();
            const isLost = this.signal === 'answers lost' && endpoint.method !== 'get';
            const answer = sendRequest(this.url, endpoint, input, { token, idempotencyKey });
            await answer.catch(() => undefined);
            return isLost || this.context.queryClient !== queryClient ? noAnswer() : answer;
        };
        this.context = { accountId: user.id, token, queryClient, call };
        const { storage, kind, context } = this;
        this.queue = new WriteQueue({ accountId: user.id, storage, kinds: [kind], context, newId: randomUUID });
        await this.queue.load();
        return this;
    }

    get unsent() {
        return writesOfKind(this.queue.store.getState().writes, this.kind);
    }

    /** What its screens show. */
    get lists() {
        return withUnsentEdits(this.synced() ?? [], this.unsent);
    }

    edit(edit: ListEdit) {
        return this.queue.enqueue(this.kind, edit);
    }

    sync() {
        const { queryClient, accountId, call } = this.context;
        return queryClient.prefetchQuery({
            queryKey: listsKey(accountId),
            queryFn: () => syncLists(call, this.synced())
        });
    }

    /** Gets signal, and waits until every edit is sent or refused. */
    async sendAll() {
        this.signal = 'good';
        await eventually(() => {
            this.queue.resume();
            const stuck = this.unsent.filter(({ refusal }) => refusal).map(({ lane }) => lane);
            expect(this.unsent.filter(({ lane }) => !stuck.includes(lane))).toEqual([]);
        });
    }

    private synced() {
        return this.context.queryClient.getQueryData<PartsList[]>(listsKey(this.context.accountId));
    }
}
