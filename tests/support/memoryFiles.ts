const files = new Map<string, string>();

/** Stands in for the app's `platform/files` where only its logic runs. */
export const deviceFiles = {
    write: async (path: string, text: string) => void files.set(path, text),
    readText: async (path: string) => files.get(path) ?? null,
    async remove(path: string) {
        for (const known of files.keys()) if (`${known}/`.startsWith(`${path}/`)) files.delete(known);
    }
};
