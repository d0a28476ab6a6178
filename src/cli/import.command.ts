import { SingleBar } from 'cli-progress';
import { Argument, type Command, InvalidArgumentError, Option } from 'commander';

import { OperatorError } from '../errors';
import { quoted } from '../services/import/cells/column';
import { importFile } from '../services/import/import.service';
import {
    DATE_ORDERS,
    DECIMAL_MARKS,
    IMPORT_KINDS,
    type ImportKind,
    type ImportOptions,
    type ImportSummary,
    type Remark,
    type Tally
} from '../services/import/import.types';
import { lowerPriority } from '../work/lowPriority';
import { stopRequested, withRuntime } from './lifecycle';

const CLEAR_LINE = '\r\x1b[K';

const TALLY_LINES: Record<Tally, (count: number) => string> = {
    negative: (count) => `Negative quantities taken as 0: ${count}.`,
    fraction: (count) => `Fractional quantities rounded down: ${count}.`,
    atLeast: (count) => `Quantities such as "10+" taken at their lowest: ${count}.`,
    exponent: (count) => `Quantities written with an exponent: ${count}.`,
    repeatedQuantity: (count) =>
        `Repeated rows counted only once: ${count}. To add up separate locations, use --map THEIRS=location.`,
    refusedPicture: (count) => `Pictures refused: ${count}.`,
    notPdf: (count) => `Files passed over because they are not PDFs: ${count}.`,
    stockLeftOut: (count) =>
        `The file leaves out ${count} stocked ${count === 1 ? 'part' : 'parts'}, whose stock stays as it was. ` +
        'If the file is everything, add --complete to make that 0.',
    stockEmptied: (count) => `Stocked parts left out of the file and set to 0: ${count}.`,
    withdrawn: (count) => `Parts left out of the file and withdrawn: ${count}.`,
    stillWithdrawn: (count) =>
        `Parts in the file that stay withdrawn: ${count}. To supply them again, add --set active=yes.`
};

function addMapping(given: string, map: Record<string, string> = {}): Record<string, string> {
    const [, theirs, ours] = /^(.+)=(.+)$/.exec(given) ?? [];
    if (!theirs || !ours) throw new InvalidArgumentError('Write it as THEIRS=OURS, such as "Item ref=part_number".');
    return { ...map, [theirs]: ours.trim() };
}

function addConstant(given: string, set: Record<string, string> = {}): Record<string, string> {
    const [, column, value = ''] = /^(.+?)=(.*)$/s.exec(given) ?? [];
    if (!column) throw new InvalidArgumentError('Write it as COLUMN=VALUE, such as "manufacturer=Norvale".');
    return { ...set, [column.trim()]: value };
}

function printSummary(summary: ImportSummary, dryRun = false): void {
    const { added, changed, unchanged, refused, tallies, ignoredHeadings } = summary;
    if (ignoredHeadings.length > 0) {
        console.error(`Ignored columns: ${ignoredHeadings.map(quoted).join(', ')}. To use one, name it with --map.`);
    }
    for (const [what, count] of Object.entries(tallies)) console.log(TALLY_LINES[what as Tally](count));
    const counts = `${added} added, ${changed} changed, ${unchanged} unchanged, ${refused} refused.`;
    console.log(dryRun ? `${counts} This was a dry run, so nothing was saved.` : counts);
}

function printAboveBar(text: string): void {
    console.error(`${process.stderr.isTTY ? CLEAR_LINE : ''}${text}`);
}

function printRemark({ line, filedAs, reason }: Remark): void {
    printAboveBar(`${filedAs ? JSON.stringify(filedAs) : `Line ${line}`}: ${reason}`);
}

/** Lets the file in hand be finished or cleared away. The other kinds are one transaction, and are simply ended. */
function stopSignalFor(kind: ImportKind): AbortSignal | undefined {
    if (kind !== 'manuals' && kind !== 'spins') return undefined;
    const stopping = new AbortController();
    void stopRequested().then(() => stopping.abort(new OperatorError('Stopped. Run the import again to finish it.')));
    return stopping.signal;
}

async function runImport(kind: ImportKind, file: string, options: ImportOptions): Promise<void> {
    // It often runs beside a node, whose chat and search come first.
    lowerPriority(process.pid);
    // It draws only on a terminal, so a scheduler's log stays clean.
    const bar = new SingleBar({ format: '{step} [{bar}] {percentage}%', clearOnComplete: true, linewrap: null });
    const summary = await withRuntime((runtime) => {
        bar.start(1, 0, { step: 'Reading' });
        return importFile(runtime, kind, file, {
            ...options,
            signal: stopSignalFor(kind),
            onProgress: (share) => bar.update(share, { step: share < 1 ? 'Reading' : 'Saving' }),
            onRefusal: printRemark,
            onWarning: printRemark,
            onManual: ({ filedAs, outcome, type, title }) =>
                printAboveBar(`${JSON.stringify(filedAs)}: ${outcome} the ${type} manual ${quoted(title)}.`)
        }).finally(() => bar.stop());
    });
    printSummary(summary, options.dryRun);
    if (summary.refused > 0) process.exitCode = 1;
}

export function addImportCommand(program: Command): void {
    program
        .command('import')
        .description('add to or update the catalogue from a CSV, TSV or xlsx file, or a folder of manuals')
        .addArgument(new Argument('<kind>', 'what the file holds').choices(IMPORT_KINDS))
        .argument('<file>', 'for manuals, also a folder of PDFs filed as Maker/Model/name.pdf or Maker/name.pdf')
        .option('--dry-run', 'check and count every row, and save nothing')
        .option('--map <theirs=ours>', "read one of the file's columns as one of ours; may be repeated", addMapping)
        .option('--set <column=value>', 'give every row this value; may be repeated', addConstant)
        .option('--encoding <name>', 'the encoding of a text file, such as windows-1252 or utf-16le (default: utf-8)')
        .option('--complete', 'the file is everything: stock left out becomes 0, and parts left out are withdrawn')
        .option('--force', 'with --complete, take a file that looks cut off')
        .option('--sheet <name>', 'the sheet of a workbook to read')
        .addOption(new Option('--dates <order>', 'how to read a date such as 01/02/2027').choices(DATE_ORDERS))
        .addOption(new Option('--decimal <mark>', 'how to read a quantity such as 1.200').choices(DECIMAL_MARKS))
        .action(runImport);
}
