// iOS loses a modal, picker or share sheet that is opened or closed while another is still leaving, and the app may then
// take no more touches. It does not tell us when one has gone, so each is given longer than it takes.
import { Platform } from 'react-native';

const LEAVING_MS = { modal: 100, systemSheet: 700 };

/** Android raises no keyboard for a modal until its window has the focus, which is a moment after it is shown. */
export const MODAL_FOCUS_MS = Platform.OS === 'android' ? 100 : 0;

let leaving: Promise<unknown> = Promise.resolve();

export function noteLeaving(what: keyof typeof LEAVING_MS): void {
    if (Platform.OS !== 'ios') return;
    const gone = new Promise((resolve) => setTimeout(resolve, LEAVING_MS[what]));
    leaving = leaving.then(() => gone);
}

export function whenNothingIsLeaving(): Promise<unknown> {
    return leaving;
}

/** Shows one of the system's own sheets. They answer as they start to slide away, and this only once they have gone. */
export async function withSystemSheet<Result>(show: () => Promise<Result>): Promise<Result> {
    // The same tap may be closing a modal.
    noteLeaving('modal');
    await leaving;
    try {
        return await show();
    } finally {
        noteLeaving('systemSheet');
        await leaving;
    }
}
