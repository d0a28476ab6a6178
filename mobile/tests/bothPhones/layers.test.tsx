import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { type ReactNode, useState } from 'react';
import { Share, TextInput } from 'react-native';

import { Button } from '../../src/components/Button';
import { OverlayHost } from '../../src/components/OverlayHost';
import { Sheet } from '../../src/components/Sheet';
import { TextField } from '../../src/components/TextField';
import { shareText } from '../../src/platform/shareText';
import { pickPictures } from '../../src/services/photos.service';
import { askToConfirm, showToast } from '../../src/stores/overlays.store';
import { presented, systemSheet } from '../support/nativeModals';

jest.mock('expo-image-picker', () => ({
    launchImageLibraryAsync: () => require('../support/nativeModals').systemSheet({ assets: [] })
}));

/** A button that opens a sheet. */
function Opens({ title, children }: { title: string; children?(close: () => void): ReactNode }) {
    const [isOpen, setIsOpen] = useState(false);
    const close = () => setIsOpen(false);
    return (
        <>
            <Button title={`Open ${title}`} onPress={() => setIsOpen(true)} />
            <Sheet visible={isOpen} title={title} onClose={close}>
                {children?.(close)}
            </Sheet>
        </>
    );
}

const show = (content: ReactNode) =>
    render(
        <>
            {content}
            <OverlayHost />
        </>
    );
const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const headings = () => screen.queryAllByRole('heading').map(({ props }) => props.children);
const ask = () => askToConfirm({ title: 'Sure?', confirmLabel: 'Yes' });

async function settle() {
    for (let step = 0; step < 5; step++) await pass(250);
}

async function press(name: string) {
    fireEvent.press(screen.getByRole('button', { name }));
    await settle();
}

async function goBack() {
    fireEvent(screen.getByTestId('modal'), 'requestClose');
    await settle();
}

jest.useFakeTimers();

beforeEach(() => {
    presented.length = 0;
    jest.spyOn(Share, 'share').mockImplementation(() => systemSheet({ action: 'sharedAction' }));
});

test('a sheet that closes on the answer to a question leaves nothing over the app', async () => {
    show(<Opens title="List">{(close) => <Button title="Delete" onPress={() => void ask().then(close)} />}</Opens>);
    await press('Open List');
    await press('Delete');
    expect(headings()).toEqual(['Sure?']);
    expect(presented).toHaveLength(1);
    await press('Yes');
    expect(presented).toEqual([]);
});

test('Back closes the inner of two sheets, and both can close at once', async () => {
    show(
        <Opens title="Part">
            {(closeBoth) => <Opens title="Lists">{() => <Button title="Van 1" onPress={closeBoth} />}</Opens>}
        </Opens>
    );
    await press('Open Part');
    await press('Open Lists');
    expect(headings()).toEqual(['Lists']);
    await goBack();
    expect(headings()).toEqual(['Part']);
    await press('Open Lists');
    await press('Van 1');
    expect(presented).toEqual([]);
});

test('a question stays above a sheet that opens after it, and a toast shows once above both', async () => {
    show(<Opens title="Plate" />);
    act(() => void ask());
    await settle();
    await press('Open Plate');
    act(() => showToast({ message: 'Saved' }));
    expect(headings()).toEqual(['Sure?']);
    expect(screen.getByTestId('modal')).toContainElement(screen.getByText('Saved'));
    await press('Yes');
    expect(headings()).toEqual(['Plate']);
});

test.each([
    ['photo picker', () => pickPictures(1)],
    ['share sheet', () => shareText('AB-1234')]
])('a sheet that closes after the %s waits for it to go', async (_, open) => {
    show(<Opens title="Options">{(close) => <Button title="Go" onPress={() => void open().then(close)} />}</Opens>);
    await press('Open Options');
    await press('Go');
    expect(headings()).toEqual([]);
    expect(presented).toEqual([]);
});

test("a sheet's field is focused only once the sheet is shown", async () => {
    const focus = jest.mocked(TextInput.prototype.focus).mockClear();
    show(<Opens title="New list">{() => <TextField label="Name" autoFocus />}</Opens>);
    fireEvent.press(screen.getByRole('button'));
    await pass(200);
    expect(screen.getByLabelText('Name').props.autoFocus).toBe(false);
    expect(focus).not.toHaveBeenCalled();
    await settle();
    expect(focus).toHaveBeenCalledTimes(1);
});
