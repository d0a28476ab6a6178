/** A whole number as a user typed it. Anything else, such as 1.5 or 1e2, is NaN, so that a form refuses it. */
export function typedWholeNumber(text: string): number {
    return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}
