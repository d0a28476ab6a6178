import { useWaitingScans } from '../hooks/search/useWaitingScans';
import { scanner } from '../i18n/scanner';
import { search } from '../i18n/search';
import { ScannerScreen } from '../screens/search/ScannerScreen';
import { ScanResultsScreen } from '../screens/search/ScanResultsScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import type { Feature } from './feature';

export const searchFeature: Feature = {
    screens: {
        Search: { component: SearchScreen, path: 'search', title: search.title },
        Scanner: { component: ScannerScreen, path: 'scan', title: scanner.title },
        ScanResults: { component: ScanResultsScreen, path: 'scan/results', title: scanner.matches }
    },
    useBackgroundWork: useWaitingScans
};
