import type { CopiedPart, Holding } from '@catalogue/index';
import {
    getModel,
    getPart,
    listCompatibleModels,
    listManufacturers,
    listModels,
    type ModelDetail,
    type PartDetail
} from '@contract/catalogue.contract';
import type { Endpoint, EndpointInput, InputOf, ResponseOf } from '@contract/endpoint';
import {
    findPartsByCode,
    searchModelParts,
    searchNames,
    searchParts,
    type SearchRequest
} from '@contract/search.contract';
import { MODELS_PER_PAGE } from '@catalogue/read/modelLists';
import noop from 'lodash/noop';

import { askCopy } from '../../platform/catalogueCopy';
import { callApi } from '../api.service';
import { RequestFailure } from '../apiClient';
import type { CatalogueRead, Coverage } from './catalogueRead';
import { writeToCopy } from './copy.service';

type ReadOf<E extends Endpoint> = CatalogueRead<ResponseOf<E>>;

/** The server's half of a read. `gone` is what to drop from the copy if the server no longer has it. */
function served<E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
    gone?: { parts?: string[]; models?: string[] }
): Pick<ReadOf<E>, 'key' | 'fromServer'> {
    const { query } = input as EndpointInput;
    return {
        key: [endpoint.path, input],
        fromServer: (page, options) =>
            callApi(endpoint, { ...input, query: { ...query, page } }, options).catch(async (error: unknown) => {
                if (gone && error instanceof RequestFailure && error.status === 404)
                    await writeToCopy({ gone }, Date.now()).catch(noop);
                throw error;
            })
    };
}

// Any finished pass has brought every maker and model. Only parts depend on the engineer's choice.
const ifNamesHeld = (_: unknown, holds: Holding | null): Coverage => (holds ? 'whole' : 'partial');
const ifPartsHeld = (_: unknown, holds: Holding | null): Coverage => (holds === 'all' ? 'whole' : 'partial');
const holdsPartsOf = (makerId: string | undefined, holds: Holding | null): boolean =>
    holds === 'all' || (holds ?? []).some((id) => id === makerId);

export const manufacturersRead: ReadOf<typeof listManufacturers> = {
    ...served(listManufacturers, {}),
    async fromCopy() {
        const items = await askCopy('readManufacturers');
        return items.length > 0 ? { items, nextPage: null } : null;
    },
    coverageOf: (_, holds) => (holds ? 'whole' : 'seen'),
    freshForMs: 5 * 60_000
};

export function modelsRead(
    id: string,
    { q = '', equipmentType }: { q?: string; equipmentType?: string } = {}
): ReadOf<typeof listModels> {
    return {
        ...served(listModels, { params: { id }, query: { q, equipmentType } }),
        fromCopy: (page) => askCopy('readModels', id, { q, equipmentType, page: String(page ?? 1) }),
        coverageOf({ items, manufacturer }, holds) {
            if (holds) return 'whole';
            const isFullPage = items.length >= Math.min(manufacturer?.modelCount ?? Infinity, MODELS_PER_PAGE);
            return isFullPage && q === '' && !equipmentType ? 'seen' : 'partial';
        }
    };
}

/** `isUnlisted` marks a saved model that the catalogue no longer has. */
export type CopiedModel = ModelDetail & { isUnlisted?: true };

export function modelRead(id: string): CatalogueRead<CopiedModel> {
    return {
        ...served(getModel, { params: { id } }, { models: [id] }),
        fromCopy: () => askCopy('readModel', id),
        coverageOf({ manufacturerId, parts, partCount, isUnlisted }, holds) {
            if (holdsPartsOf(manufacturerId, holds)) return 'whole';
            return isUnlisted || (partCount > 0 && parts.length >= partCount) ? 'seen' : 'partial';
        }
    };
}

export function modelPartsRead(
    model: { id: string; manufacturerId: string },
    q: string
): ReadOf<typeof searchModelParts> {
    return {
        ...served(searchModelParts, { params: { id: model.id }, query: { q } }),
        fromCopy: () => askCopy('findInModel', model.id, q),
        // The model is on screen, so its parts are here, though perhaps without their old numbers.
        coverageOf: ({ partIds }, holds) =>
            holdsPartsOf(model.manufacturerId, holds) ? 'whole' : partIds.length > 0 ? 'seen' : 'partial'
    };
}

/** Only the server knows which manual pages print a part's number, so it is always asked. */
export function partRead(id: string): CatalogueRead<CopiedPart & Partial<Pick<PartDetail, 'manualMentions'>>> {
    return {
        ...served(getPart, { params: { id } }, { parts: [id] }),
        fromCopy: () => askCopy('readPart', id),
        coverageOf: () => 'seen'
    };
}

export function compatibleModelsRead(
    part: Pick<PartDetail, 'id' | 'manufacturerId'>,
    q: string
): ReadOf<typeof listCompatibleModels> {
    return {
        ...served(listCompatibleModels, { params: { id: part.id }, query: { q } }),
        fromCopy: (page) => askCopy('readCompatibleModels', part.id, { q, page: Number(page ?? 1) }),
        coverageOf: (_, holds) => (holdsPartsOf(part.manufacturerId, holds) ? 'whole' : 'partial')
    };
}

export type SearchQuery = Omit<SearchRequest, 'page'>;

export function searchRead(query: SearchQuery): ReadOf<typeof searchParts> {
    return {
        ...served(searchParts, { query: { ...query, inStock: query.inStock ? 'true' : undefined } }),
        fromCopy: (page) => askCopy('findParts', { ...query, page: Number(page ?? 1) }),
        coverageOf: (_, holds) => (holdsPartsOf(query.manufacturerId, holds) ? 'whole' : 'partial')
    };
}

export function namesRead(q: string): ReadOf<typeof searchNames> {
    return {
        ...served(searchNames, { query: { q } }),
        fromCopy: () => askCopy('findNames', q),
        coverageOf: ifNamesHeld
    };
}

export function codeRead(barcode: string): ReadOf<typeof findPartsByCode> {
    return {
        ...served(findPartsByCode, { query: { barcode } }),
        fromCopy: (page) => askCopy('findByCode', barcode, Number(page ?? 1)),
        coverageOf: ifPartsHeld
    };
}
