// Puts the logic that the server and the app share through its paces, in whichever engine loads this file.
import isMap from 'lodash/isMap';
import isSet from 'lodash/isSet';

import * as catalogue from '../../catalogue';
import { aliasKeysOf } from '../../catalogue/modelKeys';
import { readName } from '../../catalogue/terms';
import { barcodeKeysOf } from '../../contract/barcode';
import { faultCodesIn } from '../../contract/faultCodes';
import type { FeedPage } from '../../contract/feed.contract';
import { namePatternsOf, soughtWordsOf } from '../../contract/manualQuery';
import { excerptOf, scorePages } from '../../contract/manualSearch';
import { findInText } from '../../contract/pageText';
import { readPlate } from '../../contract/plates';
import { searchKey, sortKey } from '../../contract/searchKey';
import { nearNumbersOf } from '../../contract/searchQuery';
import { filterPiecesOf } from '../../contract/textFilter';
import { tokensOf } from '../../contract/tokens';
import { wordIndexOf } from '../../contract/wordIndex';

export interface Workload {
    page: FeedPage;
    texts: string[];
    queries: string[];
}

const TEXT_RULES = [
    searchKey,
    sortKey,
    tokensOf,
    filterPiecesOf,
    nearNumbersOf,
    barcodeKeysOf,
    faultCodesIn,
    namePatternsOf,
    readPlate,
    readName,
    aliasKeysOf
];

/** All that it works out, and all that it asks of SQLite on the way. */
export async function exercise({ page, texts, queries }: Workload, answer: catalogue.CatalogueDb['query']) {
    const statements: unknown[] = [];
    const db: catalogue.CatalogueDb = {
        batchSize: 100,
        query: (...statement) => (statements.push(statement), answer(...statement))
    };
    await catalogue.prepareCopy(db);
    await catalogue.applyPage(db, page);
    const index = await wordIndexOf(texts, () => undefined);

    const searches = [];
    for (const q of queries) {
        const words = soughtWordsOf(q);
        searches.push({
            parts: await catalogue.findParts(db, { q }),
            scanned: await catalogue.findByCode(db, q),
            names: await catalogue.findNames(db, q),
            pages: scorePages('1', words, index),
            marks: texts.map((text) => [findInText(text, q), excerptOf(text, words)])
        });
    }
    const records = [await catalogue.readPart(db, '1'), await catalogue.readModel(db, '1')];
    return { rules: texts.map((text) => TEXT_RULES.map((rule) => rule(text))), index, searches, records, statements };
}

/** JSON that keeps the contents of sets and maps. */
export const asJson = (result: unknown) =>
    JSON.stringify(result, (_, value) => (isSet(value) || isMap(value) ? [...value] : value));
