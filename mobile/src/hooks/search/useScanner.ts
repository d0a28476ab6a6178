import type { FoundPart } from '@contract/search.contract';
import { useNavigation } from '@react-navigation/native';
import type { CameraView } from 'expo-camera';
import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';

import { fit } from '../../i18n/machines';
import { plates } from '../../i18n/plates';
import { scanner } from '../../i18n/scanner';
import { haptics } from '../../platform/haptics';
import type { ListRef } from '../../services/lists/lists.service';
import { confirmFit } from '../../services/machines/fit.service';
import { pickFromGallery } from '../../services/photos.service';
import { codeInPicture } from '../../services/search/decoder.service';
import { lookUpScan, type NearMatches } from '../../services/search/scans.service';
import { showFailure } from '../../stores/overlays.store';
import { rememberPart } from '../../stores/searchHistory.store';
import { addToList } from '../lists/useListActions';
import { type PlateScanner, usePlateScan } from '../plates/usePlateScan';

const PHOTO_SETTINGS = { quality: 0.9, imageType: 'jpg' } as const;

/** A code that opened nothing. */
export interface Miss {
    code: string;
    reason: 'notFound' | 'unchecked';
    near?: NearMatches;
    /** For a code that was seen, not typed. A plate's own barcode is seldom in the catalogue, but its model may be. */
    readText?(): void;
}

export interface Scanner {
    camera: RefObject<CameraView | null>;
    plate: PlateScanner;
    /** While there is one, a scanned part is added to it and the Scanner stays open. */
    list: ListRef | undefined;
    setList(list: ListRef | undefined): void;
    isChecking: boolean;
    miss: Miss | undefined;
    /** A code that the camera has already read. It waits for a tap, or Back would bounce straight forward. */
    repeatedCode: string | undefined;
    pictureFailure: string | undefined;
    /** For the camera, which reports a code many times a second. It never changes: the web camera keeps its first. */
    onCameraCode(code: string): void;
    lookUp(code: string): void;
    takePart(part: FoundPart): void;
    scanPicture(): void;
    photograph(): void;
    closeMiss(): void;
    /** Closes the miss, and lets the camera read the same code again. */
    retry(): void;
}

export function useOpenScanResult(): (code: string, parts: FoundPart[]) => void {
    const navigation = useNavigation();
    return useCallback(
        (code, [first, second]) => {
            if (!first || second) return navigation.navigate('ScanResults', { code });
            rememberPart(first);
            navigation.navigate('Part', { id: first.id });
        },
        [navigation]
    );
}

export function useScanner(): Scanner {
    const navigation = useNavigation();
    const openResult = useOpenScanResult();
    const plate = usePlateScan();
    const [list, setList] = useState<ListRef>();
    const [isChecking, setIsChecking] = useState(false);
    const [miss, setMiss] = useState<Miss>();
    const [repeatedCode, setRepeatedCode] = useState<string>();
    const [pictureFailure, setPictureFailure] = useState<string>();
    const camera = useRef<CameraView>(null);
    // Refs, since reads come faster than renders.
    const tasksUnderWay = useRef(0);
    const seenCodes = useRef(new Set<string>());
    const isShooting = useRef(false);
    const lookUps = useRef(0);

    /** The camera's reads are ignored until the task is done. */
    function run(task: () => Promise<void>, failure?: string): void {
        tasksUnderWay.current++;
        setPictureFailure(undefined);
        task()
            .catch((error: Error) => (failure ? setPictureFailure(failure) : showFailure(error)))
            .finally(() => tasksUnderWay.current--);
    }

    async function take(code: string, parts: FoundPart[]): Promise<void> {
        const [part, other] = parts;
        // Several matches need a choice, and a withdrawn part's own screen names its successor.
        if (!list || !part?.active || other) return openResult(code, parts);
        if (await confirmFit([part], fit.addAnyway)) await addToList(list, part, { namesPart: true });
    }

    async function lookUp(code: string, readText?: () => void): Promise<void> {
        const turn = ++lookUps.current;
        seenCodes.current.add(code);
        setRepeatedCode(undefined);
        setIsChecking(true);
        const { parts, near } = await lookUpScan(code).finally(() => turn === lookUps.current && setIsChecking(false));
        // A later code takes an earlier one's place, except that every one counts towards a list.
        if ((turn !== lookUps.current && !list) || !navigation.isFocused()) return;
        if (parts?.length) return take(code, parts);
        haptics.warning();
        setMiss({ code, near, reason: parts ? 'notFound' : 'unchecked', readText });
    }

    function photograph(): void {
        if (isShooting.current || !camera.current) return;
        isShooting.current = true;
        // The shutter wins over a barcode that is still being looked up.
        lookUps.current++;
        setIsChecking(false);
        run(async () => {
            const photo = await camera.current
                ?.takePictureAsync(PHOTO_SETTINGS)
                .finally(() => (isShooting.current = false));
            if (photo) plate.read(photo.uri);
        }, scanner.noPhoto);
    }

    async function scanPicture(): Promise<void> {
        plate.warmUp();
        const [uri] = await pickFromGallery(1);
        if (!uri) return;
        const code = await codeInPicture(uri);
        if (code) run(() => lookUp(code, () => plate.read(uri)));
        else plate.read(uri);
    }

    function hearCamera(code: string): void {
        if (!code || tasksUnderWay.current > 0 || miss || plate.scan || !navigation.isFocused()) return;
        if (seenCodes.current.has(code)) return setRepeatedCode(code);
        haptics.success();
        run(() => lookUp(code, photograph));
    }
    const latestHearing = useRef(hearCamera);
    useEffect(() => void (latestHearing.current = hearCamera));

    return {
        camera,
        plate,
        list,
        setList(chosen) {
            if (chosen && !list) seenCodes.current.clear();
            setRepeatedCode(undefined);
            setList(chosen);
        },
        isChecking,
        miss,
        repeatedCode,
        pictureFailure,
        onCameraCode: useCallback((code) => latestHearing.current(code), []),
        lookUp: (code) => run(() => lookUp(code)),
        takePart: (part) => run(() => take(part.partNumber, [part])),
        scanPicture: () => void scanPicture().catch(() => setPictureFailure(plates.failures.notPicture)),
        photograph,
        closeMiss: () => setMiss(undefined),
        retry() {
            if (miss) seenCodes.current.delete(miss.code);
            setMiss(undefined);
        }
    };
}
