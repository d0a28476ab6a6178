import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

import type { ContactPref, QuoteLine } from '../../../contract/requests.contract';
import type { Outcome, RequestKind, RequestStatus } from '../../../contract/requestStatus';

export interface RequestsTables {
    requests: {
        id: Generated<string>;
        number: GeneratedAlways<string>;
        kind: RequestKind;
        ref: GeneratedAlways<string>;
        ownerId: Generated<string | null>;
        status: Generated<RequestStatus>;
        outcome: Outcome | null;
        assigneeId: string | null;
        revision: Generated<number>;
        searchText: GeneratedAlways<string | null>;
        agentNote: string | null;
        createdAt: Generated<string>;
        updatedAt: Generated<string>;
        manufacturer: Generated<string>;
        model: Generated<string>;
        serial: string | null;
        description: Generated<string>;
        quantity: number | null;
        contactPref: ContactPref | null;
        phone: string | null;
        photoUrls: Generated<string[]>;
        identifiedPartId: string | null;
        listId: string | null;
        listName: Generated<string>;
        snapshot: ColumnType<QuoteLine[], string | undefined, never>;
        itemCount: GeneratedAlways<number>;
    };
}
