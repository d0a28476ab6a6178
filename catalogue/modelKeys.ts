import { searchKey } from '../contract/searchKey';
import { lookAlikeKey } from '../contract/searchQuery';

// A camera confuses more characters than an eye does.
const MISREAD: Record<string, string> = { q: '0', d: '0', z: '2', g: '6' };

/** A key in which the characters that are taken for each other on a plate are equal. */
export function plateShapeOf(key: string): string {
    return lookAlikeKey(key).replace(/[qdzg]/g, (letter) => MISREAD[letter] ?? letter);
}

/** What a plate may say for "Kinley XL (378110)" or "403 Series", besides the whole of it. */
export function aliasKeysOf(name: string): string[] {
    const bracketed = /^(.+)\((.+)\)$/.exec(name);
    const [, main = name, aside = ''] = bracketed ?? [];
    return [main, main.replace(/\bseries\b/i, ''), /\d{4}/.test(aside) ? aside : ''].map(searchKey);
}
