import type { FoundPart, FoundParts, SearchResults } from './search.contract';
import { pluralFormsOf, queryWordsOf, typoFormsOf, wordsOf } from './searchQuery';

/** Gives the query's words as a part spells them, or null when it spells them all as they were typed. */
function respellerOf(query: string): (part: FoundPart) => string | null {
    const typed = queryWordsOf(query);
    const formsOfWords: Set<string>[] = [];
    return ({ name, manufacturer, match }) => {
        if (match.kind !== 'spelling' && match.kind !== 'model') return null;
        const present = wordsOf(`${name} ${manufacturer.name}`);
        const modelKey = wordsOf(match.detail ?? '').join('');
        const respelled = typed.map((word, index) => {
            const isUnfinished = index === typed.length - 1 && present.some((other) => other.startsWith(word));
            if (present.includes(word) || isUnfinished || modelKey.includes(word)) return word;
            const forms = (formsOfWords[index] ??= new Set([...pluralFormsOf(word), ...typoFormsOf(word)]));
            return present.find((other) => forms.has(other)) ?? word;
        });
        return respelled.some((word, index) => word !== typed[index]) ? respelled.join(' ') : null;
    };
}

/** Says how each respelled match is spelled, and what the query was taken to mean when even the best one is. */
export function withSpellings({ items, nextPage }: FoundParts, query: string): SearchResults {
    const respell = respellerOf(query);
    return {
        items: items.map((part) =>
            part.match.kind === 'spelling' ? { ...part, match: { kind: 'spelling', detail: respell(part) } } : part
        ),
        nextPage,
        correctedQuery: items[0] ? respell(items[0]) : null
    };
}
