#!/usr/bin/env node
/* eslint-disable @typescript-eslint/no-require-imports */
import { Command, CommanderError } from 'commander';

import { OperatorError, Refusal } from '../errors';

type AddCommands = (program: Command) => void;

// Only the named command is loaded, so that a stock import every few minutes does not wait for the server's code.
const commandFiles: [names: string[], load: () => AddCommands][] = [
    [['serve'], () => require('./serve.command').addServeCommand],
    [['demo'], () => require('./demo.command').addDemoCommand],
    [['import'], () => require('./import.command').addImportCommand],
    [['report'], () => require('./report.command').addReportCommand],
    [['console'], () => require('./console.command').addConsoleCommand],
    [['agent', 'reset-code'], () => require('./accounts.command').addAccountsCommands],
    [['backup', 'restore'], () => require('./backup.command').addBackupCommands],
    [['doctor'], () => require('./doctor.command').addDoctorCommand]
];

function report(error: unknown): number {
    if (error instanceof CommanderError) return error.exitCode === 0 ? 0 : 2;
    console.error(error instanceof OperatorError || error instanceof Refusal ? error.message : error);
    return error instanceof OperatorError ? error.exitCode : 1;
}

const program = new Command('spares').description('The Spare Parts Catalog server and its tools').exitOverride();
const named = commandFiles.find(([names]) => names.includes(process.argv[2] ?? ''));
for (const [, load] of named ? [named] : commandFiles) load()(program);

program.parseAsync().catch((error: unknown) => {
    process.exitCode = report(error);
});
