import sortBy from 'lodash/sortBy';

import type { StoredWrite } from './write';

/** The part of AsyncStorage that the queue uses. */
export interface KeyValueStorage {
    getAllKeys(): Promise<readonly string[]>;
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
}

export const WRITE_KEY_PREFIX = 'write:';

/** One account's unsent writes, oldest first. Each has a key of its own, so browser tabs never overwrite each other. */
export class WriteJournal {
    writes: StoredWrite[] = [];
    private readonly prefix: string;
    private turns: Promise<unknown> = Promise.resolve();

    constructor(
        private readonly storage: KeyValueStorage,
        accountId: string,
        private readonly onChange: () => void
    ) {
        this.prefix = `${WRITE_KEY_PREFIX}${accountId}:`;
    }

    load(): Promise<void> {
        return this.inTurn(async () => {
            const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
            const values = await Promise.all(keys.map((key) => this.storage.getItem(key)));
            const writes = values.flatMap((value): StoredWrite[] => (value ? [JSON.parse(value)] : []));
            return sortBy(writes, 'queuedAt', 'id');
        });
    }

    append(draft: Omit<StoredWrite, 'queuedAt'>): Promise<void> {
        return this.inTurn(async () => {
            const write = { ...draft, queuedAt: Math.max(Date.now(), (this.writes.at(-1)?.queuedAt ?? 0) + 1) };
            await this.storage.setItem(this.prefix + write.id, JSON.stringify(write));
            return [...this.writes, write];
        });
    }

    /** Does not bring back a write that another tab has sent or discarded. */
    amend(id: string, change: Partial<Pick<StoredWrite, 'payload' | 'refusal'>>): Promise<void> {
        return this.inTurn(async () => {
            const stored = await this.storage.getItem(this.prefix + id);
            if (!stored) return this.without(id);
            const amended: StoredWrite = { ...JSON.parse(stored), ...change };
            await this.storage.setItem(this.prefix + id, JSON.stringify(amended));
            return this.writes.map((write) => (write.id === id ? amended : write));
        });
    }

    /** Puts `next` in a write's place, whether or not that write is still here. */
    replace(id: string, next: StoredWrite): Promise<void> {
        return this.inTurn(async () => {
            await this.storage.setItem(this.prefix + next.id, JSON.stringify(next));
            await this.storage.removeItem(this.prefix + id);
            return sortBy([...this.without(id), next], 'queuedAt', 'id');
        });
    }

    remove(id: string): Promise<void> {
        return this.inTurn(async () => {
            await this.storage.removeItem(this.prefix + id);
            return this.without(id);
        });
    }

    private without(id: string): StoredWrite[] {
        return this.writes.filter((write) => write.id !== id);
    }

    // One change at a time, and memory follows storage: nothing is shown or sent that a restart would forget.
    private inTurn(change: () => Promise<StoredWrite[]>): Promise<void> {
        const turn = this.turns.then(async () => {
            this.writes = await change();
            this.onChange();
        });
        this.turns = turn.catch(() => undefined);
        return turn;
    }
}
