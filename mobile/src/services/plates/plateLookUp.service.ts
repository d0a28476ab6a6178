import type { NameMatches } from '@contract/catalogue.contract';
import type { FoundPart } from '@contract/search.contract';
import noop from 'lodash/noop';
import uniqBy from 'lodash/uniqBy';

import { fetchCatalogue } from '../catalogue/catalogueRead';
import { codeRead, namesRead } from '../catalogue/reads';
import { nearMatchesOf } from '../search/scans.service';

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

export async function lookUpPlate({ text, codes, partNumber }: PlateQuestion): Promise<PlateAnswer> {
    const answers = await Promise.all([
        text ? fetchCatalogue(namesRead(text)) : { answer: undefined, isConfirmed: true },
        ...codes.map((code) => fetchCatalogue(codeRead(code)))
    ]);
    const [names, ...byCode] = answers;
    const isComplete = answers.every(({ isConfirmed }) => isConfirmed);
    const exact = uniqBy(
        byCode.flatMap(({ answer }) => answer?.items ?? []),
        'id'
    );
    const near = exact.length === 0 && partNumber ? await nearMatchesOf(partNumber, isComplete).catch(noop) : undefined;
    return {
        names: names.answer,
        parts: (near?.parts ?? exact).slice(0, MAX_PARTS),
        partCodes: codes.filter((_, place) => byCode[place]?.answer?.items.length),
        isComplete
    };
}
