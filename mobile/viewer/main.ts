// The manual viewer's page. It runs in a WebView or a sandboxed frame, and gets everything from the app by message.
import { listenToApp, tellApp } from './app';
import { followGestures } from './gestures';
import type { Target } from './marks';
import { Reader } from './reader';
import styles from './viewer.css';

let reader: Reader | undefined;

async function press(target: Target): Promise<void> {
    if ('keys' in target) return tellApp({ type: 'partPressed', keys: target.keys });
    if ('url' in target) return tellApp({ type: 'linkPressed', url: target.url });
    const page = await reader?.file.pageOf(target.destination);
    if (page) reader?.goTo(page);
}

listenToApp((message) => {
    switch (message.type) {
        case 'open':
            reader = new Reader(message);
            return followGestures(reader, press);
        case 'goTo':
            return reader?.goTo(message.page);
        case 'find':
            return reader?.find(message.query, message.current);
        case 'partKeys':
            return reader?.markParts(message.keys);
        case 'recognised':
            return reader?.markRecognised(message.callouts, message.scannedPages);
        case 'light':
            return reader?.light(message.lit);
        case 'readOutline':
            return void reader?.file.outline().then((entries) => tellApp({ type: 'outline', entries }));
    }
});

document.head.append(Object.assign(document.createElement('style'), { textContent: styles }));
tellApp({ type: 'ready' });
