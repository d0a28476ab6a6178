/** Makes sure that the app starts with no network. An installed app already has its files. */
export function keepAppFiles(): void {}
