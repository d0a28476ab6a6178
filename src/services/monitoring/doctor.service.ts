import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'kysely';

import { WEB_APP_DIR } from '../../config/paths';
import type { Settings } from '../../config/settings';
import { openRuntime, type Runtime } from '../../runtime';
import { checkBackupTools } from '../backup/backup.service';
import { temporaryPathIn } from '../media/temporaryFiles';
import { storeSupplierLogo } from '../supplier/supplier.service';
import { checkAddress } from './addressChecks';
import { type Finding, ok, problem, UNTRUSTED_PROXY, warning } from './finding';
import { freeBytesAt, readVitals, type Vitals } from './vitals.service';

const STALE_STOCK_MINUTES = 15;
const RECENT_PROXY_MINUTES = 24 * 60;
const MIN_FREE_GIGABYTES = 1;
const FILES_SAMPLED = 200;

function* checkSettings(settings: Settings): Generator<Finding> {
    const apnsNames = ['APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID'] as const;
    const unset = apnsNames.filter((name) => !settings[name]);
    const isHalfSet = unset.length < apnsNames.length;
    if (unset.length > 0) yield (isHalfSet ? problem : warning)(`Push is off for iOS. Set ${unset.join(', ')}.`);
    if (!settings.FCM_KEY_FILE) yield warning('Push is off for Android. Set FCM_KEY_FILE.');
    if (!settings.SUPPLIER_NAME) yield warning('The app does not show your name. Set SUPPLIER_NAME.');
    if (!settings.DATABASE_URL)
        yield warning('The embedded database can lose writes in a power cut. Set DATABASE_URL.');
    if (!existsSync(WEB_APP_DIR)) yield warning('The web app has not been built. Run "npm run build".');
}

function* checkVitals(vitals: Vitals, { TRUSTED_PROXIES }: Settings): Generator<Finding> {
    const minutesOf = (seconds: number | null): number => Math.floor((seconds ?? Infinity) / 60);
    const proxyAge = minutesOf(vitals.untrustedProxyAgeSeconds);
    if (proxyAge < RECENT_PROXY_MINUTES) {
        const seen = `Requests came through a proxy ${proxyAge} min ago`;
        yield TRUSTED_PROXIES === 0
            ? problem(`${seen} ${UNTRUSTED_PROXY}`)
            : warning(`${seen} to a node whose TRUSTED_PROXIES was 0. Check that every node now has the setting.`);
    }
    const stockAge = minutesOf(vitals.stockFeedAgeSeconds);
    const imported = `Stock was last imported ${stockAge} min ago`;
    if (stockAge === Infinity) yield warning('No stock import is on record. Schedule "spares import stock".');
    else if (stockAge < STALE_STOCK_MINUTES) yield ok(`${imported}.`);
    else yield problem(`${imported}, so the app marks it as out of date. Check the scheduled import.`);

    if (vitals.pushesRetrying > 0) {
        yield warning(`Pushes that keep failing: ${vitals.pushesRetrying}. The server's log says why.`);
    }
    if (vitals.manualsFailed > 0) {
        yield warning(`Manuals that could not be read: ${vitals.manualsFailed}. The console shows each one's problem.`);
    }
}

function* checkRecognition(vitals: Vitals): Generator<Finding> {
    const { recognitionWaiting: manuals, recognitionPagesWaiting: pages, recognitionFailed: failed } = vitals;
    if (manuals > 0) {
        const backlog = `Manuals still to be read for drawings and scans: ${manuals}. Pages left: ${pages}.`;
        yield vitals.isRecognising
            ? ok(backlog)
            : warning(`${backlog} No node is reading them. Check that one runs with RECOGNITION on.`);
    }
    if (failed > 0) {
        yield warning(`Manuals not read for drawings and scans: ${failed}. The console's manual_readings says why.`);
    }
}

async function* checkMedia({ database, publicDir }: Runtime): AsyncGenerator<Finding> {
    const probe = temporaryPathIn(publicDir);
    const failure = await writeFile(probe, 'x').catch((error: Error) => error);
    await rm(probe, { force: true }).catch(() => undefined);
    if (failure) yield problem(`Nothing can be stored in ${publicDir} (${failure.message}).`);
    const gigabytes = (await freeBytesAt(publicDir)) / 1e9;
    const space = `The media disk has ${gigabytes.toFixed(1)} GB free.`;
    yield gigabytes < MIN_FREE_GIGABYTES ? problem(`${space} Make room.`) : ok(space);

    const { rows } = await sql<{ url: string }>`
        (select file_url as url from manual_summaries order by id desc limit ${FILES_SAMPLED})
        union
        (select image_urls[1] from parts where image_urls[1] like '/files/%' order by id desc limit ${FILES_SAMPLED})
    `.execute(database.system);
    const missing = rows.filter(({ url }) => !existsSync(path.join(publicDir, path.posix.relative('/files', url))));
    if (missing.length > 0) {
        yield problem(
            `${missing.length} of the ${rows.length} newest manuals and pictures are missing from ${publicDir}. ` +
                'Give every node and command the same DATA_DIR.'
        );
    }
}

export async function* checkRuntime(runtime: Runtime): AsyncGenerator<Finding> {
    const { database, settings } = runtime;
    yield ok('The database answers, and its schema is up to date.');
    const vitals = await readVitals(database.system);
    yield* checkVitals(vitals, settings);
    yield* checkRecognition(vitals);
    yield* checkMedia(runtime);
    yield* await storeSupplierLogo(runtime).then(
        () => [],
        (error: Error) => [problem(`SUPPLIER_LOGO is not shown. ${error.message}`)]
    );
    if (settings.DATABASE_URL) {
        yield checkBackupTools(settings.DATABASE_URL).then(
            () => ok('This machine can take backups.'),
            (error: Error) => warning(`This machine cannot take backups. ${error.message}`)
        );
    }
}

export async function* examineDeployment(settings: Settings, address?: URL): AsyncGenerator<Finding> {
    yield* checkAddress(settings, address);
    let runtime: Runtime | undefined;
    try {
        yield* checkRuntime((runtime = await openRuntime(settings)));
    } catch (error) {
        yield problem(`The database or DATA_DIR cannot be used. ${(error as Error).message}`);
    } finally {
        await runtime?.database.close();
    }
    yield* checkSettings(settings);
}
