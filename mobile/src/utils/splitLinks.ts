import { tokenize } from 'linkifyjs';

export interface TextRun {
    text: string;
    /** Only ever a web or e-mail address. */
    href?: string;
}

// A bare name is left as text, since part numbers such as 40.00.DE look like one.
const WEB_ADDRESS = /^(https?:\/\/|www\.)/i;

/** Cuts a text into plain runs and addresses. Joined again, the runs are the text. */
export function splitLinks(text: string): TextRun[] {
    return tokenize(text).map((token) => {
        const { type, value, href } = token.toObject('https');
        const isAddress = type === 'email' || (type === 'url' && WEB_ADDRESS.test(value));
        // Android opens no address whose scheme has capitals.
        return isAddress
            ? { text: value, href: href.replace(/^\w+/, (scheme) => scheme.toLowerCase()) }
            : { text: value };
    });
}
