import { wordsOf } from './searchKey';
import { stemOf } from './searchQuery';
import { TRADE_TERMS } from './tradeTerms';

/** Equal for a term however it is spaced, and in the plural: "hi-limits" and "hilimit". */
export function termKey(term: string): string {
    return stemOf(wordsOf(term).join(''));
}

/** For each entry, the terms that may be searched for and those that they then find. */
export function thesaurusEntries(): [asked: string[], meant: string[]][] {
    return TRADE_TERMS.split(/[;\n]/)
        .filter((entry) => entry.trim())
        .map((entry) => {
            const [asked = [], meant = asked] = entry
                .split('>')
                .map((side) => side.split(',').map((term) => term.trim()));
            return [asked, meant];
        });
}

function readThesaurus(): Map<string, string[]> {
    const synonyms = new Map<string, string[]>();
    for (const [asked, meant] of thesaurusEntries()) {
        for (const key of new Set(asked.map(termKey))) synonyms.set(key, [...(synonyms.get(key) ?? []), ...meant]);
    }
    return synonyms;
}

let thesaurus: Map<string, string[]> | undefined;

/** What else the trade calls the term with this `termKey`. The term itself may be among them. */
export function tradeSynonymsOf(key: string): string[] {
    thesaurus ??= readThesaurus();
    return thesaurus.get(key) ?? [];
}
