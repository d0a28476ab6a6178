import type { LinkingOptions } from '@react-navigation/native';
import { createURL, getInitialURL } from 'expo-linking';

import { host } from '../platform/host';
import { stackScreens, tabs } from './features';
import type { RootParams } from './params';

/** `spareparts://parts/12` on a phone, `/app/parts/12` on the web. Back from a link leads Home. */
export const linking: LinkingOptions<RootParams> = {
    prefixes: [createURL('/'), 'spareparts://'],
    // The navigator's own gives up after 150 ms, which loses the link on a slow cold start.
    getInitialURL,
    config: {
        path: host.linkBase,
        initialRouteName: 'Tabs',
        screens: {
            Tabs: { screens: Object.fromEntries(tabs.map(({ name, path }) => [name, path])) },
            ...Object.fromEntries(stackScreens.map(([name, { path, parse }]) => [name, { path, parse }]))
        }
    }
};
