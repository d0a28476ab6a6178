import type { ReactElement } from 'react';

import { ManufacturerBrowser } from '../../components/catalogue/ManufacturerBrowser';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { useManufacturers } from '../../hooks/catalogue/useManufacturers';
import { catalogue } from '../../i18n/catalogue';
import type { ScreenProps } from '../../navigation/params';

export function ManufacturersScreen({ navigation }: ScreenProps<'Manufacturers'>): ReactElement {
    const read = useManufacturers();
    return (
        <Screen title={catalogue.manufacturers} read={read}>
            <ManufacturerBrowser
                read={read}
                renderEmpty={(filter) => (
                    <StateMessage
                        icon="search-outline"
                        title={read.data?.length ? catalogue.noManufacturerMatch : catalogue.noManufacturers}
                        hint={catalogue.noManufacturerHint}
                        action={{
                            title: catalogue.askToIdentify,
                            icon: 'camera-outline',
                            onPress: () => navigation.navigate('PartsId', { manufacturer: filter })
                        }}
                    />
                )}
            />
        </Screen>
    );
}
