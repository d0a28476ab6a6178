import { foldText, searchKey, WORD_PATTERN, wordsOf } from '../../../contract/searchKey';
import { FILLER_WORDS, lookAlikeKey } from '../../../contract/searchQuery';

const LETTER = new RegExp(WORD_PATTERN);

export interface TextRun {
    text: string;
    isMatch: boolean;
}

/** One letter or digit of the folded text, and which character of the original it came from. */
interface Letter {
    value: string;
    source: number;
    startsWord: boolean;
}

function lettersOf(characters: string[]): Letter[] {
    const folded = characters.flatMap((character, source) =>
        [...foldText(character)].map((value) => ({ value, source }))
    );
    const isLetter = (at: number): boolean => LETTER.test(folded[at]?.value ?? '');
    return folded.flatMap((letter, at) => (isLetter(at) ? [{ ...letter, startsWord: !isLetter(at - 1) }] : []));
}

/**
 * Splits text into what a query matched and what it did not. Words match at the start of a word. In a part number,
 * four or more characters match anywhere, across punctuation and look-alikes.
 */
export function highlightRuns(text: string, query: string, isNumber: boolean): TextRun[] {
    const characters = [...text];
    const letters = lettersOf(characters);
    const key = letters.map(({ value }) => value).join('');
    const marked = new Set<number>();

    function mark(term: string): boolean {
        const isLoose = isNumber && (term.length >= 4 || term === searchKey(query));
        const [within, wanted] = isLoose ? [lookAlikeKey(key), lookAlikeKey(term)] : [key, term];
        const start = letters.findIndex(
            ({ startsWord }, at) => (isLoose || startsWord) && within.startsWith(wanted, at)
        );
        const [first, last] = [letters[start], letters[start + term.length - 1]];
        if (!term || !first || !last) return false;
        for (let source = first.source; source <= last.source; source++) marked.add(source);
        return true;
    }

    if (!mark(searchKey(query))) {
        wordsOf(query)
            .filter((word) => !FILLER_WORDS.has(word) && (!isNumber || word.length >= 4))
            .forEach(mark);
    }

    return characters.reduce<TextRun[]>((runs, character, source) => {
        const last = runs.at(-1);
        if (last?.isMatch === marked.has(source)) last.text += character;
        else runs.push({ text: character, isMatch: marked.has(source) });
        return runs;
    }, []);
}
