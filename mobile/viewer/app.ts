// The page's side of the bridge.
import type { AppMessage, PageMessage, Resource } from '@contract/viewerMessages';

const awaited = new Map<number, (data: string | null) => void>();
let lastId = 0;

export function postToApp(text: string): void {
    if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
    else parent.postMessage(text, '*');
}

export function onTextFromApp(receive: (text: string) => void): void {
    // Android's WebView sends to the document and the others to the window. Capturing hears both.
    window.addEventListener('message', ({ data }: MessageEvent<string>) => receive(data), { capture: true });
}

export function tellApp(message: PageMessage): void {
    postToApp(JSON.stringify(message));
}

/** Waits for as long as it takes: the app retries while there is no signal, and itself reports what cannot be read. */
export function askApp(resource: Resource): Promise<string | null> {
    return new Promise((resolve) => {
        awaited.set(++lastId, resolve);
        tellApp({ type: 'request', id: lastId, resource });
    });
}

export function listenToApp(handle: (message: Exclude<AppMessage, { type: 'reply' }>) => void): void {
    onTextFromApp((text) => {
        const message = JSON.parse(text) as AppMessage;
        if (message.type !== 'reply') return handle(message);
        awaited.get(message.id)?.(message.data);
        awaited.delete(message.id);
    });
}

export function bytesOf(base64: string | null | undefined): Uint8Array<ArrayBuffer> {
    const binary = atob(base64 ?? '');
    const bytes = new Uint8Array(binary.length);
    for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
    return bytes;
}
