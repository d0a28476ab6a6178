import { SingleBar } from 'cli-progress';
import { Argument, type Command, InvalidArgumentError, Option } from 'commander';

import { quoted } from '../services/import/cells/column';
import { importFile } from '../services/import/import.service';
import {
    DATE_ORDERS,
    DECIMAL_MARKS,
    IMPORT_KINDS,
    type ImportKind,
    type ImportOptions,
    type ImportSummary
} from '../services/import/import.types';
import { withRuntime } from './lifecycle';

const CLEAR_LINE = '\r\x1b[K';

function addMapping(given: string, map: Record<string, string> = {}): Record<string, string> {
    const [, theirs, ours] = /^(.+)=(.+)$/.exec(given) ?? [];
    if (!theirs || !ours) throw new InvalidArgumentError('Write it as THEIRS=OURS, such as "Item ref=part_number".');
    return { ...map, [theirs]: ours.trim() };
}

function printSummary(summary: ImportSummary, dryRun = false): void {
    const { added, changed, unchanged, refused, ignoredHeadings } = summary;
    if (ignoredHeadings.length > 0) {
        console.error(`Ignored columns: ${ignoredHeadings.map(quoted).join(', ')}. To use one, name it with --map.`);
    }
    const counts = `${added} added, ${changed} changed, ${unchanged} unchanged, ${refused} refused.`;
    console.log(dryRun ? `${counts} This was a dry run, so nothing was saved.` : counts);
}

async function runImport(kind: ImportKind, file: string, options: ImportOptions): Promise<void> {
    // It draws only on a terminal, so a scheduler's log stays clean.
    const bar = new SingleBar({ format: '{step} [{bar}] {percentage}%', clearOnComplete: true, linewrap: null });
    const summary = await withRuntime((runtime) => {
        bar.start(1, 0, { step: 'Reading' });
        return importFile(runtime, kind, file, {
            ...options,
            onProgress: (share) => bar.update(share, { step: share < 1 ? 'Reading' : 'Saving' }),
            onRefusal: ({ line, reason }) =>
                console.error(`${process.stderr.isTTY ? CLEAR_LINE : ''}Line ${line}: ${reason}`)
        }).finally(() => bar.stop());
    });
    printSummary(summary, options.dryRun);
    if (summary.refused > 0) process.exitCode = 1;
}

export function addImportCommand(program: Command): void {
    program
        .command('import')
        .description('add to or update the catalogue from a CSV, TSV or xlsx file')
        .addArgument(new Argument('<kind>', 'what the file holds').choices(IMPORT_KINDS))
        .argument('<file>')
        .option('--dry-run', 'check and count every row, and save nothing')
        .option('--map <theirs=ours>', "read one of the file's columns as one of ours; may be repeated", addMapping)
        .option('--sheet <name>', 'the sheet of a workbook to read')
        .addOption(new Option('--dates <order>', 'how to read a date such as 01/02/2027').choices(DATE_ORDERS))
        .addOption(new Option('--decimal <mark>', 'how to read a quantity such as 1.200').choices(DECIMAL_MARKS))
        .action(runImport);
}
