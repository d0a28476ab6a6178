import { createInterface } from 'node:readline';

import type { Command } from 'commander';
import { z } from 'zod';

import { displayNameField, emailField, newPasswordField } from '../../contract/accounts.contract';
import { UsageError } from '../errors';
import { addAgent, removeAgent } from '../services/accounts/agents.service';
import { issueResetCode, RESET_CODE_MINUTES } from '../services/accounts/passwords.service';
import { withRuntime } from './lifecycle';

const newAgent = z.object({ email: emailField, displayName: displayNameField, password: newPasswordField });

function parseArguments<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
    const parsed = schema.safeParse(value);
    if (!parsed.success) throw new UsageError(z.prettifyError(parsed.error));
    return parsed.data;
}

async function readPassword(): Promise<string> {
    if (process.stdin.isTTY) process.stderr.write('Password: ');
    // With no output stream, a terminal does not echo what is typed.
    const lines = createInterface({ input: process.stdin, terminal: process.stdin.isTTY });
    const first = await lines[Symbol.asyncIterator]().next();
    lines.close();
    return first.done ? '' : first.value;
}

export function addAccountsCommands(program: Command): void {
    const agent = program.command('agent').description("manage the supplier's support agents");
    agent
        .command('add <email>')
        .description('make an agent; the password is read from standard input')
        .requiredOption('--name <name>', 'the name that customers see')
        .action(async (email: string, { name }: { name: string }) => {
            const details = parseArguments(newAgent, { email, displayName: name, password: await readPassword() });
            await withRuntime(({ database }) => addAgent(database.system, details));
            console.log(`${details.email} can now sign in as an agent.`);
        });
    agent
        .command('remove <email>')
        .description('sign an agent out everywhere, stop their pushes and release their conversations')
        .action(async (given: string) => {
            const email = parseArguments(emailField, given);
            await withRuntime(({ database }) => removeAgent(database.system, email));
            console.log(`${email} is no longer an agent.`);
        });
    program
        .command('reset-code <email>')
        .description('print a one-time code that "Forgot password" accepts')
        .action(async (given: string) => {
            const email = parseArguments(emailField, given);
            console.log(await withRuntime(({ database }) => issueResetCode(database.system, email)));
            console.error(
                `Give this only to the owner of ${email}. It works once, within ${RESET_CODE_MINUTES} minutes.`
            );
        });
}
