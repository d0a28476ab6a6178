import { createHash } from 'node:crypto';

import attempt from 'lodash/attempt';
import uniq from 'lodash/uniq';
import { z } from 'zod';

import { FEED_KINDS } from '../../../contract/feed.contract';

export const ROW_KINDS = [...FEED_KINDS, 'stock'] as const;
export type RowKind = (typeof ROW_KINDS)[number];

const bigint = z.string().regex(/^\d{1,18}$/);

/** A walk through each kind in turn, by id: over every record, or over those that a stretch of the log names. */
const walkSchema = z.object({
    /** The position at which the stretch ends. A full pass has none. */
    through: bigint.optional(),
    /** The kinds still to send. */
    kinds: z.array(z.enum(ROW_KINDS)).max(ROW_KINDS.length),
    /** The last id sent of the first of them. */
    after: bigint
});
export type Walk = z.infer<typeof walkSchema>;

const cursorSchema = z.object({
    scope: z.string(),
    /** The log's last entry when the page was read. If it has gone, the copy may hold what a restore has undone. */
    head: z.object({ position: bigint, mark: z.uuid() }),
    /** The copy has every change up to this position, once any full pass has ended. */
    position: bigint,
    /** The same for confirmations, which wait until the copy has caught up. */
    confirmedPosition: bigint,
    walk: walkSchema.optional()
});
export type Cursor = z.infer<typeof cursorSchema>;
export type LogEntry = Cursor['head'];

export function scopeOf(makers: string[] | undefined): string {
    return makers ? createHash('sha256').update(uniq(makers).sort().join()).digest('base64url').slice(0, 12) : '';
}

export function writeCursor(cursor: Cursor): string {
    return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

/** A cursor that cannot be read is as good as none, so that no copy is ever stuck with one. */
export function readCursor(text = ''): Cursor | undefined {
    return cursorSchema.safeParse(attempt(JSON.parse, Buffer.from(text, 'base64url').toString())).data;
}
