import type { Generated } from 'kysely';

import type { Role } from '../../../contract/accounts.contract';

export interface AccountsTables {
    users: {
        id: Generated<string>;
        role: Role;
        email: string;
        displayName: string;
        companyName: string;
        phone: string | null;
        contactEmail: string;
        pushEnabled: Generated<boolean>;
        createdAt: Generated<string>;
        removedAt: string | null;
    };
    credentials: { userId: string; passwordHash: string; resetCodeHash: Buffer | null; resetExpiresAt: string | null };
    resetCodeIssues: {
        id: Generated<string>;
        customerId: string | null;
        agentId: string | null;
        createdAt: Generated<string>;
    };
    knownOrigins: { userId: string; originHash: Buffer; lastUsedAt: Generated<string> };
    sessions: { id: Generated<string>; userId: string; tokenHash: Buffer; lastUsedAt: Generated<string> };
}
