import fc from 'fast-check';
import difference from 'lodash/difference';
import uniqBy from 'lodash/uniqBy';

import {
    applyPage,
    type CatalogueDb,
    findByCode,
    findInModel,
    findNames,
    findParts,
    readModels
} from '../../catalogue';
import { FEED_KINDS, type FeedPage } from '../../contract/feed.contract';
import type { FoundPart } from '../../contract/search.contract';
import { searchKey, sortKey } from '../../contract/searchKey';
import { readingsOf, termsOf, tokensOf } from '../../contract/tokens';
import { copyOf, emptyCopy, wholePage } from '../support/copies';

fc.configureGlobal({ seed: 61, numRuns: 60 });

// Few characters and words, so that numbers collide, chains loop, and most queries run over several pages.
const partNumber = fc.stringMatching(/^[AB][1I8]-?[0O1]{1,3}$/);
const word = fc.constantFrom('door', 'doors', 'gasket', 'seal', 'basket', 'pump', 'drain', 'dra', 'drainpump', '2kW');
const manufacturer = fc.constantFrom('Norvale', 'Hobart');
const model = fc.constantFrom('Ecomax 500', 'Chefline', 'Ecomax Plus');
const barcode = fc.constantFrom('712345678904', '0712345678904', '01234565', '012345000065', 'A1-00');
const part = fc.record({
    partNumber,
    manufacturer,
    name: fc.array(word, { minLength: 1, maxLength: 10, size: 'xsmall' }).map((words) => words.join(' ')),
    description: word,
    active: fc.nat(5).map(Boolean),
    quantity: fc.nat(2),
    replaces: fc.uniqueArray(partNumber, { maxLength: 1 }),
    fits: fc.uniqueArray(model, { maxLength: 2 }),
    barcodes: fc.nat(12).chain((roll) => fc.array(barcode, { maxLength: roll ? 0 : 1 }))
});
const parts = uniqBy(fc.sample(part, 200), (seed) => `${seed.manufacturer} ${seed.partNumber}`);

const joined = (words: string[]) => words.join(' ').trim();
const q = fc.oneof(
    partNumber,
    barcode,
    fc
        .tuple(
            word,
            fc.oneof(word, manufacturer, model, fc.constantFrom('', 'gask', 'gaskit', 'pumps', 'fryer', 'odd'))
        )
        .map(joined),
    fc.tuple(manufacturer, partNumber).map(joined)
);
const request = fc.record({ q, inStock: fc.boolean(), modelId: fc.constantFrom(undefined, '1') });

let db: CatalogueDb;

beforeAll(async () => {
    db = await copyOf({ parts });
});

async function everyPage(query: { q: string; inStock?: boolean; modelId?: string }) {
    const items: FoundPart[] = [];
    for (let page: number | null = 1; page;) {
        const results = await findParts(db, { ...query, page });
        if (results.nextPage) expect(results.items).toHaveLength(20);
        items.push(...results.items);
        page = results.nextPage;
    }
    return items;
}

const idsOf = (items: FoundPart[]) => items.map(({ id }) => id);

it('pages through each match once, and a model changes only their order', () =>
    fc.assert(
        fc.asyncProperty(request, async (query) => {
            const items = await everyPage(query);
            expect(new Set(idsOf(items)).size).toBe(items.length);
            expect(idsOf(await everyPage({ ...query, modelId: '2' })).sort()).toEqual(idsOf(items).sort());
            for (const { active, match, stock } of items) {
                if (!active) expect(['number', 'barcode']).toContain(match.kind);
                if (query.inStock) expect(stock.quantity).toBeGreaterThan(0);
            }
        })
    ));

it('misses no part that has the words, or holds the fragment', () =>
    fc.assert(
        fc.asyncProperty(
            fc.oneof(fc.tuple(word, word).map(joined), fc.stringMatching(/^[1i8][0o1]{3}$/)),
            async (text) => {
                const expected = parts.flatMap((seed, place) => {
                    const own = `${seed.name} ${seed.description}`.split(' ');
                    const isMatch =
                        text.split(' ').every((it) => own.includes(it)) || searchKey(seed.partNumber).includes(text);
                    return seed.active && isMatch ? String(place + 1) : [];
                });
                expect(difference(expected, idsOf(await everyPage({ q: text })))).toEqual([]);
            }
        )
    ));

