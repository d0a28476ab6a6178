// A call takes only so many arguments.
const SLICE_LENGTH = 8_192;

export function base64Of(bytes: Uint8Array): string {
    let binary = '';
    for (let start = 0; start < bytes.length; start += SLICE_LENGTH) {
        binary += Reflect.apply(String.fromCharCode, null, bytes.subarray(start, start + SLICE_LENGTH));
    }
    return btoa(binary);
}
