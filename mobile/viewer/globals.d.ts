declare module '*.css' {
    const text: string;
    export default text;
}

interface Window {
    /** Set by pdf.js when its script has run. */
    pdfjsLib: typeof import('pdfjs-dist');
    /** Set by react-native-webview. */
    ReactNativeWebView?: { postMessage(text: string): void };
}
