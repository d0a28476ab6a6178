import type { Command } from 'commander';

import { readSettings } from '../config/settings';
import { serveConsole, startConsole } from '../console/console.server';
import type { RunningServer } from '../server';
import { editorUrlOf, postgresEditor } from '../services/editor/editorSql';
import { stopRequested, withRuntime } from './lifecycle';

async function serveUntilStopped(server: RunningServer): Promise<void> {
    const stopped = stopRequested();
    console.log(`The console is at ${server.url}`);
    await stopped;
    await server.stop();
}

async function runConsole(): Promise<void> {
    const settings = readSettings(process.env);
    const editorUrl = editorUrlOf(settings);
    // On PostgreSQL it never signs in as the owner, so an editor needs only their own password.
    if (editorUrl) await serveUntilStopped(await serveConsole(await postgresEditor(editorUrl), settings.CONSOLE_PORT));
    else await withRuntime(async (runtime) => serveUntilStopped(await startConsole(runtime)), settings);
}

export function addConsoleCommand(program: Command): void {
    program.command('console').description("serve the catalogue's admin console on this machine").action(runConsole);
}
