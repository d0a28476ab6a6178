/** In a browser, the copy's own code comes from the server. Losing signal before it arrives is no fault. */
export class CopyNotLoaded extends Error {}
