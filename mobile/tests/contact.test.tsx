import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ContactButton } from '../src/components/ContactButton';
import { useOverlaysStore } from '../src/stores/overlays.store';

const openURL = jest.spyOn(Linking, 'openURL');

test.each([
    ['phone', '020 7946 0018', 'tel:02079460018'],
    ['phone', '+44 (0)20 7946-0018', 'tel:+442079460018'],
    ['phone', '020 7946 0018 ext. 204', 'tel:02079460018,204'],
    ['email', 'van?cc=x@example.com', 'mailto:van%3Fcc%3Dx@example.com']
] as const)('a tap on the %s %s hands over %s', (kind, address, url) => {
    openURL.mockResolvedValueOnce(true);
    render(<ContactButton kind={kind} address={address} />);
    fireEvent.press(screen.getByRole('button'));
    expect(openURL).toHaveBeenLastCalledWith(url);
});

test('a tablet that cannot ring says so, with the number', async () => {
    openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
    render(<ContactButton kind="phone" address="020 7946 0018" />);
    fireEvent.press(screen.getByRole('button'));
    await waitFor(() => expect(useOverlaysStore.getState().toast?.message).toContain('020 7946 0018'));
});
