import fc from 'fast-check';
import { sql } from 'kysely';
import uniqBy from 'lodash/uniqBy';

import { barcodeKey } from '../../contract/barcode';
import { type FoundPart, MATCH_KINDS } from '../../contract/search.contract';
import { foldText, searchKey } from '../../contract/searchKey';
import { lookAlikeKey, wordsOf } from '../../contract/searchQuery';
import { lookUpCodeOffline, searchOffline } from '../../mobile/src/services/search/offlineSearch';
import { indexParts, type KnownPart, type PartIndex } from '../../mobile/src/services/search/partIndex';
import { lookUpCode, searchCatalogue } from '../../src/services/search/search.service';
import { seedPart } from '../support/catalogue';
import { serverForFile } from '../support/serverForFile';

fc.configureGlobal({ seed: 61, numRuns: 60 });

const server = serverForFile();

// Few characters and words, so that numbers collide, chains loop, and most queries run over several pages.
const partNumber = fc.stringMatching(/^[AB][1I8]-?[0O1]{1,3}$/);
const word = fc.constantFrom('door', 'doors', 'gasket', 'basket', 'pump', 'drain', 'dra', 'drainpump');
const maker = fc.constantFrom('Norvale', 'Hobart');
const model = fc.constantFrom('Ecomax 500', 'Chefline', 'Ecomax Plus');
const barcode = fc.constantFrom('712345678904', '0712345678904', '01234565', '012345000065', 'A1-00');
const seeds = uniqBy(
    fc.sample(
        fc.record({
            partNumber,
            manufacturer: maker,
            name: fc.array(word, { minLength: 1, maxLength: 10, size: 'xsmall' }).map((words) => words.join(' ')),
            active: fc.nat(5).map(Boolean),
            quantity: fc.nat(2),
            replaces: fc.uniqueArray(partNumber, { maxLength: 1 }),
            fits: fc.uniqueArray(model, { maxLength: 2 }),
            barcodes: fc.nat(12).chain((roll) => fc.array(barcode, { maxLength: roll ? 0 : 1 }))
        }),
        200
    ),
    (seed) => `${seed.manufacturer} ${seed.partNumber}`
);

const numberQuery = fc.oneof(partNumber, barcode, fc.constantFrom('a1', 'bi', '1001', 'io0o', 'a1-0009'));
const wordQuery = fc
    .tuple(word, fc.oneof(word, maker, model, fc.constantFrom('', 'gask', 'gaskit', 'pumps')))
    .map((words) => words.join(' ').trim());
const mixedQuery = fc.tuple(maker, partNumber).map((words) => words.join(' ').replace('-', ''));
const request = fc.record({ q: fc.oneof(numberQuery, wordQuery, mixedQuery), inStock: fc.boolean() });

let index: PartIndex;

beforeAll(async () => {
    for (const seed of seeds) await seedPart(server.db, seed);
    const summaries = await server.db.selectFrom('partSummaries').selectAll().orderBy('id').execute();
    const withRecord = (part: KnownPart, at: number) => {
        const { barcodes, replaces, fits } = seeds[at];
        return { ...part, barcodes, replaces, modelNames: fits };
    };
    index = indexParts(summaries.map(withRecord));
});

async function everyPage(query: { q: string; inStock?: boolean }) {
    const items: FoundPart[] = [];
    for (let page: number | null = 1; page;) {
        const results = await searchCatalogue(server.runtime.database.guest, { ...query, page });
        if (results.nextPage) expect(results.items).toHaveLength(20);
        items.push(...results.items);
        page = results.nextPage;
    }
    return items;
}

const idsOf = (items: FoundPart[]) => items.map(({ id }) => id);
const reasonsOf = (items: FoundPart[]) => items.map(({ id, match }) => `${id} ${match.kind}`);

it('normalises text in SQL exactly as in TypeScript', async () => {
    const codePoints = (from: number, to: number) =>
        Array.from({ length: to - from + 1 }, (_, at) => String.fromCodePoint(from + at));
    const characters = [
        codePoints(0x01, 0x52f),
        codePoints(0x1e00, 0x1eff),
        codePoints(0x2000, 0x218f),
        codePoints(0xfb00, 0xfb06),
        codePoints(0xff01, 0xff5e),
        ['🔧', '部']
    ].flat();
    const mixed = fc.oneof(fc.string({ unit: fc.constantFrom(...characters) }), fc.stringMatching(/^[0-9 ]{7,15}$/));
    const samples = [...characters.map((character) => `a${character}1`), ...fc.sample(mixed, 500)];
    const { rows } = await sql<{ forms: string[] }>`
        select array[fold_text(t), search_key(t), words_of(t), look_alike_key(search_key(t)), (barcode_keys(array[t]))[1]] as forms
        from unnest(${samples}::text[]) t`.execute(server.db);
    expect(rows.map(({ forms }) => forms)).toEqual(
        samples.map((t) => [foldText(t), searchKey(t), wordsOf(t).join(' '), lookAlikeKey(searchKey(t)), barcodeKey(t)])
    );
});

it('pages through each match once, best kind first', () =>
    fc.assert(
        fc.asyncProperty(request, async (query) => {
            const items = await everyPage(query);
            const ranks = items.map(({ match }) => MATCH_KINDS.indexOf(match.kind));
            expect(new Set(idsOf(items)).size).toBe(items.length);
            expect(ranks).toEqual(ranks.toSorted((a, b) => a - b));
            for (const { active, match, stock } of items) {
                if (!active) expect(['number', 'barcode']).toContain(match.kind);
                if (query.inStock) expect(stock.quantity).toBeGreaterThan(0);
            }
        })
    ));

it('finds the same parts on the server as on a device', () =>
    fc.assert(
        fc.asyncProperty(request, async (query) => {
            expect(idsOf(await everyPage(query)).sort()).toEqual(idsOf(searchOffline(index, query).items).sort());
        })
    ));

it('gives the same reasons, and exact matches in the same order, on a device', () =>
    fc.assert(
        fc.asyncProperty(numberQuery, async (q) => {
            const [online, offline] = [await everyPage({ q }), searchOffline(index, { q }).items];
            const exact = (items: FoundPart[]) => items.filter(({ match }) => /^(old_)?number$/.test(match.kind));
            expect(reasonsOf(offline).sort()).toEqual(reasonsOf(online).sort());
            expect(idsOf(exact(offline))).toEqual(idsOf(exact(online)));

            const scanned = await lookUpCode(server.runtime.database.guest, q, 1);
            expect(reasonsOf(lookUpCodeOffline(index, q).slice(0, 20))).toEqual(reasonsOf(scanned.items));
        })
    ));

it('puts every part first for its own number as written', async () => {
    for (const { partNumber: q } of seeds) {
        const { items } = await searchCatalogue(server.runtime.database.guest, { q, page: 1 });
        expect(items[0].partNumber).toBe(q);
    }
});

it('answers any text without an error', () =>
    fc.assert(
        fc.asyncProperty(fc.string({ unit: 'grapheme-ascii', maxLength: 60, size: 'max' }), async (q) => {
            await server.guest.get('/search').query({ q }).expect(200);
        })
    ));
