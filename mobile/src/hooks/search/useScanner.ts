import type { FoundPart } from '@contract/search.contract';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { scanner } from '../../i18n/scanner';
import { barcodeDecoder } from '../../platform/barcodeDecoder';
import { haptics } from '../../platform/haptics';
import { preparePart } from '../../services/catalogue/browsing.service';
import { pickFromGallery } from '../../services/photos.service';
import { codeInPicture } from '../../services/search/decoder.service';
import { lookUpScan } from '../../services/search/scans.service';
import { showToast } from '../../stores/overlays.store';
import { rememberPart } from '../../stores/searchHistory.store';

/** A code that opened nothing. */
export interface Miss {
    code: string;
    reason: 'notFound' | 'unchecked';
}

export interface Scanner {
    isChecking: boolean;
    miss: Miss | undefined;
    /** A code that the camera has already read. It waits for a tap, or Back would bounce straight forward. */
    repeatedCode: string | undefined;
    pictureFailure: string | undefined;
    /** For the camera, which reports a code many times a second. It never changes: the web camera keeps its first. */
    onCameraCode(code: string): void;
    lookUp(code: string): void;
    scanPicture(): void;
    closeMiss(): void;
    /** Closes the miss, and lets the camera read the same code again. */
    retry(): void;
}

export function useOpenScanResult(): (code: string, parts: FoundPart[]) => void {
    const navigation = useNavigation();
    return useCallback(
        (code, [first, second]) => {
            if (!first || second) return navigation.navigate('ScanResults', { code });
            preparePart(first);
            rememberPart(first);
            navigation.navigate('Part', { id: first.id });
        },
        [navigation]
    );
}

export function useScanner(): Scanner {
    const navigation = useNavigation();
    const openResult = useOpenScanResult();
    const [isChecking, setIsChecking] = useState(false);
    const [miss, setMiss] = useState<Miss>();
    const [repeatedCode, setRepeatedCode] = useState<string>();
    const [pictureFailure, setPictureFailure] = useState<string>();
    // Refs, since reads come faster than renders. The camera stays locked while a read's result is on screen.
    const isCameraLocked = useRef(false);
    const seenCodes = useRef(new Set<string>());
    const lookUps = useRef(0);

    useFocusEffect(
        useCallback(() => {
            isCameraLocked.current = false;
            return () => void (isCameraLocked.current = true);
        }, [])
    );

    const lookUp = useCallback(
        async (code: string) => {
            const turn = ++lookUps.current;
            isCameraLocked.current = true;
            seenCodes.current.add(code);
            setRepeatedCode(undefined);
            setPictureFailure(undefined);
            setIsChecking(true);
            const parts = await lookUpScan(code).catch((error: Error) => error);
            if (turn !== lookUps.current) return;
            setIsChecking(false);
            if (!navigation.isFocused()) return;
            if (parts instanceof Error) {
                isCameraLocked.current = false;
                return showToast({ tone: 'danger', message: parts.message });
            }
            if (parts?.length) return openResult(code, parts);
            haptics.warning();
            setMiss({ code, reason: parts ? 'notFound' : 'unchecked' });
        },
        [navigation, openResult]
    );

    const onCameraCode = useCallback(
        (code: string) => {
            if (isCameraLocked.current || !code) return;
            if (seenCodes.current.has(code)) return setRepeatedCode(code);
            haptics.success();
            void lookUp(code);
        },
        [lookUp]
    );

    async function scanPicture(): Promise<void> {
        const [uri] = await pickFromGallery(1);
        if (!uri) return;
        const code = await codeInPicture(uri);
        if (code) return lookUp(code);
        setPictureFailure(barcodeDecoder.readsOnlyQrFromPictures ? scanner.pictureUnreadQrOnly : scanner.pictureUnread);
    }

    function closeMiss(): void {
        setMiss(undefined);
        isCameraLocked.current = false;
    }

    return {
        isChecking,
        miss,
        repeatedCode,
        pictureFailure,
        onCameraCode,
        lookUp: (code) => void lookUp(code),
        scanPicture: () => void scanPicture().catch(() => setPictureFailure(scanner.pictureUnread)),
        closeMiss,
        retry() {
            if (miss) seenCodes.current.delete(miss.code);
            closeMiss();
        }
    };
}
