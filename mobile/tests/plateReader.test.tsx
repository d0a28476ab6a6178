// The Scanner with the real WebView component, files and fetch, over stand-ins for their native halves.
import { createHash, randomBytes } from 'node:crypto';

import { READER_PARTS } from '@contract/plateReader.contract';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import mapValues from 'lodash/mapValues';

import { deviceFiles } from '../src/platform/files';
import { ScannerScreen } from '../src/screens/search/ScannerScreen';
import { fetchReader, keptReader, removeReader, renewReader } from '../src/services/plates/readerFiles.service';
import { queryClient } from '../src/services/queryCache.service';
import { useConnectionStore } from '../src/stores/connection.store';
import { useOverlaysStore } from '../src/stores/overlays.store';
import { type Answer, answerWith, answerWithJson, cutOff, installPhoneFetch } from './support/nativeFetch';

jest.mock('../src/services/connection.service');

const mockPosted: any[] = [];
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
    __esModule: true,
    default: require('react-native').View,
    Commands: { postMessage: (_view: unknown, text: string) => mockPosted.push(JSON.parse(text)) }
}));
// As on iOS, where only a QR code is found in a picture.
jest.mock('expo-camera/build/ExpoCameraManager', () => ({
    __esModule: true,
    default: {
        getCameraPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
        requestCameraPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
        scanFromURLAsync: async () => []
    }
}));
jest.mock('expo-image-picker', () => ({
    launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///label.heic' }] })
}));
jest.mock('expo-image-manipulator', () => {
    const saveAsync = async () => ({ uri: 'file:///label.jpg', base64: 'anBlZw==' });
    const renderAsync = async () => ({ width: 800, height: 600, release() {}, saveAsync });
    const context = { release() {}, renderAsync, resize: () => context };
    return { SaveFormat: {}, ImageManipulator: { manipulate: () => context } };
});
jest.mock('expo-crypto', () => ({
    CryptoDigestAlgorithm: {},
    digest: async (_: string, bytes: Uint8Array) => require('node:crypto').createHash('sha256').update(bytes).digest()
}));

const MIB = 1024 * 1024;
const sha256 = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

let files: Record<string, Buffer>;
let asked: string[];
let mishap: ((answer: Answer, bytes: Buffer) => Answer) | undefined;

beforeEach(async () => {
    files = Object.fromEntries(READER_PARTS.map((part) => [part, randomBytes(part === 'finder' ? MIB + 7 : 100)]));
    files.page = Buffer.from('startReader()');
    [asked, mishap, mockPosted.length] = [[], undefined, 0];
    useConnectionStore.setState({ isOnline: true, isMetered: false });
    await removeReader();
    installPhoneFetch(async (url, { headers }) => {
        const { pathname, searchParams } = new URL(url);
        const [part, bytes] = Object.entries(files).find(([, file]) => url.endsWith(sha256(file))) ?? [];
        if (bytes) {
            const from = Number(/\d+/.exec(headers.Range ?? headers.range ?? '0'));
            asked.push(`${part} from ${from}`);
            const answer = answerWith(from ? 206 : 200, 'application/octet-stream', bytes.subarray(from));
            return part === 'finder' && mishap ? mishap(answer, bytes) : answer;
        }
        if (searchParams.has('barcode')) asked.push(searchParams.get('barcode')!);
        if (pathname !== '/plate-reader')
            return answerWithJson(200, { items: [], nextPage: null, manufacturers: [], models: [] });
        const blocksOf = (file: Buffer) => [file.subarray(0, MIB), file.subarray(MIB)];
        return answerWithJson(
            200,
            mapValues(files, (file) => ({
                name: sha256(file),
                sizeBytes: file.length,
                checksums: blocksOf(file).map(sha256)
            }))
        );
    });
});

afterEach(() => queryClient.clear());

const Stack = createNativeStackNavigator<any>();
const navigation = createNavigationContainerRef<any>();
const Nothing = () => null;
const webView = () => screen.UNSAFE_root.findAll(({ props }) => props.newSource)[0]?.props;
const pageSays = (message: object) =>
    act(async () => webView().onMessage({ nativeEvent: { data: JSON.stringify(message) } }));

async function scanPicture() {
    render(
        <QueryClientProvider client={queryClient}>
            <NavigationContainer ref={navigation}>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                    <Stack.Screen name="Scanner" component={ScannerScreen as any} />
                    <Stack.Screen name="Elsewhere" component={Nothing} />
                </Stack.Navigator>
            </NavigationContainer>
        </QueryClientProvider>
    );
    fireEvent.press(await screen.findByText('Scan a picture'));
}

async function pageTakesPhoto() {
    mockPosted.length = 0;
    await waitFor(() => expect(webView()?.newSource.html).toContain('startReader()'), { timeout: 20_000 });
    await pageSays({ type: 'ready' });
    await waitFor(() => expect(mockPosted.at(-1)?.file).toBe('photo'), { timeout: 20_000 });
}

test('a picture that the system cannot decode goes to the page, with every file whole, and its barcode is looked up', async () => {
    await scanPicture();
    await pageTakesPhoto();
    for (const part of READER_PARTS) {
        const pieces = mockPosted.filter(({ file }) => file === part).map(({ data }) => Buffer.from(data, 'base64'));
        expect(sha256(Buffer.concat(pieces))).toBe(sha256(files[part]));
    }

    const fields = { manufacturer: '', model: '', serial: '', partNumber: '' };
    await pageSays({ type: 'read', reading: { fields, lines: [], barcodes: ['4006381333931'] } });
    await screen.findByText('Not found', {}, { timeout: 20_000 });
    expect(asked).toContain('4006381333931');

    act(() => navigation.navigate('Elsewhere'));
    expect(webView()).toBeUndefined();
});

test('when the system ends the page, the sheet says so, and trying again starts another', async () => {
    await scanPicture();
    await pageTakesPhoto();
    await act(async () => webView().onContentProcessDidTerminate({ nativeEvent: {} }));
    await screen.findByText(/stopped before it had finished/);
    expect(webView()).toBeUndefined();

    fireEvent.press(screen.getByText('Try again'));
    await pageTakesPhoto();
});

test('on mobile data nothing is fetched until the engineer agrees', async () => {
    useConnectionStore.setState({ isMetered: true });
    await scanPicture();
    await waitFor(() => expect(useOverlaysStore.getState().question?.message).toContain('1.0 MB'));
    act(() => useOverlaysStore.getState().question?.answer(false));
    await screen.findByText('Type what the plate says');
    expect(asked).toEqual([]);
});

test('a download resumes where it broke off, and a damaged file is never used', async () => {
    mishap = (answer, bytes) => ({ ...answer, body: [Buffer.from(bytes).fill(0, 5, 50)] });
    await expect(fetchReader()).rejects.toThrow('damaged');
    mishap = (answer) => cutOff(answer, 300_000);
    await expect(fetchReader()).rejects.toThrow();
    expect(await keptReader()).toBeNull();

    [mishap, asked] = [undefined, []];
    await fetchReader();
    expect(asked[0]).toBe('finder from 300000');
    expect(await keptReader()).not.toBeNull();
});

test('a newer reader costs only the files that changed, and replaces them', async () => {
    await fetchReader();
    [files.page, asked] = [Buffer.from('startNewReader()'), []];
    await renewReader();
    expect(asked).toEqual(['page from 0']);
    expect((await deviceFiles.list('plate-reader')).sort()).toEqual(Object.values(files).map(sha256).sort());
});
