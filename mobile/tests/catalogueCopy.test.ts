// The phone's copy, through the real JavaScript of expo-sqlite and of Expo's fetch.
import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { createElement, type ReactNode } from 'react';

import { feedPage, wholePage } from '../../tests/support/copies';
import { useRecentParts } from '../src/hooks/search/useSearchHistory';
import { fetchCatalogue } from '../src/services/catalogue/catalogueRead';
import { chooseCatalogue, followFeed } from '../src/services/catalogue/feed.service';
import { latestOf, refreshWatchedStock, watchStock } from '../src/services/catalogue/liveStock.service';
import { codeRead, modelRead, namesRead, searchRead } from '../src/services/catalogue/reads';
import { queryClient } from '../src/services/queryCache.service';
import { useCatalogueChoiceStore, useCopyStore } from '../src/stores/catalogueCopy.store';
import { useConnectionStore } from '../src/stores/connection.store';
import { rememberPart } from '../src/stores/searchHistory.store';
import { useSessionStore } from '../src/stores/session.store';
import { answerWithJson, cutOff, installPhoneFetch } from './support/nativeFetch';
import { databases } from './support/nativeSqlite';

jest.mock('../src/services/connection.service');

const CATALOGUE = wholePage({
    parts: [
        { partNumber: 'AB-1234', barcodes: ['5012345678900'], replaces: ['OLD-1'], fits: ['Combi 61'] },
        { partNumber: 'NV-713', name: 'Capacitor 2.5 µF' },
        { partNumber: 'NV-714', name: 'Capacitor 5 µF' },
        ...Array.from({ length: 600 }, (_, place) => ({
            partNumber: `HB-${place}`,
            name: 'Hinge',
            manufacturer: 'Hobart'
        }))
    ]
});
const { parts, stock } = CATALOGUE;
const PAGES = {
    '': { ...CATALOGUE, parts: parts.slice(0, 2), stock: stock.slice(0, 2), more: true, progress: 0.5, cursor: 'half' },
    half: feedPage({ parts: parts.slice(2), stock: stock.slice(2), cursor: 'end' }),
    end: feedPage({ cursor: 'end' })
};

let asked: string[];
let sentBytes: number;
let cutAt: string | undefined;

const file = () => [...databases.values()].at(-1)!;
const state = useCopyStore.getState;
const numbersFor = async (q: string) =>
    (await fetchCatalogue(searchRead({ q }))).answer?.items.map(({ partNumber }) => partNumber);

beforeEach(async () => {
    [asked, sentBytes, cutAt] = [[], 1e6, undefined];
    installPhoneFetch(async (url) => {
        const { pathname, searchParams } = new URL(url);
        if (pathname === '/catalogue/size') return answerWithJson(200, { parts: 603, sentBytes, storedBytes: 60e6 });
        if (pathname !== '/catalogue/feed') throw new Error('No route to host');
        const cursor = (searchParams.get('cursor') ?? '') as keyof typeof PAGES;
        asked.push(cursor);
        const answer = answerWithJson(200, PAGES[cursor]);
        return cursor === cutAt ? cutOff(answer, 500) : answer;
    });
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(1e9);
    useSessionStore.setState({ session: { token: 'token', user: { id: 'engineer' } } as any });
    useConnectionStore.setState({ isOnline: true, isMetered: false });
    await chooseCatalogue({ keep: 'none', makerIds: [] }, false);
    useCatalogueChoiceStore.setState({ keep: 'all' });
});

test('once it has arrived, the copy answers searches, scans and plates with no signal', async () => {
    await followFeed();
    useConnectionStore.setState({ isOnline: false });
    expect(await numbersFor('capacitor 5 uf')).toEqual(['NV-714']);
    expect(await numbersFor('old1')).toEqual(['AB-1234']);
    expect(await numbersFor('combi door seal')).toEqual(['AB-1234']);
    expect((await fetchCatalogue(codeRead('05012345678900'))).answer?.items).toMatchObject([{ id: '1' }]);
    expect((await fetchCatalogue(namesRead('Norvale\nModel COMBI61 400V'))).answer?.models).toMatchObject([
        { id: '1' }
    ]);
    expect((await fetchCatalogue(modelRead('1'))).answer?.parts).toMatchObject([{ stock: { quantity: 12 } }]);
});

