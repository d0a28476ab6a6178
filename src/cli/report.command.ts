import type { Command } from 'commander';

import { missesAsCsv, trimMisses } from '../services/misses/misses.service';
import { withRuntime } from './lifecycle';

export function addReportCommand(program: Command): void {
    program
        .command('report')
        .description('print a report as CSV')
        .command('misses')
        .description('the searches, codes and plates that found nothing, commonest first')
        .action(() =>
            withRuntime(async ({ database }) => {
                await trimMisses(database.system);
                process.stdout.write(await missesAsCsv(database.system));
            })
        );
}
