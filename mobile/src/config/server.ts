/** Where the API is. The web app is served by it, so there it is the page's own origin. */
export const API_URL: string = (process.env.EXPO_PUBLIC_API_URL ?? globalThis.location?.origin ?? '').replace(
    /\/$/,
    ''
);

/** The API gives its files' addresses as paths. Any other address, such as a file on the device, is left alone. */
export function absoluteUrl(url: string): string {
    return url.startsWith('/') ? `${API_URL}${url}` : url;
}
