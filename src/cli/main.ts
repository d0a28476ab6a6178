#!/usr/bin/env node
import { Command, CommanderError } from 'commander';

import { OperatorError, Refusal } from '../errors';
import { addAccountsCommands } from './accounts.command';
import { addBackupCommands } from './backup.command';
import { addConsoleCommand } from './console.command';
import { addDemoCommand } from './demo.command';
import { addImportCommand } from './import.command';
import { addServeCommand } from './serve.command';

function report(error: unknown): number {
    if (error instanceof CommanderError) return error.exitCode === 0 ? 0 : 2;
    console.error(error instanceof OperatorError || error instanceof Refusal ? error.message : error);
    return error instanceof OperatorError ? error.exitCode : 1;
}

const program = new Command('spares').description('The Spare Parts Catalog server and its tools').exitOverride();
[addServeCommand, addDemoCommand, addImportCommand, addConsoleCommand, addAccountsCommands, addBackupCommands].forEach(
    (add) => add(program)
);

program.parseAsync().catch((error: unknown) => {
    process.exitCode = report(error);
});
