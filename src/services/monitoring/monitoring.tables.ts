import type { Generated } from 'kysely';

/** `untrusted_proxy` is a run of forwarded requests that reached a node whose TRUSTED_PROXIES is 0. */
export type EventName = 'stock_import' | 'untrusted_proxy';

export interface MonitoringTables {
    latestEvents: { name: EventName; happenedAt: Generated<string> };
}
