import type { Generated } from 'kysely';

export interface IdempotencyTables {
    idempotencyKeys: {
        userId: string;
        key: string;
        requestHash: Buffer;
        recordId: string | null;
        createdAt: Generated<string>;
    };
    spentKeys: { userId: string; bucket: number; digests: string[] };
}
