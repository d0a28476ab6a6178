import type { Manufacturer } from '@contract/catalogue.contract';
import type { ReactElement } from 'react';

import { useManufacturers } from '../../hooks/catalogue/useManufacturers';
import { catalogue } from '../../i18n/catalogue';
import { Sheet } from '../Sheet';
import { StateMessage } from '../StateMessage';
import { ManufacturerBrowser } from './ManufacturerBrowser';

export interface ManufacturerPickerProps {
    visible: boolean;
    /** The sheet closes itself afterwards. */
    onPick(manufacturer: Manufacturer): void;
    onClose(): void;
}

function Choices({ onPick }: Pick<ManufacturerPickerProps, 'onPick'>): ReactElement {
    return (
        <ManufacturerBrowser
            read={useManufacturers()}
            onPick={onPick}
            renderEmpty={() => (
                <StateMessage icon="search-outline" tone="quiet" title={catalogue.noManufacturerMatch} />
            )}
        />
    );
}

export function ManufacturerPicker({ visible, onPick, onClose }: ManufacturerPickerProps): ReactElement {
    function pick(manufacturer: Manufacturer): void {
        onPick(manufacturer);
        onClose();
    }

    return (
        <Sheet tall visible={visible} title={catalogue.manufacturer} onClose={onClose}>
            <Choices onPick={pick} />
        </Sheet>
    );
}
