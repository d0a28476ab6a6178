import type { MatchKind } from '../../contract/search.contract';
import { anyOf, type CatalogueDb, type Sql, sql } from '../database';
import type { Slot } from './wordForms';

export interface Filters {
    /** It makes the part, or a model that the part fits. */
    manufacturerId?: string;
    inStock?: boolean;
    /** Not a filter: among equal matches, those that fit it come first. */
    modelId?: string;
    /** Only these parts, withdrawn or not. */
    partIds?: number[];
}

/** Why a part was found. What a result says about that is worked out later, for the one page that is shown. */
export interface Reason {
    kind: MatchKind;
    /** For a match on a number: whether this key is one that matched. */
    isKey?(key: string): boolean;
    /** The old number that led to it, which an earlier part of its chain may list. */
    oldNumber?: string;
    /** For a match on words: the whole query, and those of its slots that named a model. */
    slots?: Slot[];
    model?: { slots: Slot[]; ids: number[] };
}

export interface Hit {
    id: number;
    reason: Reason;
}

/**
 * A search is a series of steps, best kind of match first. Each adds parts in a fixed order until enough are found, so
 * every page is a slice of one list and nothing is counted.
 */
export class HitList {
    readonly hits: Hit[] = [];
    private readonly listed = new Set<number>();

    constructor(
        readonly db: CatalogueDb,
        readonly filters: Filters,
        private readonly wanted: number
    ) {}

    get room(): number {
        return this.wanted - this.hits.length;
    }

    get isEmpty(): boolean {
        return this.hits.length === 0;
    }

    add(ids: number[], reason: Reason): void {
        for (const id of ids) {
            if (this.room === 0 || this.listed.has(id)) continue;
            this.listed.add(id);
            this.hits.push({ id, reason });
        }
    }

    // These are conditions over `parts p`.

    get passesFilters(): Sql {
        const { manufacturerId, inStock, partIds } = this.filters;
        let condition = partIds ? sql`+p.id in ${anyOf(partIds)}` : sql`true`;
        if (inStock) condition = sql`${condition} and (select quantity from stock where part_id = p.id) > 0`;
        if (!manufacturerId) return condition;
        return sql`${condition} and (p.maker_id = ${manufacturerId} or exists (
            select 1 from json_each(p.models) fit cross join models m on m.id = fit.value
            where m.maker_id = ${manufacturerId}
        ))`;
    }

    /** A withdrawn part is found only by its exact number or barcode. */
    get isCandidate(): Sql {
        const isOffered = this.filters.partIds ? sql`true` : sql`p.active`;
        const isNew = this.isEmpty ? sql`true` : sql`p.id not in ${anyOf([...this.listed])}`;
        return sql`${isOffered} and ${isNew} and ${this.passesFilters}`;
    }

    get fits(): Sql {
        const { modelId } = this.filters;
        return modelId ? sql`exists (select 1 from fitment where model_id = ${modelId} and part_id = p.id)` : sql`null`;
    }

    /** Adds the parts whose `id` a query selects, in its order. */
    async take(query: Sql, reason: Reason): Promise<void> {
        if (this.room > 0) this.add(await sql`${query} limit ${this.room}`.ids(this.db), reason);
    }
}
