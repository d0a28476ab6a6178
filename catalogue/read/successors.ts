import sortBy from 'lodash/sortBy';

import { anyOf, type CatalogueDb, sql } from '../database';
import { CODE } from '../schema';

export interface ChainLink {
    id: number;
    makerId: number;
    key: string;
    number: string;
    active: number;
}

interface Replacer extends ChainLink {
    oldKey: string;
    /** Its own maker has a part with the old number, so that is the one it replaces. */
    replacesOwn: number;
}

export interface Successor extends ChainLink {
    /** Nothing replaces it in turn. */
    isCurrent: boolean;
}

/** Over `parts p`. */
export const LINK_COLUMNS = sql`p.id, p.maker_id as makerId, p.key, p.number, p.active`;

function replacersOf(db: CatalogueDb, parts: ChainLink[]): Promise<Replacer[]> {
    return sql`
        select ${LINK_COLUMNS}, c.key as oldKey, exists (
            select 1 from codes own cross join parts old on old.id = own.part_id
            where own.kind = ${CODE.number} and own.key = c.key and old.maker_id = p.maker_id and old.id <> p.id
        ) as replacesOwn
        from codes c cross join parts p on p.id = c.part_id
        where c.kind = ${CODE.oldNumber} and c.key in ${anyOf(parts.map(({ key }) => key))}`.all(db);
}

/** Makers reuse each other's numbers, so another maker's part counts only for a withdrawn one that has no other. */
function nextAfter(part: ChainLink, replacers: Replacer[]): ChainLink[] {
    const all = replacers.filter(({ id, oldKey }) => oldKey === part.key && id !== part.id);
    const own = all.filter(({ makerId }) => makerId === part.makerId);
    return own.length > 0 || part.active ? own : all.filter(({ replacesOwn }) => !replacesOwn);
}

/** These parts and all that replace them, however many steps on. A loop ends where it began. */
export async function chainFrom(db: CatalogueDb, first: ChainLink[]): Promise<Successor[]> {
    const chain = new Map<number, Successor>();
    for (let step = first; step.length > 0;) {
        const replacers = await replacersOf(db, step);
        const later = new Map<number, ChainLink>();
        for (const part of step) {
            const next = nextAfter(part, replacers);
            chain.set(part.id, { ...part, isCurrent: next.length === 0 });
            for (const link of next) later.set(link.id, link);
        }
        step = [...later.values()].filter(({ id }) => !chain.has(id));
    }
    return [...chain.values()];
}

/** The supplied parts at the end of a part's chain. Where its end is not supplied, or it loops, those along it. */
export async function successorsOf(db: CatalogueDb, partId: string): Promise<Successor[]> {
    const part = await sql`select ${LINK_COLUMNS} from parts p where id = ${partId}`.all<ChainLink>(db);
    const supplied = (await chainFrom(db, part)).filter(({ id, active }) => active && id !== Number(partId));
    const current = supplied.filter(({ isCurrent }) => isCurrent);
    return sortBy(current.length > 0 ? current : supplied, 'key', 'id');
}
