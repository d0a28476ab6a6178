import { useEffect } from 'react';
import { AppState } from 'react-native';

import { keepAppFiles } from '../../platform/appFiles';
import { prepare } from '../../services/catalogue/catalogueRead';
import { followFeed, restartFeed } from '../../services/catalogue/feed.service';
import { refreshWatchedStock, STOCK_REFRESH_MS } from '../../services/catalogue/liveStock.service';
import { manufacturersRead } from '../../services/catalogue/reads';
import {
    forgetFailedRenewals,
    loadSavedPictures,
    renewSavedModels
} from '../../services/catalogue/savedModels.service';
import { sendMisses } from '../../services/search/misses.service';
import { useIsOnline } from '../useIsOnline';
import { useUser } from '../useUser';

function catchUp(): void {
    if (AppState.currentState === 'background') return;
    void followFeed();
    refreshWatchedStock();
    void renewSavedModels();
    void sendMisses();
}

/** Keeps the copy, the stock on screen and saved models fresh, while the app is in front and has signal. */
export function useCatalogueUpkeep(): void {
    const isOnline = useIsOnline();
    const accountId = useUser()?.id;
    useEffect(() => {
        keepAppFiles();
        // A browser on plain HTTP has no file storage, and so nothing saved.
        loadSavedPictures().catch(() => undefined);
    }, []);
    useEffect(() => void restartFeed(), [isOnline, accountId]);
    useEffect(() => {
        if (!isOnline) return;
        prepare(manufacturersRead);
        forgetFailedRenewals();
        catchUp();
        const timer = setInterval(catchUp, STOCK_REFRESH_MS);
        const subscription = AppState.addEventListener('change', catchUp);
        return () => {
            clearInterval(timer);
            subscription.remove();
        };
    }, [isOnline]);
}
