import type { Generated, GeneratedAlways } from 'kysely';

import type { Manual, ManualType } from '../../../contract/manuals.contract';

export interface ManualsTables {
    manuals: {
        id: Generated<string>;
        manufacturerId: string;
        title: string;
        type: ManualType;
        active: Generated<boolean>;
        sourceFile: string | null;
        status: Generated<'waiting' | 'reading' | 'ready' | 'failed'>;
        problem: string | null;
        readingSince: string | null;
        sha256: string | null;
        blockHashes: string[] | null;
        sizeBytes: number | null;
        pages: number | null;
        coverUrl: string | null;
        hasText: boolean | null;
        indexVersion: Generated<number>;
        contentVersion: Generated<number>;
        createdAt: Generated<string>;
        updatedAt: Generated<string>;
        listed: GeneratedAlways<boolean>;
    };
    manualModels: { manualId: string; modelId: string };
    manualPages: { manualId: string; page: number; text: string };
    manualTerms: {
        term: string;
        manualId: string;
        pages: number[];
        weights: Generated<number[]>;
        lines: Generated<number[]>;
        best: Generated<number>;
    };
    manualNumbers: { manualId: string; key: string; unless: Generated<string[]>; pages: number[] };
    manualRevisions: { manualId: string; sha256: string; texts: string[]; replacedAt: Generated<string> };
    manualNames: { manualId: string; names: string };
    retiredManualFiles: { sha256: string; retiredAt: Generated<string> };
    manualSummaries: Manual;
}
