import type { Generated, GeneratedAlways } from 'kysely';

import type { RowKind } from './feedCursor';

export interface FeedTables {
    catalogueChanges: {
        id: GeneratedAlways<string>;
        position: string | null;
        mark: string | null;
        kind: RowKind | 'confirmation' | 'everything';
        ids: Generated<string[]>;
        idCount: GeneratedAlways<number>;
        confirmedAt: string | null;
        loggedAt: Generated<string>;
    };
}
