import type { Endpoint, InputOf } from '../../contract/endpoint';
import type { PartsList } from '../../contract/lists.contract';
import { failureOf, type SendOptions } from '../../mobile/src/services/apiClient';
import { type ListEdit, withUnsentEdits } from '../../mobile/src/services/lists/listEdits';
import { listsKey, syncLists } from '../../mobile/src/services/lists/listSync';
import { listWrite, queueListEdit } from '../../mobile/src/services/lists/listWrite';
import { writesOfKind } from '../../mobile/src/services/writes/write';
import { ChatDevice } from './chatDevice';
import { eventually } from './eventually';

export const SIGNALS = ['good', 'none', 'answers lost'] as const;

/** A phone in Node that also keeps lists, with the app's own cache and list sync. */
export class ListDevice extends ChatDevice {
    signal: (typeof SIGNALS)[number] = 'good';

    override async call<E extends Endpoint>(endpoint: E, input: InputOf<E>, options?: SendOptions) {
        if (this.signal === 'none') throw failureOf(0, undefined);
        const answer = super.call(endpoint, input, options);
        if (this.signal === 'good' || endpoint.method === 'get') return answer;
        await answer.catch(() => undefined);
        throw failureOf(0, undefined);
    }

    /** Kills the app and starts it again, with only what it had stored. */
    async launch() {
        this.restart();
        await this.queue.load();
        return this;
    }

    get unsentEdits() {
        return writesOfKind(this.unsent, listWrite);
    }

    /** What its screens show. */
    get lists() {
        return withUnsentEdits(this.synced() ?? [], this.unsentEdits);
    }

    edit(edit: ListEdit) {
        return queueListEdit(this.queue, edit);
    }

    sync() {
        return this.queryClient.prefetchQuery({
            queryKey: listsKey(this.session.user.id),
            queryFn: () => syncLists((endpoint, input) => this.call(endpoint, input), this.synced())
        });
    }

    /** Gets signal, and waits until every write is sent, refused or held by a refusal. */
    async sendAll() {
        this.signal = 'good';
        await eventually(() => {
            this.queue.resume();
            expect(this.unsent.filter(({ refusal, heldBy }) => !refusal && !heldBy)).toEqual([]);
        });
    }

    private synced(): PartsList[] | undefined {
        return this.queryClient.getQueryData(listsKey(this.session.user.id));
    }
}
