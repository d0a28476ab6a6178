import type { SupplierRequest } from '@contract/requests.contract';
import { type ReactElement, useState } from 'react';

import { useRequestEquipment } from '../../hooks/requests/useRequestEquipment';
import { queue } from '../../i18n/requests';
import { Chip, ChipRow } from '../Chip';
import { PartPicker, type PartPickerProps } from '../search/PartPicker';

/** Starts from the parts of the request's model, and searches within its maker until the agent turns that off. */
export function RequestPartPicker({
    request,
    ...picker
}: { request: SupplierRequest } & PartPickerProps): ReactElement {
    const { maker, model } = useRequestEquipment(request);
    const [isWithinMaker, setIsWithinMaker] = useState(true);
    const makerChip = maker && (
        <ChipRow>
            <Chip text={maker.name} selected={isWithinMaker} onPress={() => setIsWithinMaker(!isWithinMaker)} />
        </ChipRow>
    );
    return (
        <PartPicker
            {...picker}
            filters={{ manufacturerId: isWithinMaker ? maker?.id : undefined, modelId: model?.id }}
            tools={makerChip}
            suggested={
                model && { title: queue.partsOf(`${model.manufacturer.name} ${model.name}`), parts: model.parts }
            }
        />
    );
}
