import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import once from 'lodash/once';
import { useEffect, useState } from 'react';

import { fontAssets } from '../constants/fonts';
import { reportCrash } from '../platform/crashReports';
import { host } from '../platform/host';
import { watchConnection } from '../services/connection.service';
import { upgradeDeviceData } from '../services/deviceFormat.service';
import { restoreReads } from '../services/queryCache.service';
import { restoreSession } from '../services/session.service';
import { deviceStoresLoaded } from '../stores/deviceStore';

void SplashScreen.preventAutoHideAsync();

// Nothing here needs the network, and a step that fails does not keep the app shut.
const prepareApp = once(async () => {
    host.prepare();
    watchConnection();
    const steps = [loadAsync(fontAssets), restoreSession(), restoreReads(), deviceStoresLoaded()];
    await Promise.all(steps.map((step) => step.catch(reportCrash)));
    await upgradeDeviceData().catch(reportCrash);
});

export function useStartup(): boolean {
    const [isReady, setIsReady] = useState(false);
    useEffect(() => {
        if (isReady) SplashScreen.hide();
        else void prepareApp().then(() => setIsReady(true));
    }, [isReady]);
    return isReady;
}
