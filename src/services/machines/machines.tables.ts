import type { Generated } from 'kysely';

export interface MachinesTables {
    machines: {
        id: Generated<string>;
        ownerId: Generated<string>;
        modelId: string | null;
        manufacturer: string;
        model: string;
        name: string;
        serial: Generated<string>;
        note: Generated<string>;
        createdAt: Generated<string>;
        updatedAt: Generated<string>;
    };
}
