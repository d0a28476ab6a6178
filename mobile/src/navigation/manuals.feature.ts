import { useDownloadQueue } from '../hooks/manuals/useDownloadQueue';
import { manualsCopy } from '../i18n/manuals';
import { ManualsScreen } from '../screens/manuals/ManualsScreen';
import { StorageScreen } from '../screens/manuals/StorageScreen';
import type { FeatureWithTab } from './feature';

export const manualsFeature: FeatureWithTab = {
    screens: { Storage: { component: StorageScreen, path: 'downloads', title: manualsCopy.storage } },
    tab: { component: ManualsScreen },
    useBackgroundWork: useDownloadQueue
};
