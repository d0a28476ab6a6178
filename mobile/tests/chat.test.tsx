import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { act, configure, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { setBadgeCountAsync } from 'expo-notifications';

import { ConversationView } from '../src/components/chat/ConversationView';
import { useChatWork } from '../src/hooks/chat/useChatWork';
import { callApi } from '../src/services/api.service';
import { deservesBanner } from '../src/services/notifications.service';
import { queryClient } from '../src/services/queryCache.service';
import { useWritesStore } from '../src/services/writes/writes.service';
import { useSessionStore } from '../src/stores/session.store';

// A suspended phone's socket hears nothing, so this one never connects.
jest.mock('socket.io-client', () => {
    const { io } = jest.requireActual('socket.io-client');
    class Unanswered extends jest.requireActual('engine.io-client').WebSocket {
        doOpen() {}
    }
    return { io: (url: string, options: object) => io(url, { ...options, transports: [Unanswered] }) };
});
jest.mock('expo-notifications', () => ({
    ...jest.requireActual('expo-notifications'),
    setBadgeCountAsync: jest.fn(async () => true)
}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('../src/services/api.service');
jest.mock('../src/hooks/useNow', () => ({ useNow: Date.now }));
jest.mock('../src/hooks/usePushPermission');

configure({ asyncUtilTimeout: 30_000 });
const Stack = createNativeStackNavigator();

function serverHas(replies: number, readSeq = 0) {
    const items = Array.from({ length: replies }, (_, n) => ({
        id: `reply-${n}`,
        seq: n + 1,
        channelId: 'engineer',
        senderId: 'agent',
        text: 'In stock',
        createdAt: new Date().toISOString()
    }));
    const channel = { lastSeq: replies, unreadCount: replies - readSeq, readSeq: { customer: readSeq, team: 0 } };
    jest.mocked(callApi).mockImplementation(
        async (_endpoint, { query }: any) => ({ items: items.slice(query.after), channel }) as any
    );
}

function App({ isChatOpen = false }) {
    useChatWork();
    return isChatOpen && <ConversationView channelId="engineer" renderTools={() => null} />;
}

const wrapper = ({ children }: any) => (
    <QueryClientProvider client={queryClient}>
        <NavigationContainer>{children}</NavigationContainer>
    </QueryClientProvider>
);

async function leaveAndComeBack() {
    await act(async () => focusManager.setFocused(false));
    jest.mocked(setBadgeCountAsync).mockClear();
    await act(async () => focusManager.setFocused(true));
}

beforeEach(() => {
    const user = { id: 'engineer', role: 'customer', pushEnabled: true } as any;
    useSessionStore.setState({ session: { token: 'token', user } });
});
afterEach(() => {
    useSessionStore.setState({ session: null });
    queryClient.clear();
});

test("coming to the front catches up without a socket, and the icon's badge follows another device's reading", async () => {
    render(<App />, { wrapper });
    serverHas(2);
    await leaveAndComeBack();
    await waitFor(() => expect(setBadgeCountAsync).toHaveBeenLastCalledWith(2));

    serverHas(2, 2);
    await leaveAndComeBack();
    await waitFor(() => expect(setBadgeCountAsync).toHaveBeenLastCalledWith(0));
});

test('the composer rises with the keyboard, its return key does not send, and no banner shows over the chat', async () => {
    serverHas(0);
    render(
        <Stack.Navigator>
            <Stack.Screen name="Chat">{() => <App isChatOpen />}</Stack.Screen>
        </Stack.Navigator>,
        { wrapper }
    );
    await screen.findByText('Ask the parts team');
    expect(deservesBanner('chat')).toBe(false);

    const [avoider] = screen.UNSAFE_getAllByProps({ behavior: 'padding', automaticOffset: true });
    const field = within(avoider).getByLabelText('Message');
    fireEvent.changeText(field, 'Have you the gasket?');
    fireEvent(field, 'keyPress', { nativeEvent: { key: 'Enter' } });
    expect(field).toHaveDisplayValue('Have you the gasket?');

    fireEvent.press(within(avoider).getByRole('button', { name: 'Send' }));
    await waitFor(() =>
        expect(useWritesStore.getState().writes).toMatchObject([{ payload: { text: 'Have you the gasket?' } }])
    );
    expect(field).toHaveDisplayValue('');
});
