import type { PlateReading, ReaderFiles } from '@contract/plateReader.contract';
import { useFocusEffect } from '@react-navigation/native';
import debounce from 'lodash/debounce';
import uniqueId from 'lodash/uniqueId';
import { createRef, useCallback, useState } from 'react';

import { plates } from '../../i18n/plates';
import type { FrameHandle, ViewerFrameProps } from '../../platform/ViewerFrame';
import { openReaderFile } from '../../services/plates/readerFiles.service';
import { ReaderLink } from '../../services/plates/readerLink';

/** Long enough to take the photo again. */
const KEPT_IDLE_MS = 30_000;

export interface ReaderFrame {
    key: string;
    props: ViewerFrameProps;
}

interface ReaderPage {
    warmUp(files: ReaderFiles): void;
    read(files: ReaderFiles, photo: string): Promise<PlateReading>;
    stop(): void;
}

function readerPage(showFrame: (frame?: ReaderFrame) => void): ReaderPage {
    let link: ReaderLink | undefined;
    const stopSoon = debounce(stop, KEPT_IDLE_MS);

    function stop(): void {
        stopSoon.cancel();
        link?.close();
        link = undefined;
        showFrame(undefined);
    }

    function start(files: ReaderFiles): ReaderLink {
        const ref = createRef<FrameHandle>();
        const started = new ReaderLink({
            base64Of: async (part) => (await openReaderFile(files[part])).base64(),
            post: (text) => ref.current?.postMessage(text)
        });
        async function show(): Promise<void> {
            const page = await openReaderFile(files.page);
            const script = new TextDecoder().decode(await page.read(0, page.size));
            const onMessage = (text: string): void => started.receive(text);
            if (link === started)
                showFrame({
                    key: uniqueId(),
                    props: { ref, script, label: plates.reader, onMessage, onProcessGone: stop }
                });
        }
        show().catch((error: unknown) => started.close(String(error)));
        return started;
    }

    function running(files: ReaderFiles): ReaderLink {
        if (!link || link.isClosed) link = start(files);
        return link;
    }

    async function read(files: ReaderFiles, photo: string): Promise<PlateReading> {
        stopSoon.cancel();
        const used = running(files);
        try {
            const reading = await used.read(photo);
            stopSoon();
            return reading;
        } catch (error) {
            if (link === used) stop();
            throw error;
        }
    }

    function warmUp(files: ReaderFiles): void {
        running(files);
        stopSoon();
    }

    return { warmUp, read, stop };
}

/**
 * WebAssembly never shrinks its memory, so the reader's page is ended when the screen is left or stands idle.
 * The screen must draw `frame` while there is one.
 */
export function useReaderPage(): Omit<ReaderPage, 'stop'> & { frame: ReaderFrame | undefined } {
    const [frame, setFrame] = useState<ReaderFrame>();
    const [{ stop, ...page }] = useState(() => readerPage(setFrame));
    useFocusEffect(useCallback(() => stop, [stop]));
    return { ...page, frame };
}
