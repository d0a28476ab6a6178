import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AppState, Linking } from 'react-native';

import { queryClient } from '../src/services/queryCache.service';
import { ScannerScreen } from '../src/screens/search/ScannerScreen';

// Only the native module and view are stood in for: expo-camera's own JavaScript runs.
const mockCamera = { permission: { granted: true, canAskAgain: true } };
jest.mock('expo-camera/build/ExpoCameraManager', () => ({
    __esModule: true,
    default: {
        getCameraPermissionsAsync: async () => mockCamera.permission,
        requestCameraPermissionsAsync: async () => mockCamera.permission,
        scanFromURLAsync: async () => []
    }
}));
jest.mock('expo-camera/build/ExpoCamera', () => ({ __esModule: true, default: require('react-native').View }));
jest.mock('expo-image-picker', () => ({
    launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///label.jpg' }] })
}));
jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    impactAsync: async () => undefined,
    notificationAsync: jest.fn(async () => undefined)
}));

const GS1_CODE = ']C1010501234567890010L7\x1d21A9';
const PART = {
    id: '7',
    partNumber: 'AB-1234',
    name: 'Drain pump',
    category: 'Pumps',
    manufacturer: { id: '1', name: 'Norvale' },
    thumbnailUrl: null,
    spinSetId: null,
    active: true,
    stock: { quantity: 9, state: 'in_stock', expectedDate: null, updatedAt: null }
};

const Stack = createNativeStackNavigator<any>();
const navigation = createNavigationContainerRef<any>();
const Nothing = () => null;
let lookedUp: string[];

beforeEach(() => {
    lookedUp = [];
    mockCamera.permission = { granted: true, canAskAgain: true };
    jest.spyOn(globalThis, 'fetch').mockImplementation(async (url) => {
        const code = new URL(String(url)).searchParams.get('barcode');
        if (code) lookedUp.push(code);
        const body = code ? { items: code === GS1_CODE ? [PART] : [], nextPage: null } : PART;
        return { ok: true, status: 200, json: async () => body } as Response;
    });
});
afterEach(() => queryClient.clear());

function openScanner() {
    render(
        <QueryClientProvider client={queryClient}>
            <NavigationContainer ref={navigation}>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                    <Stack.Screen name="Scanner" component={ScannerScreen as any} />
                    <Stack.Screen name="Part" component={Nothing} />
                </Stack.Navigator>
            </NavigationContainer>
        </QueryClientProvider>
    );
}

/** Each frame reports the code at a slightly different place, so expo-camera's own throttle lets them all through. */
async function holdInView(read: { data: string; raw?: string }) {
    const { onBarcodeScanned } = (await screen.findByTestId('camera')).props;
    await act(async () => {
        for (let x = 0; x < 10; x++)
            onBarcodeScanned({ nativeEvent: { type: 'code128', ...read, cornerPoints: [{ x }] } });
    });
}

const routeNames = () => navigation.getRootState().routes.map(({ name }) => name);

test('a burst of reads opens one screen with one haptic, and Back does not bounce forward', async () => {
    openScanner();
    await holdInView({ data: 'a tidied form', raw: GS1_CODE });
    await waitFor(() => expect(routeNames()).toEqual(['Scanner', 'Part']));
    expect(lookedUp).toEqual([GS1_CODE]);
    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();

    act(() => navigation.goBack());
    await holdInView({ data: GS1_CODE });
    expect(screen.getByText('Look up 5012345678900 again')).toBeTruthy();
    expect([routeNames(), lookedUp]).toEqual([['Scanner'], [GS1_CODE]]);
});

test('the torch and zoom reach the native camera', async () => {
    openScanner();
    await screen.findByTestId('camera');
    fireEvent.press(screen.getByLabelText('Turn the torch on'));
    fireEvent.press(screen.getByLabelText('Zoom in'));
    expect(screen.getByTestId('camera').props).toMatchObject({
        enableTorch: true,
        zoom: 0.2,
        barcodeScannerEnabled: true
    });
});

test('the code field raises the keyboard only when touched, and takes an Enter that outruns rendering', async () => {
    openScanner();
    const field = await screen.findByLabelText('Barcode or part number');
    expect(field.props.showSoftInputOnFocus).toBe(false);
    fireEvent(field, 'touchStart');
    expect(field.props.showSoftInputOnFocus).toBe(true);

    fireEvent.changeText(field, '40063813');
    fireEvent(field, 'submitEditing', { nativeEvent: { text: '4006381333931' } });
    await screen.findByText('Not found');
    expect(lookedUp).toEqual(['4006381333931']);
});

test('a camera that is denied for good links to settings, and starts on return from them', async () => {
    mockCamera.permission = { granted: false, canAskAgain: false };
    openScanner();
    fireEvent.press(await screen.findByText('Open settings'));
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(screen.queryByText('Allow the camera')).toBeNull();

    mockCamera.permission = { granted: true, canAskAgain: true };
    const listeners = jest.mocked(AppState.addEventListener).mock.calls.filter(([event]) => event === 'change');
    await act(async () => listeners.forEach(([, listener]) => listener('active')));
    expect(screen.getByTestId('camera')).toBeTruthy();
});
