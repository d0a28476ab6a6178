import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import once from 'lodash/once';
import decoderWasm from 'zxing-wasm/reader/zxing_reader.wasm';

import type * as Native from './barcodeDecoder';

// Left alone, expo-camera's decoder fetches its WebAssembly from a CDN, and never scans without it.
export const prepareBarcodeDecoder: typeof Native.prepareBarcodeDecoder = once(() =>
    prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderWasm).uri } })
);
