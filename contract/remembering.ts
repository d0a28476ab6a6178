const MAX_REMEMBERED = 20_000;

/** Works out each text once, within bounded memory. A catalogue repeats the same few sizes and labels endlessly. */
export function remembering<Result extends object | null>(workOut: (text: string) => Result): (text: string) => Result {
    const results = new Map<string, Result>();
    return (text) => {
        let result = results.get(text);
        if (result === undefined) {
            if (results.size === MAX_REMEMBERED) results.clear();
            results.set(text, (result = workOut(text)));
        }
        return result;
    };
}
