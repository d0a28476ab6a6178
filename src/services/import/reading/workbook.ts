import path from 'node:path';

import find from 'lodash/find';
import once from 'lodash/once';

import { OperatorError } from '../../../errors';
import { fillMergedCells, findMergedCells } from './mergedCells';
import type { SheetFile } from './sheet';
import { CellText, type CellStyles, readWorksheet, type SharedTexts } from './worksheet';
import { openXmlArchive, type XmlArchive, type XmlHandlers } from './xmlArchive';

const MAX_UNPACKED_MEGABYTES = 500;
const MAX_SHEETS = 100;

// Sheets are streamed, but these parts are held in memory.
const MAX_TEXT_MEGABYTES = 100;
const MAX_TEXTS = 2_000_000;
const MAX_OUTLINE_MEGABYTES = 10;

interface Outline {
    sheets: { name: string; part: string; isHidden: boolean }[];
    countsFrom1904: boolean;
}

function refuseSize(limit: string): never {
    throw new OperatorError(
        `The workbook is too large: it has over ${limit}. Save it as "CSV UTF-8", which has no limit.`
    );
}

async function readPart(archive: XmlArchive, name: string, megabytes: number, handlers: XmlHandlers): Promise<void> {
    if (archive.sizeOf(name) > megabytes * 2 ** 20) refuseSize(`${megabytes} MB in ${name}`);
    const chunks = archive.scan(name, handlers);
    while (!(await chunks.next()).done);
}

async function readOutline(archive: XmlArchive): Promise<Outline> {
    const parts = new Map<string | undefined, string>();
    await readPart(archive, 'xl/_rels/workbook.xml.rels', MAX_OUTLINE_MEGABYTES, {
        open: (_name, { Id, Target = '' }) => parts.set(Id, path.posix.resolve('/xl', Target).slice(1))
    });
    const outline: Outline = { sheets: [], countsFrom1904: false };
    await readPart(archive, 'xl/workbook.xml', MAX_OUTLINE_MEGABYTES, {
        open(element, { name = '', state = 'visible', date1904, ...others }) {
            if (element === 'workbookPr') outline.countsFrom1904 ||= date1904 === '1' || date1904 === 'true';
            if (element !== 'sheet') return;
            // Excel calls it r:id, but the prefix is each writer's own choice.
            const id = find(others, (_value, attribute) => attribute.endsWith(':id'));
            outline.sheets.push({ name, part: parts.get(id) ?? '', isHidden: state !== 'visible' });
        }
    });
    if (outline.sheets.length > MAX_SHEETS) refuseSize(`${MAX_SHEETS} sheets`);
    return outline;
}

/** Packed into one buffer, since as strings they would take several times the memory. */
async function readSharedTexts(archive: XmlArchive): Promise<SharedTexts> {
    const part = 'xl/sharedStrings.xml';
    const packed = Buffer.alloc(Math.min(archive.sizeOf(part), MAX_TEXT_MEGABYTES * 2 ** 20));
    const starts = new Uint32Array(MAX_TEXTS + 1);
    const text = new CellText();
    let count = 0;
    let end = 0;
    await readPart(archive, part, MAX_TEXT_MEGABYTES, {
        open: (name) => text.open(name),
        text: (piece) => text.add(piece),
        close(name) {
            text.close(name);
            if (name !== 'si') return;
            if (++count > MAX_TEXTS) refuseSize(`${MAX_TEXTS} different texts`);
            end += packed.write(text.take(), end);
            starts[count] = end;
        }
    });
    return (index) => (index >= 0 && index < count ? packed.toString('utf8', starts[index], starts[index + 1]) : '');
}

/** The number format of each cell style: a pattern, or the id of a built-in one. */
async function readFormats(archive: XmlArchive): Promise<CellStyles['formats']> {
    const patterns = new Map<string, string | undefined>();
    const formats: CellStyles['formats'] = [];
    let isInCellStyles = false;
    await readPart(archive, 'xl/styles.xml', MAX_OUTLINE_MEGABYTES, {
        open(name, { numFmtId = '0', formatCode }) {
            if (name === 'numFmt') patterns.set(numFmtId, formatCode);
            if (name === 'cellXfs') isInCellStyles = true;
            if (name === 'xf' && isInCellStyles) formats.push(patterns.get(numFmtId) ?? Number(numFmtId));
        },
        close: (name) => (isInCellStyles &&= name !== 'cellXfs')
    });
    return formats;
}

export async function openWorkbook(file: string): Promise<SheetFile> {
    const archive = await openXmlArchive(file);
    try {
        if (archive.totalSize > MAX_UNPACKED_MEGABYTES * 2 ** 20) refuseSize(`${MAX_UNPACKED_MEGABYTES} MB unpacked`);
        const { sheets, countsFrom1904 } = await readOutline(archive);
        const styles = { countsFrom1904, formats: await readFormats(archive) };
        const sharedTexts = await readSharedTexts(archive);
        return {
            sheets: sheets.map(({ part, ...sheet }) => {
                const mergedCells = once(() => findMergedCells(archive.textOf(part)));
                return {
                    ...sheet,
                    async *read() {
                        const batches = readWorksheet((handlers) => archive.scan(part, handlers), sharedTexts, styles);
                        yield* fillMergedCells(batches, await mergedCells());
                    }
                };
            }),
            close: archive.close
        };
    } catch (error) {
        archive.close();
        throw error;
    }
}
