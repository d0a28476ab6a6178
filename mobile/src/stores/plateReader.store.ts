import type { ReaderFiles } from '@contract/plateReader.contract';
import { create } from 'zustand';

import { createDeviceStore } from './deviceStore';

interface KeptReader {
    /** Set only once every file is on the device and verified. */
    files: ReaderFiles | null;
    /** The engineer removed it, so it comes again only when asked for. */
    wasRemoved: boolean;
}

export const usePlateReaderStore = createDeviceStore<KeptReader>('plate-reader', { files: null, wasRemoved: false });

/** From 0 to 1 while the reader is being fetched. */
export const useReaderProgress = create<{ progress?: number }>(() => ({}));

/** The photo of a plate, on its way from the Scanner to Parts ID. A guest signs in between the two. */
export const usePlatePhoto = create<{ uri?: string }>(() => ({}));