it('puts every part first for its own number as written', async () => {
    for (const seed of parts)
        expect((await findParts(db, { q: seed.partNumber })).items[0].partNumber).toBe(seed.partNumber);
});

it('holds and finds the same, whatever changes the copy came through', () => {
    const catalogue = fc.record({
        parts: fc.array(part, { maxLength: 25, size: 'max' }),
        models: fc.array(fc.record({ manufacturer, name: model, type: fc.constantFrom(undefined, 'Fryer', 'Oven') }), {
            maxLength: 3
        }),
        synonyms: fc.array(fc.tuple(word, word), { maxLength: 2 })
    });
    const numbersIn = (page: FeedPage, kind: (typeof FEED_KINDS)[number]) => page[kind].map((_, place) => place + 1);

    async function indexesOf(copy: CatalogueDb) {
        const tables = ['codes', 'fitment', 'vocabulary', 'model_keys', 'maker_words'];
        for (const index of ['part_words', 'part_fragments', 'model_words']) {
            await copy.query(`create virtual table all_${index} using fts5vocab(${index}, instance)`, []);
            tables.push(`(select term, cast(doc as text) from all_${index})`);
        }
        return Promise.all(tables.map((table) => copy.query(`select * from ${table}`, [])));
    }

    return fc.assert(
        fc.asyncProperty(
            fc.array(fc.tuple(catalogue, fc.boolean()), { minLength: 2, maxLength: 4 }),
            request,
            async (history, query) => {
                const changed = { ...(await emptyCopy()), batchSize: 7 };
                let before = wholePage({});
                for (const [seed, afresh] of history) {
                    const page = wholePage(seed);
                    if (!afresh)
                        for (const kind of FEED_KINDS)
                            page.deleted[kind] = difference(numbersIn(before, kind), numbersIn(page, kind));
                    // Parts may come a page before their models.
                    await applyPage(changed, { ...page, afresh, models: [], more: true });
                    await applyPage(changed, { ...page, afresh: false, parts: [], stock: [] });
                    before = page;
                }
                const fresh = await copyOf(history.at(-1)![0]);
                expect(await indexesOf(changed)).toEqual(await indexesOf(fresh));
                expect(await findParts(changed, query)).toEqual(await findParts(fresh, query));
            }
        ),
        { numRuns: 30 }
    );
});

it('stores and answers any text without an error', () => {
    const awkward = fc.constantFrom(...'1 2/-.,x"*:()[]?+^\\\'m½µ门\n', '𠮷', '\ud840', 'kw', 'AND', 'model ', 's/n ');
    const text = fc.oneof(fc.string({ unit: 'grapheme' }), fc.string({ unit: awkward, maxLength: 30, size: 'max' }));
    return fc.assert(
        fc.asyncProperty(text, async (any) => {
            const stored = `z${any}`.replace(/\ud840/g, '');
            const copy = await copyOf({
                parts: [{ partNumber: stored, name: stored, manufacturer: stored, fits: [stored] }]
            });
            await Promise.all([
                findParts(copy, { q: any }),
                findByCode(copy, any),
                findNames(copy, any),
                findInModel(copy, '1', any),
                readModels(copy, '1', { q: any })
            ]);
            if (searchKey(stored).length > 1) expect((await findParts(copy, { q: stored })).items).toHaveLength(1);
            copy.close();
        }),
        { numRuns: 150 }
    );
});

it('matches two sizes only when their values are equal', () => {
    const written = fc.tuple(fc.integer({ min: 1, max: 12 }), fc.nat(3)).map(([step, style]) => {
        const kilowatts = String(step / 4);
        return {
            step,
            text: [`${step * 250}W`, `${step * 250} watts`, `${kilowatts}kW`, `${kilowatts.replace('.', ',')} KW`][
                style
            ]
        };
    });
    fc.assert(
        fc.property(written, written, (stored, typed) => {
            const terms = tokensOf(stored.text).flatMap(termsOf);
            const isFound = tokensOf(typed.text).every((token) =>
                readingsOf(token).some((all) => difference(all, terms).length === 0)
            );
            return isFound === (stored.step === typed.step);
        }),
        { numRuns: 500 }
    );
});

it('sorts numbers in names by their value', () => {
    fc.assert(fc.property(fc.nat(), fc.nat(), (a, b) => sortKey(`SCC ${a} E`) < sortKey(`scc ${b} E`) === a < b));
});
