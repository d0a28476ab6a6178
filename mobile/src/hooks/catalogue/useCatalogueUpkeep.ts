import { useEffect } from 'react';
import { AppState } from 'react-native';

import { keepAppFiles } from '../../platform/appFiles';
import { prepareManufacturers } from '../../services/catalogue/browsing.service';
import { refreshWatchedStock, STOCK_REFRESH_MS } from '../../services/catalogue/liveStock.service';
import { forgetFailedRenewals, loadSavedModels, renewSavedModels } from '../../services/catalogue/savedModels.service';
import { useIsOnline } from '../useIsOnline';

function catchUp(): void {
    if (AppState.currentState === 'background') return;
    refreshWatchedStock();
    void renewSavedModels();
}

/** Keeps stock on screen and saved models fresh, while the app is in front and has signal. */
export function useCatalogueUpkeep(): void {
    const isOnline = useIsOnline();
    useEffect(() => {
        keepAppFiles();
        void loadSavedModels();
    }, []);
    useEffect(() => {
        if (!isOnline) return;
        prepareManufacturers();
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
