export interface IdempotencyTables {
    idempotencyKeys: { userId: string; key: string; requestHash: Buffer; recordId: string | null };
}
