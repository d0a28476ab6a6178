import type { NamedRef } from '@contract/parts.contract';
import type { SupplierRequest } from '@contract/requests.contract';

import { type CopiedModel, modelRead, namesRead } from '../../services/catalogue/reads';
import { useCatalogueRead } from '../catalogue/useCatalogueRead';

/** The catalogue's maker and model that best match what the customer typed, if any do. */
export function useRequestEquipment({ manufacturer, model }: SupplierRequest): {
    maker?: NamedRef;
    model?: CopiedModel;
} {
    const maker = useCatalogueRead(namesRead(manufacturer)).data?.manufacturers[0];
    const names = useCatalogueRead(namesRead(`${maker?.name ?? ''} ${model}`.trim()), { enabled: model !== '' }).data;
    const modelId = model ? names?.models[0]?.id : undefined;
    return { maker, model: useCatalogueRead(modelRead(modelId ?? ''), { enabled: modelId !== undefined }).data };
}
