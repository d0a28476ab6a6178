import type { Diagram } from '@contract/diagrams.contract';
import type { ManualLink } from '@contract/manuals.contract';
import type { PartSummary } from '@contract/parts.contract';
import { searchKey } from '@contract/searchKey';
import uniqBy from 'lodash/uniqBy';

/** One part that a manual names: by a row of a drawing's table, or by a number in its text. */
export interface PagePart {
    /** What its callouts or its printed number say when pressed. An item's several parts share it. */
    key: string;
    /** Left out when the catalogue lacks the number. */
    part?: PartSummary;
    /** The printed number, when the part is its successor. */
    replaces?: string | null;
    row?: { label: string; printedNumber: string; description: string; page: number; isDrawn: boolean };
}

/** No printed number's key has a colon. */
export function calloutKey(diagramIndex: number, label: string): string {
    return `${diagramIndex}:${label}`;
}

function partsOfDiagram({ page, rows }: Diagram, index: number): PagePart[] {
    return rows.flatMap(({ parts, marks, ...printed }) => {
        const entry = { key: calloutKey(index, printed.label), row: { ...printed, page, isDrawn: marks.length > 0 } };
        const isPrinted = ({ partNumber }: PartSummary): boolean =>
            [printed.printedNumber, ...printed.printedNumber.split('/')].map(searchKey).includes(searchKey(partNumber));
        const catalogued = parts.map((part) => ({
            ...entry,
            part,
            replaces: isPrinted(part) ? null : printed.printedNumber
        }));
        return catalogued.length > 0 ? catalogued : [entry];
    });
}

function partsOfLink({ key, parts }: ManualLink): PagePart[] {
    return parts.map((linked) => ({ key, ...linked }));
}

/** The rows of the drawings and tables on a page, and then any other catalogue numbers that it prints. */
export function partsOnPage(diagrams: Diagram[], links: ManualLink[], page: number): PagePart[] {
    const listed = diagrams.flatMap((diagram, index) =>
        diagram.page === page || diagram.tablePages.includes(page) ? partsOfDiagram(diagram, index) : []
    );
    // Two drawings may share a table. Its row is given once, from the drawing that shows it.
    const nameOf = ({ row, part }: PagePart): string => `${row?.label} ${row?.printedNumber} ${part?.id}`;
    const drawn = new Map(listed.filter(({ row }) => row?.isDrawn).map((entry) => [nameOf(entry), entry]));
    const printed = links.filter(({ pages }) => pages.includes(page)).flatMap(partsOfLink);
    return [
        ...uniqBy(listed, nameOf).map((entry) => drawn.get(nameOf(entry)) ?? entry),
        ...uniqBy(printed, 'part.id').filter(({ part }) => !listed.some((entry) => entry.part?.id === part?.id))
    ];
}

/** The parts behind the marks that a tap may have meant, in the same order. */
export function partsPressed(diagrams: Diagram[], links: ManualLink[], keys: string[]): PagePart[] {
    return [...new Set(keys)].flatMap((key) => {
        const index = parseInt(key);
        const drawn = diagrams[index] ? partsOfDiagram(diagrams[index], index) : [];
        return [
            ...drawn.filter((entry) => entry.key === key),
            ...links.filter((link) => link.key === key).flatMap(partsOfLink)
        ];
    });
}
