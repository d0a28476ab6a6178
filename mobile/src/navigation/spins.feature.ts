import { spins } from '../i18n/spins';
import { SpinScreen } from '../screens/spins/SpinScreen';
import type { Feature } from './feature';

export const spinsFeature: Feature = {
    screens: {
        // A swipe to the right spins the part, so on iOS it must not also go back.
        Spin: { component: SpinScreen, path: 'spins/:id', title: spins.title, options: { gestureEnabled: false } }
    }
};
