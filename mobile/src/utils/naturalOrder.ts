const collator = new Intl.Collator('en', { numeric: true });

/** As the server sorts: "SCC 61" before "SCC 101". */
export function byName(a: { name: string }, b: { name: string }): number {
    return collator.compare(a.name, b.name);
}
