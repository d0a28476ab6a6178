import type { FoundPart, FoundParts, SearchResults } from './search.contract';
import { queryWordsOf, spellingsOf, wordsOf } from './searchQuery';

/** Gives the query's words as a part spells them, or null when it spells them all as they were typed. */
function respellerOf(query: string): (part: FoundPart) => string | null {
    const typed = queryWordsOf(query);
    const formsByFirstWord: Map<string | undefined, string[]>[] = [];
    return ({ name, manufacturer, match }) => {
        if (match.kind !== 'spelling' && match.kind !== 'model') return null;
        const present = wordsOf(`${name} ${manufacturer.name}`);
        const modelKey = wordsOf(match.detail ?? '').join('');
        const respelled = typed.map((word, index) => {
            const isUnfinished = index === typed.length - 1 && present.some((other) => other.startsWith(word));
            if (present.includes(word) || isUnfinished || modelKey.includes(word)) return word;
            const forms = (formsByFirstWord[index] ??= new Map(
                spellingsOf(typed, index, true).map((form) => [form[0], form])
            ));
            const begun = present.map((other) => forms.get(other));
            return begun.find((form) => form?.every((piece) => present.includes(piece)))?.join(' ') ?? word;
        });
        if (respelled.every((word, index) => word === typed[index])) return null;
        // Both halves of "micro switch" become "microswitch".
        return [...new Set(respelled)].join(' ');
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
