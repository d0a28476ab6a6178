import type { Generated, GeneratedAlways } from 'kysely';

import type { PartSummary, Sector, StockState } from '../../../contract/parts.contract';

export interface CatalogueTables {
    manufacturers: {
        id: Generated<string>;
        name: string;
        sector: Generated<Sector>;
        logoUrl: string | null;
        modelCount: GeneratedAlways<number>;
        manualCount: GeneratedAlways<number>;
    };
    models: {
        id: Generated<string>;
        manufacturerId: string;
        name: string;
        code: string | null;
        equipmentType: string | null;
        partCount: GeneratedAlways<number>;
        manualCount: GeneratedAlways<number>;
    };
    spinSets: { id: Generated<string>; frameCount: number; frameUrlPattern: string; createdAt: Generated<string> };
    parts: {
        id: Generated<string>;
        manufacturerId: string;
        partNumber: string;
        name: string;
        description: Generated<string>;
        category: Generated<string>;
        barcodes: Generated<string[]>;
        imageUrls: Generated<string[]>;
        spinSetId: string | null;
        active: Generated<boolean>;
        stockCode: string | null;
        numberKey: GeneratedAlways<string>;
    };
    partReplacements: { partId: string; oldNumber: string; oldKey: GeneratedAlways<string> };
    partModels: { modelId: string; partId: string; note: string | null };
    stock: {
        partId: string;
        quantity: number;
        expectedDate: string | null;
        updatedAt: Generated<string>;
        state: GeneratedAlways<StockState>;
    };
    synonyms: { id: Generated<string>; terms: string[] };
    partSummaries: PartSummary;
}
