import type * as HtmlToText from 'html-to-text';
import once from 'lodash/once';

import type { CellType } from './column';
import { tidy } from './text';

// Only real tags count, so that "gap <3 mm" and "Knob <black>" stay as they are.
const TAGS = 'p|br|div|span|strong|em|[abiu]|[ou]l|li|h[1-6r]|table|t[rdh]|img|su[bp]|font|small|script|style|meta';
const TAG = new RegExp(`</?(${TAGS})(\\s[^<>]*)?/?>`, 'i');
const ENTITY = /&(#\d+|#x[\da-f]+|[a-z][a-z\d]+);/i;
const MAX_DEPTH = 100;

// Loaded on first use, so that a stock feed does not wait for it.
const converter = once(() => {
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const { compile }: typeof HtmlToText = require('html-to-text');
    return compile({
        wordwrap: false,
        limits: { maxDepth: MAX_DEPTH },
        selectors: [
            { selector: 'a', options: { ignoreHref: true } },
            { selector: 'img', format: 'skip' },
            { selector: 'ul', options: { itemPrefix: '• ' } },
            ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'th', 'td'].map((selector) => ({
                selector,
                format: 'block',
                options: { leadingLineBreaks: 1, trailingLineBreaks: 1 }
            }))
        ]
    });
});

function plainText(text: string): string {
    const hasTags = TAG.test(text);
    if (!hasTags && !ENTITY.test(text)) return text;
    // WooCommerce writes the line breaks of its HTML as a backslash and an n.
    const html = hasTags ? text.replace(/\\[nr]/g, ' ') : text.replaceAll('<', '&lt;').replaceAll('\n', '<br>');
    return tidy(converter()(html).replaceAll('\u00a0', ' '));
}

/** For the columns that a web shop exports as HTML. */
export function fromHtml({ sqlType, read }: CellType): CellType {
    return {
        sqlType,
        read(text, context) {
            // Twice, since some shops escape their HTML as they export it.
            const plain = plainText(plainText(text));
            return plain ? read(plain, context) : undefined;
        }
    };
}
