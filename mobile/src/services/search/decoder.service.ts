import { MAX_SCAN_LENGTH } from '@contract/search.contract';
import { type BarcodeScanningResult, type BarcodeType, scanFromURLAsync } from 'expo-camera';

import { prepareBarcodeDecoder } from '../../platform/barcodeDecoder';

export const BARCODE_TYPES: BarcodeType[] = [
    'ean13',
    'ean8',
    'upc_a',
    'upc_e',
    'itf14',
    'code39',
    'code128',
    'datamatrix',
    'qr'
];

/** Android's `data` is a tidied form for display, which can lose part of the code. */
export function codeIn({ raw, data }: BarcodeScanningResult): string {
    return (raw || data || '').replaceAll('\0', '').trim().slice(0, MAX_SCAN_LENGTH);
}

/** Empty when the picture holds no code, or is not a picture. */
export async function codeInPicture(uri: string): Promise<string> {
    prepareBarcodeDecoder();
    const [result] = await scanFromURLAsync(uri, BARCODE_TYPES).catch(() => []);
    return result ? codeIn(result) : '';
}
