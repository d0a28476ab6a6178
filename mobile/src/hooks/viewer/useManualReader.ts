import type { OutlineEntry } from '@contract/viewerMessages';
import { useFocusEffect } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import clamp from 'lodash/clamp';
import truncate from 'lodash/truncate';
import { useEffect, useState } from 'react';

import { viewer } from '../../i18n/viewer';
import { enterReadingMode } from '../../platform/readingMode';
import { askToConfirm, showToast } from '../../stores/overlays.store';
import { notePage } from '../../stores/reading.store';
import type { PagePart } from '../../utils/pageParts';
import { type ManualDownload, useDownload } from '../manuals/useDownload';
import { type Bookmarks, useBookmarks } from './useBookmarks';
import { type ManualFind, useManualFind } from './useManualFind';
import type { OpenManual } from './useOpenManual';
import { type PageParts, usePageParts } from './usePageParts';
import { useShareManual } from './useShareManual';
import type { StartingPoint } from './useStartingPoint';
import { useViewerPage, type ViewerPage } from './useViewerPage';

const MAX_SHOWN_URL_LENGTH = 200;

export type ReaderSheet = 'contents' | 'jump' | 'parts' | PagePart[];

export interface ManualReader extends OpenManual, Bookmarks, Omit<ViewerPage, 'send'> {
    page: number;
    goTo(page: number): void;
    find: ManualFind;
    parts: PageParts;
    /** Undefined while it is being read. */
    outline: OutlineEntry[] | undefined;
    downloadStatus: ManualDownload['status'];
    share(): void;
    sheet: ReaderSheet | undefined;
    showSheet(sheet: ReaderSheet | undefined): void;
}

async function followLink(url: string): Promise<void> {
    const message = viewer.leaveMessage(truncate(url, { length: MAX_SHOWN_URL_LENGTH }));
    if (!(await askToConfirm({ title: viewer.leaveTitle, message, confirmLabel: viewer.leaveConfirm }))) return;
    await Linking.openURL(url).catch(() => showToast({ message: viewer.linkFailed, tone: 'danger' }));
}

/** Everything that the Manual screen shows and does. */
export function useManualReader(opened: OpenManual, start: StartingPoint): ManualReader {
    const { id, sha256, pages } = opened.manual;
    const [wantedPage, setPage] = useState(start.page);
    const page = clamp(wantedPage, 1, pages);
    const [sheet, showSheet] = useState<ReaderSheet>();
    const [outline, setOutline] = useState<{ sha256: string; entries: OutlineEntry[] }>();
    const bookmarks = useBookmarks(opened.manual);

    const { send, ...viewerPage } = useViewerPage(opened, page, (event) => {
        if (event.type === 'position') setPage(event.page);
        if (event.type === 'outline') setOutline({ sha256, entries: event.entries });
        if (event.type === 'linkPressed') void followLink(event.url);
        const pressed = event.type === 'partPressed' ? parts.behind(event.keys) : [];
        if (pressed.length > 0) showSheet(pressed);
    });
    const parts: PageParts = usePageParts(opened, page, send, start);
    const find = useManualFind(opened, page, send, start);
    const downloadStatus = useDownload(opened.latest).status;
    const share = useShareManual(opened, downloadStatus);

    useFocusEffect(enterReadingMode);
    useEffect(() => notePage(id, sha256, page), [id, sha256, page]);

    const entries = outline?.sha256 === sha256 ? outline.entries : undefined;
    const needsOutline = sheet === 'contents' && !entries;
    useEffect(() => {
        if (needsOutline) send?.({ type: 'readOutline' });
    }, [send, needsOutline]);

    return {
        ...opened,
        ...viewerPage,
        page,
        goTo(wanted) {
            setPage(wanted);
            send?.({ type: 'goTo', page: wanted });
        },
        find,
        parts,
        outline: entries,
        ...bookmarks,
        downloadStatus,
        share,
        sheet,
        showSheet
    };
}
