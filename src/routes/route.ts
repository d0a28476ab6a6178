import get from 'lodash/get';
import { json, type Request, type RequestHandler, type Response } from 'express';
import type { Server } from 'socket.io';
import { z } from 'zod';

import { IDEMPOTENCY_HEADER } from '../../contract/common.contract';
import type { Endpoint, ParsedInputOf, ResponseOf } from '../../contract/endpoint';
import type { Db } from '../database/schema';
import { notFound, parseOrRefuse, Refusal } from '../errors';
import { askerOf, requesterOf, tokenOf } from '../middleware/asker';
import { withinSize } from '../middleware/bodyLimit.middleware';
import { limitRate, type RateRule } from '../middleware/rateLimit.middleware';
import type { Runtime } from '../runtime';
import { type Caller, identifyCaller } from '../services/accounts/sessions.service';
import type { NodeCatalogue } from '../services/catalogue/nodeCatalogue';
import { applyOnce } from '../services/idempotency/idempotency.service';
import type { MissCounter } from '../services/misses/missCounter';
import type { JsonText } from '../work/jsonText';
import type { Asker, QueueLimits, WorkQueue } from '../work/workQueue';
import type { HeavyAnswers } from './heavyAnswers';
import { type FileReply, sendReply } from './sendReply';

export interface ServerContext extends Runtime {
    io: Server;
    calls: WorkQueue;
    heavyAnswers: HeavyAnswers;
    catalogue: NodeCatalogue;
    misses: MissCounter;
}

export type Reply<E extends Endpoint> = E extends { produces: string } ? FileReply : ResponseOf<E> | JsonText;

export type Call<E extends Endpoint> = ParsedInputOf<E> & {
    /** For a public endpoint, the guest's view. Otherwise one transaction as the caller. */
    db: Db;
    caller: E['access'] extends 'public' ? undefined : Caller;
    context: ServerContext;
    request: Request;
    /** For work that waits in a queue. Its signal is aborted when the caller has gone. */
    asker: Asker;
    /** For effects outside the database, such as broadcasts, which must not happen if the write rolls back. */
    afterCommit(effect: () => void): void;
};

export interface RouteOptions<E extends Endpoint> {
    rateRules?: RateRule[];
    maxJsonBytes?: number;
    /** Runs after sign-in is checked and before the transaction opens: the place for slow work. */
    prepare?(context: ServerContext): RequestHandler[];
    /** Answers a repeated Idempotency-Key, given the `id` of the first answer. Needed when a write answers with a body. */
    replay?(call: Call<E>, recordId: string): Promise<Reply<E>>;
    /** What tells one write from another, when that is not its path and body. */
    fingerprint?(call: Call<E>): unknown;
    /** For the rare route that manages its own transactions. It ignores Idempotency-Key, and its `db` is the guest's. */
    ownTransactions?: boolean;
    /** For a route that waits in a queue of its own, or must never wait. Any other takes its turn in `calls`. */
    skipsQueue?: boolean;
    /**
     * For a catalogue answer that can run to megabytes: it waits its turn, and its `db` is the guest's. `versionOf` is a
     * cheap value that changes whenever the answer would. With it the answer is made once, and a 304 costs nothing.
     */
    heavy?: { versionOf?(call: Call<E>): Promise<unknown>; keptForMs?: number };
}

export interface Route {
    endpoint: Endpoint;
    handlers(context: ServerContext): RequestHandler[];
}

/** Fewer at once than the database has connections, so that a chat message never waits behind a flood of calls. */
export const CALL_LIMITS: QueueLimits = { atOnce: 16, atOncePerOwner: 6, maxQueued: 5000, maxQueuedPerOwner: 500 };

const MAX_JSON_BYTES = 100_000;

function readJson(limit: number): RequestHandler {
    return withinSize(
        limit,
        new Refusal(413, 'too_large', `Send at most ${limit / 1000} KB of JSON.`),
        json({ limit })
    );
}

const idempotencyKey = z.object({ [IDEMPOTENCY_HEADER]: z.string().min(1).max(200).optional() });

