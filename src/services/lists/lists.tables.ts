import type { Generated } from 'kysely';

export interface ListsTables {
    lists: {
        id: Generated<string>;
        ownerId: Generated<string>;
        name: string;
        createdAt: Generated<string>;
        updatedAt: Generated<string>;
    };
    listItems: {
        id: Generated<string>;
        listId: string;
        partId: string;
        quantity: Generated<number>;
        note: Generated<string>;
        position: number;
    };
}
