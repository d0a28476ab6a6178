import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { scanner } from '../../i18n/scanner';
import { type CheckedScan, checkWaitingScans } from '../../services/search/scans.service';
import { showToast } from '../../stores/overlays.store';
import { isWaiting, useScansStore } from '../../stores/scans.store';
import { readableCode } from '../../utils/readableCode';
import { useIsOnline } from '../useIsOnline';
import { useOpenScanResult } from './useScanner';

const RETRY_MS = 15_000;

/** Looks up the codes that were scanned without signal, and says what they turned out to be. */
export function useWaitingScans(): void {
    const navigation = useNavigation();
    const openResult = useOpenScanResult();
    const isOnline = useIsOnline();
    const hasWaiting = useScansStore(({ scans }) => scans.some(isWaiting));

    useEffect(() => {
        if (!isOnline || !hasWaiting) return;
        let timer: ReturnType<typeof setTimeout> | undefined;
        let isWanted = true;

        function announce([scan, ...others]: CheckedScan[]): void {
            if (!scan) return;
            const isSingle = others.length === 0;
            const message = isSingle
                ? scanner.checked(readableCode(scan.code), scan.outcome)
                : scanner.checkedSeveral(others.length + 1);
            const onPress = (): void =>
                isSingle ? openResult(scan.code, scan.parts) : navigation.navigate('Scanner', { recent: 'open' });
            showToast({ tone: 'info', message, action: { label: scanner.view, onPress } });
        }

        async function check(): Promise<void> {
            announce(await checkWaitingScans());
            if (isWanted) timer = setTimeout(() => void check(), RETRY_MS);
        }

        void check();
        return () => {
            isWanted = false;
            clearTimeout(timer);
        };
    }, [isOnline, hasWaiting, navigation, openResult]);
}
