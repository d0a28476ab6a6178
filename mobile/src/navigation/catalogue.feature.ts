import { useCatalogueUpkeep } from '../hooks/catalogue/useCatalogueUpkeep';
import { catalogue } from '../i18n/catalogue';
import { parts } from '../i18n/parts';
import { ManufacturersScreen } from '../screens/catalogue/ManufacturersScreen';
import { ModelScreen } from '../screens/catalogue/ModelScreen';
import { ModelsScreen } from '../screens/catalogue/ModelsScreen';
import { PartScreen } from '../screens/catalogue/PartScreen';
import { SavedModelsScreen } from '../screens/catalogue/SavedModelsScreen';
import type { Feature } from './feature';

export const catalogueFeature: Feature = {
    screens: {
        Manufacturers: { component: ManufacturersScreen, path: 'manufacturers', title: catalogue.manufacturers },
        Models: { component: ModelsScreen, path: 'manufacturers/:manufacturerId', title: catalogue.models },
        Model: { component: ModelScreen, path: 'models/:id', title: catalogue.model },
        Part: { component: PartScreen, path: 'parts/:id', title: parts.title },
        SavedModels: { component: SavedModelsScreen, path: 'saved-models', title: catalogue.savedModels }
    },
    useBackgroundWork: useCatalogueUpkeep
};
