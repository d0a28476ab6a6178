import type { Generated } from 'kysely';

export interface DiagramsTables {
    manualReadings: {
        manualId: string;
        status: Generated<'waiting' | 'reading' | 'done' | 'failed'>;
        pagesRead: Generated<number>;
        pages: number;
        problem: string | null;
        claimKey: string | null;
        claimedUntil: string | null;
    };
    manualScans: { manualId: string; page: number; text: string; angle: number; lines: string };
    diagrams: {
        id: Generated<string>;
        manualId: string;
        page: number;
        title: string;
        thumbnailUrl: string;
        tablePages: number[];
        active: Generated<boolean>;
        corrected: Generated<boolean>;
    };
    diagramRows: { diagramId: string; position: number; label: string; printedNumber: string; description: string };
    diagramMarks: {
        id: Generated<string>;
        diagramId: string;
        label: string;
        x: number;
        y: number;
        width: Generated<number>;
        height: Generated<number>;
        active: Generated<boolean>;
        addedByEditor: Generated<boolean>;
    };
}
