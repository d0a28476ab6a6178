import { randomBytes, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import express, { type ErrorRequestHandler, type Express, type RequestHandler } from 'express';
import { z } from 'zod';

import { PACKAGE_ROOT } from '../config/paths';
import { OperatorError } from '../errors';
import { pageHeaders } from '../middleware/security.middleware';
import type { Runtime } from '../runtime';
import type { RunningServer } from '../server';
import { type EditorSql, editorUrlOf, embeddedEditor, postgresEditor } from '../services/editor/editorSql';

const LOOPBACK = '127.0.0.1';
const PAGE_DIR = path.join(PACKAGE_ROOT, 'dist', 'console');

const statement = z.object({ sql: z.string(), parameters: z.array(z.unknown()).default([]) });

// Prisma Studio's protocol. It lints SQL through "query" when told that "sql-lint" is not supported.
const studioRequest = z.discriminatedUnion('procedure', [
    z.object({ procedure: z.literal('query'), query: statement }),
    z.object({ procedure: z.literal('transaction'), queries: z.array(statement) })
]);

function answerStudio(editor: EditorSql): RequestHandler {
    return async (request, response) => {
        const { data } = studioRequest.safeParse(request.body);
        if (!data) return void response.json([{ name: 'Error', message: 'That request is not supported.' }]);
        try {
            const results = await editor.run(data.procedure === 'query' ? [data.query] : data.queries);
            response.json([null, data.procedure === 'query' ? results[0] : results]);
        } catch (error) {
            const { name, message } = error as Error;
            response.json([{ name, message }]);
        }
    };
}

function requireToken(token: string): RequestHandler {
    const expected = Buffer.from(token);
    return (request, response, next) => {
        const given = Buffer.from(request.path.split('/')[1] ?? '');
        if (given.length === expected.length && timingSafeEqual(given, expected)) return next();
        response.status(403).type('text').send('Open the address that was printed when the console started.');
    };
}

const reportProblem: ErrorRequestHandler = (error: Error & { status?: number }, _request, response, _next) => {
    response
        .status(error.status ?? 500)
        .type('text')
        .send(error.message);
};

// The token is in the path, not a cookie, since a browser sends cookies to every port of a host.
function createConsoleApp(editor: EditorSql, token: string): Express {
    return express()
        .use(pageHeaders(), requireToken(token))
        .post(`/${token}/query`, express.json({ limit: '5mb' }), answerStudio(editor))
        .use(`/${token}`, express.static(PAGE_DIR))
        .use(reportProblem);
}

/** Serves the console on loopback. Its URL holds a token that lasts until it stops. */
export async function serveConsole(editor: EditorSql, port: number): Promise<RunningServer> {
    const token = randomBytes(24).toString('hex');
    const http = createServer(createConsoleApp(editor, token));
    await once(http.listen(port, LOOPBACK), 'listening').catch(async (error: Error) => {
        await editor.close();
        throw new OperatorError(`The console cannot listen on port ${port}. Set CONSOLE_PORT. (${error.message})`);
    });
    return {
        url: `http://${LOOPBACK}:${(http.address() as AddressInfo).port}/${token}/`,
        async stop() {
            http.close().closeAllConnections();
            await editor.close();
        }
    };
}

/** The console beside a running server, which on the embedded database is the only way to have both. */
export async function startConsole({ settings, database }: Runtime): Promise<RunningServer> {
    const editorUrl = settings.DATABASE_URL && editorUrlOf(settings);
    const editor = editorUrl ? await postgresEditor(editorUrl) : embeddedEditor(database.system);
    return serveConsole(editor, settings.CONSOLE_PORT);
}
