export interface TextRun {
    text: string;
    /** Only ever a web or e-mail address. */
    href?: string;
}

const ADDRESS = /(\b(?:https?:\/\/|www\.)[^\s<>"]+|\b[\w.+-]{1,64}@(?:[\w-]{1,63}\.)+[a-z]{2,63})/i;

const count = (text: string, character: string): number => text.split(character).length - 1;

/** Punctuation after an address belongs to the sentence, and so does a bracket that the address did not open. */
function trimAddress(candidate: string): string {
    let end = candidate.length;
    let spareBrackets = count(candidate, ')') - count(candidate, '(');
    for (; end > 0; end--) {
        const last = candidate.charAt(end - 1);
        if (last === ')' ? spareBrackets-- <= 0 : !".,;:!?'’”]".includes(last)) break;
    }
    return candidate.slice(0, end);
}

function hrefOf(address: string): string | undefined {
    if (/^https?:\/\/./i.test(address)) return address.replace(/^https?/i, (scheme) => scheme.toLowerCase());
    if (/^www\../i.test(address)) return `https://${address}`;
    return address.includes('@') ? `mailto:${address}` : undefined;
}

/** Cuts a text into plain runs and addresses. Joined again, the runs are the text. */
export function splitLinks(text: string): TextRun[] {
    return text
        .split(ADDRESS)
        .flatMap((piece, index): TextRun[] => {
            if (index % 2 === 0) return [{ text: piece }];
            const address = trimAddress(piece);
            return [{ text: address, href: hrefOf(address) }, { text: piece.slice(address.length) }];
        })
        .filter((run) => run.text !== '');
}
