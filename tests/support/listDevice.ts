import type { Endpoint, InputOf } from '../../contract/endpoint';
import type { PartsList } from '../../contract/lists.contract';
import { failureOf, type SendOptions } from '../../mobile/src/services/apiClient';
import { type ListEdit, withUnsentEdits } from '../../mobile/src/services/lists/listEdits';
import { listsKey, syncLists } from '../../mobile/src/services/lists/listSync';
import { listWrite, queueListEdit } from '../../mobile/src/services/lists/listWrite';
import { writesOfKind } from '../../mobile/src/services/writes/write';
import { ChatDevice } from './chatDevice';
import { eventually } from './eventually';

export const SIGNALS = ['good', 'none', 'answers lost', 'hanging'] as const;

const noAnswer = () => failureOf(0, undefined);

/** A phone in Node that also keeps lists, with the app's own cache and list sync. */
export class ListDevice extends ChatDevice {
    signal: (typeof SIGNALS)[number] = 'good';
    /** Writes that a hanging link has swallowed. Each may still reach the server, however long ago the app gave up. */
    readonly stragglers: (() => Promise<unknown>)[] = [];
    private readonly timeouts: (() => void)[] = [];

    override async call<E extends Endpoint>(endpoint: E, input: InputOf<E>, options?: SendOptions) {
        if (this.signal === 'none' && endpoint.method === 'get') throw noAnswer();
        return super.call(endpoint, input, options);
    }

    protected override async transmit<Answer>(deliver: () => Promise<Answer>, aborting: AbortSignal) {
        const { signal } = this;
        if (signal === 'none') throw noAnswer();
        if (signal === 'hanging') {
            this.stragglers.push(() => deliver().catch(() => undefined));
            await new Promise<void>((resolve) => this.timeouts.push(resolve));
            throw noAnswer();
        }
        const answer = deliver();
        await answer.catch(() => undefined);
        if (signal === 'answers lost' || aborting.aborted) throw noAnswer();
        return answer;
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
        this.timeouts.splice(0).forEach((timeOut) => timeOut());
        await eventually(() => {
            this.queue.resume();
            expect(this.unsent.filter(({ refusal, heldBy }) => !refusal && !heldBy)).toEqual([]);
        });
    }

    private synced(): PartsList[] | undefined {
        return this.queryClient.getQueryData(listsKey(this.session.user.id));
    }
}
