import type { ModelSummary } from '@contract/catalogue.contract';
import type { NamedRef, PartSummary } from '@contract/parts.contract';
import { StackActions, useNavigation } from '@react-navigation/native';

import { prepare } from '../../services/catalogue/catalogueRead';
import { modelRead, modelsRead, partRead } from '../../services/catalogue/reads';

/** Props for a `Touchable`. Touching down starts the read, so the answer is on its way before the finger lifts. */
export interface CatalogueLink {
    onPressIn(): void;
    onPress(): void;
}

export function useManufacturerLink(manufacturer: NamedRef): CatalogueLink {
    const navigation = useNavigation();
    return {
        onPressIn: () => prepare(modelsRead(manufacturer.id)),
        onPress: () => navigation.navigate('Models', { manufacturerId: manufacturer.id })
    };
}

export function useModelLink(model: ModelSummary): CatalogueLink {
    const navigation = useNavigation();
    return {
        onPressIn: () => prepare(modelRead(model.id)),
        onPress: () => navigation.navigate('Model', { id: model.id })
    };
}

export function usePartLink(part: PartSummary): CatalogueLink {
    const navigation = useNavigation();
    return {
        onPressIn: () => prepare(partRead(part.id)),
        // Pushed, so that Back from a replacement leads to the part it replaces. A second tap finds the screen covered.
        onPress: () => void (navigation.isFocused() && navigation.dispatch(StackActions.push('Part', { id: part.id })))
    };
}
