import { type Command, InvalidArgumentError } from 'commander';

import { readSettings } from '../config/settings';
import { examineDeployment } from '../services/monitoring/doctor.service';

function parseAddress(given: string): URL {
    if (/^https?:\/\//.test(given) && URL.canParse(given)) return new URL(given);
    throw new InvalidArgumentError('Write it in full, such as https://parts.example.com.');
}

export function addDoctorCommand(program: Command): void {
    program
        .command('doctor')
        .description('check the deployment that the settings describe, and name what is wrong')
        .option('--url <address>', 'the address that users reach, to check the proxy too', parseAddress)
        .action(async ({ url }: { url?: URL }) => {
            for await (const { level, text } of examineDeployment(readSettings(process.env), url)) {
                console.log(`${level.padEnd(8)} ${text}`);
                if (level === 'problem') process.exitCode = 1;
            }
        });
}