test('a page that is cut off is not stored, and the copy resumes from it', async () => {
    cutAt = 'half';
    await followFeed();
    expect(state()).toMatchObject({ hold: undefined, status: { holds: null, progress: 0.5 } });
    expect(await fetchCatalogue(searchRead({ q: 'hinge' }))).toMatchObject({
        isConfirmed: false,
        answer: { items: [] }
    });

    cutAt = undefined;
    await Promise.all([followFeed(), followFeed()]);
    expect(asked).toEqual(['', 'half', 'half']);
    expect(state().status).toMatchObject({ holds: 'all', progress: null });
});

test('on mobile data a small catalogue comes unasked', async () => {
    useConnectionStore.setState({ isMetered: true });
    await followFeed();
    expect(state().status?.holds).toBe('all');
});

test.each([
    ['Wi-Fi', () => (useConnectionStore.setState({ isMetered: false }), followFeed())],
    ['the engineer', () => chooseCatalogue({ keep: 'all', makerIds: [] }, true)]
])('a large one waits for %s', async (_, allow) => {
    sentBytes = 29e6;
    useConnectionStore.setState({ isMetered: true });
    await followFeed();
    expect(state().hold).toMatchObject({ reason: 'offered', size: { sentBytes } });
    expect(asked).toEqual([]);
    await allow();
    expect(state()).toMatchObject({ hold: undefined, status: { holds: 'all' } });
    expect(useCatalogueChoiceStore.getState().mayUseMobileData).toBe(false);
});

test('nothing is fetched for a guest, or for a phone without room', async () => {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(100e6);
    await followFeed();
    expect(state().hold?.reason).toBe('noSpace');
    useSessionStore.setState({ session: null });
    await followFeed();
    expect([state().hold, asked]).toEqual([undefined, []]);
});

test('a disk that fills during a page loses only that page', async () => {
    cutAt = 'half';
    await followFeed();
    cutAt = undefined;
    file().connection.exec('vacuum; pragma max_page_count = 1');
    await followFeed();
    expect(state()).toMatchObject({ hold: { reason: 'failed' }, status: { cursor: 'half' } });
    expect(await numbersFor('ab1234')).toEqual(['AB-1234']);

    file().connection.exec('pragma max_page_count = 1000000');
    await followFeed();
    expect(state()).toMatchObject({ hold: undefined, status: { holds: 'all' } });
});

test('a poll that cannot be stored is still shown, until a later one can', async () => {
    async function poll(quantity: number, active: boolean) {
        const figure = { quantity, state: 'low', expectedDate: null, updatedAt: new Date().toISOString() };
        installPhoneFetch(async () => answerWithJson(200, { items: [{ partId: '1', active, ...figure }] }));
        const stopWatching = watchStock('1');
        refreshWatchedStock.flush();
        stopWatching();
        await waitFor(async () => expect(await latestOf('1')).toMatchObject({ active, stock: { quantity } }));
    }
    await followFeed();
    const reports = jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    file().connection.exec('pragma query_only = true');
    await poll(2, false).finally(() => file().connection.exec('pragma query_only = false'));
    await poll(3, true);
    expect(reports.mock.calls).toEqual([[expect.objectContaining({ code: 'SQLITE_READONLY' })]]);
});

test('where the copy does not outlast a restart, recent parts are fetched again', async () => {
    await followFeed();
    const forgotten = { ...(await latestOf('1')), id: '9000', partNumber: 'ZZ-9' };
    installPhoneFetch(async () => answerWithJson(200, forgotten));
    rememberPart(forgotten);
    useCopyStore.setState({ status: { ...state().status!, isDurable: false } });
    const wrapper = ({ children }: { children: ReactNode }) =>
        createElement(QueryClientProvider, { client: queryClient }, children);
    const { result, unmount } = await renderHook(useRecentParts, { wrapper });
    await waitFor(() => expect(result.current).toMatchObject([{ partNumber: 'ZZ-9' }]));
    await unmount();
    queryClient.clear();
});

test('a damaged file is replaced and filled again, and meanwhile is not taken for the whole', async () => {
    await followFeed();
    file().isDamaged = true;
    for (const q of ['ab1234', 'hinge']) expect((await fetchCatalogue(searchRead({ q }))).isConfirmed).toBe(false);
    await followFeed();
    expect(await numbersFor('ab1234')).toEqual(['AB-1234']);
});

test('keeping nothing gives the space back', async () => {
    await followFeed();
    const fullSize = state().status!.sizeBytes;
    await chooseCatalogue({ keep: 'none', makerIds: [] }, false);
    expect(state().status).toMatchObject({ holds: null, cursor: null });
    expect(state().status!.sizeBytes).toBeLessThan(fullSize * 0.75);
});
