// Letters that Unicode does not decompose into a plain one and an accent.
const SPELLED_OUT: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l', ı: 'i' };

/** Lower case without accents. The database's `fold_text` gives the same. */
export function foldText(text: string): string {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[ßæœøđłı]/g, (letter) => SPELLED_OUT[letter] ?? letter);
}

/** What is left of a number or name without case, accents, spaces or punctuation. The database's `search_key` gives the same. */
export function searchKey(text: string): string {
    return foldText(text).replace(/[^a-z0-9]/g, '');
}
