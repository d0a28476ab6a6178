// The page may run only the script that the app gives it, and can reach no network.
const POLICY = [
    "default-src 'none'",
    "script-src 'unsafe-inline' 'wasm-unsafe-eval' blob:",
    "style-src 'unsafe-inline'",
    'img-src data: blob:',
    'font-src data: blob:'
].join('; ');

/** What pdf.js needs of Android's WebView. On iOS, the app's least version of the system sees to it. */
export const LEAST_WEB_VIEW = 118;

/** A script of its own, in old JavaScript, since an old WebView may not even parse the page's. */
export const WEB_VIEW_CHECK = `if ((/Chrome\\/(\\d+)/.exec(navigator.userAgent) || [])[1] < ${LEAST_WEB_VIEW})
    ReactNativeWebView.postMessage('{"type":"outdatedWebView"}')`;

export function viewerHtml(...scripts: string[]): string {
    return `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
</head>
<body>${scripts.map((script) => `<script>${script}</script>`).join('')}</body>
</html>`;
}
