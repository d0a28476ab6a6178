import type { NameMatches } from '@contract/catalogue.contract';
import { findPartsByCode, type FoundPart, searchNames, searchParts } from '@contract/search.contract';
import uniqBy from 'lodash/uniqBy';

import { callApi } from '../api.service';

const MAX_PARTS = 4;

export interface PlateQuestion {
    text: string;
    /** Each is looked up exactly. */
    codes: string[];
    /** The one with a label, for which near numbers are worth offering too. */
    partNumber: string;
}

export interface PlateAnswer {
    names: NameMatches | undefined;
    parts: FoundPart[];
    /** The codes that are a part's. */
    partCodes: string[];
    /** The whole catalogue was asked. */
    isComplete: boolean;
}

const unanswered = (): undefined => undefined;

export async function lookUpPlate({ text, codes, partNumber }: PlateQuestion): Promise<PlateAnswer> {
    const [names, ...byCode] = await Promise.all([
        callApi(searchNames, { query: { q: text } }).catch(unanswered),
        ...codes.map((barcode) => callApi(findPartsByCode, { query: { barcode } }).catch(unanswered))
    ]);
    const exact = uniqBy(
        byCode.flatMap((found) => found?.items ?? []),
        'id'
    );
    const near =
        exact.length === 0 && partNumber
            ? await callApi(searchParts, { query: { q: partNumber } }).catch(unanswered)
            : undefined;
    return {
        names,
        parts: (near?.items ?? exact).slice(0, MAX_PARTS),
        partCodes: codes.filter((_, place) => byCode[place]?.items.length),
        isComplete: names !== undefined
    };
}
