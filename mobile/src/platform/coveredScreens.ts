/** Makes Back find a list where it was left. A phone's navigator already does. */
export function keepCoveredScreensLaidOut(): void {}
