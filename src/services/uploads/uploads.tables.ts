import type { Generated } from 'kysely';

export interface UploadsTables {
    uploads: { id: string; ownerId: string; expiresAt: Generated<string | null> };
    uploadUses: { uploadId: string; customerId: string };
    strayUploadFiles: { id: string; removeAt: Generated<string> };
}
