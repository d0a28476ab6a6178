import type { NamedRef } from '@contract/parts.contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { catalogue } from '../../i18n/catalogue';
import { Button } from '../Button';

export interface OtherWaysToFindProps {
    manufacturer: NamedRef;
    /** As far as the engineer has said. */
    model: string;
    part?: string;
}

/** Where to go when browsing finds nothing: the maker's own parts, or the supplier's team. */
export function OtherWaysToFind({ manufacturer, model, part }: OtherWaysToFindProps): ReactElement {
    const navigation = useNavigation();
    return (
        <>
            <Button
                icon="search-outline"
                title={catalogue.searchPartsOf(manufacturer.name)}
                onPress={() =>
                    navigation.navigate('Search', { manufacturerId: manufacturer.id, ...(part && { q: part }) })
                }
            />
            <Button
                look="secondary"
                icon="camera-outline"
                title={catalogue.askToIdentify}
                onPress={() =>
                    navigation.navigate('PartsId', {
                        manufacturer: manufacturer.name,
                        model,
                        ...(part && { description: part })
                    })
                }
            />
        </>
    );
}