function parseInput({ params, query, body }: Endpoint, request: Request): object {
    const parsedParams = params?.safeParse(request.params);
    if (parsedParams?.success === false) throw notFound('record');
    return {
        params: parsedParams?.data,
        query: query && parseOrRefuse(query, request.query),
        body: body && parseOrRefuse(body, request.body)
    };
}

function requireAccess({ access }: Endpoint, { database, calls }: ServerContext): RequestHandler {
    return async (request, response, next) => {
        const owner = requesterOf(request, response);
        const caller = await calls.run({ owner }, () => identifyCaller(database.guest, tokenOf(request)));
        if (access === 'agent' && caller.role !== 'agent') {
            throw new Refusal(403, 'agents_only', "Only the supplier's team can do that.");
        }
        response.locals.caller = caller;
        next();
    };
}

/** Binds an endpoint of the contract to its handler, with validation, access, row-level security and idempotency. */
export function route<E extends Endpoint>(
    endpoint: E,
    handle: (call: Call<E>) => Promise<Reply<E>>,
    {
        rateRules = [],
        maxJsonBytes = MAX_JSON_BYTES,
        prepare,
        replay,
        fingerprint,
        ownTransactions,
        skipsQueue,
        heavy
    }: RouteOptions<E> = {}
): Route {
    const isKeyed = endpoint.method !== 'get' && endpoint.access !== 'public' && !ownTransactions;
    if (isKeyed && endpoint.response && !replay) throw new Error(`${endpoint.method} ${endpoint.path} needs a replay`);

    function handleOnce(call: Call<E>, userId: string): Promise<Reply<E>> {
        const { request, db } = call;
        const headers = { [IDEMPOTENCY_HEADER]: request.get(IDEMPOTENCY_HEADER) };
        const key = isKeyed && parseOrRefuse(idempotencyKey, headers)[IDEMPOTENCY_HEADER];
        if (!key) return handle(call);
        return applyOnce<Reply<E>>(db, {
            userId,
            key,
            request: [request.method, request.path, fingerprint?.(call) ?? get(call, 'body')],
            apply: () => handle(call),
            recordIdOf: (reply) => get(reply, 'id', null),
            replay: async (recordId) => (await replay?.(call, recordId ?? '')) as Reply<E>
        });
    }

    async function answer(context: ServerContext, request: Request, response: Response): Promise<void> {
        const { database, calls, heavyAnswers } = context;
        const { caller } = response.locals;
        const effects: (() => void)[] = [];
        const afterCommit = (effect: () => void): void => void effects.push(effect);
        const input = parseInput(endpoint, request);
        const asker = askerOf(request, response);
        const call = { ...input, db: database.guest, caller, context, request, asker, afterCommit } as Call<E>;
        response.set(
            'Cache-Control',
            endpoint.access === 'public' && endpoint.method === 'get' ? 'no-cache' : 'no-store'
        );

        // A write that has arrived, such as a sign-out, is carried out even if its caller has gone.
        const waiter = endpoint.method === 'get' ? asker : { owner: asker.owner };
        const inTurn = <T>(work: () => Promise<T>): Promise<T> => (skipsQueue ? work() : calls.run(waiter, work));

        if (heavy) {
            const { versionOf, keptForMs } = heavy;
            const version = versionOf && (await inTurn(() => versionOf(call)));
            const identity = version === undefined ? undefined : JSON.stringify([endpoint.path, input, version]);
            return heavyAnswers.send(request, response, { identity, keptForMs, asker, compute: () => handle(call) });
        }
        const reply = await inTurn(() =>
            caller && !ownTransactions
                ? database.asCaller(caller.id, (db) => handleOnce({ ...call, db }, caller.id))
                : handle(call)
        );
        effects.forEach((effect) => effect());
        sendReply(endpoint, request, response, reply);
    }

    return {
        endpoint,
        handlers: (context) => [
            ...(endpoint.access === 'public' ? [] : [requireAccess(endpoint, context)]),
            ...(endpoint.body ? [readJson(maxJsonBytes)] : []),
            ...rateRules.map((rule) => limitRate(context, rule)),
            ...(prepare?.(context) ?? []),
            (request, response) => answer(context, request, response)
        ]
    };
}
