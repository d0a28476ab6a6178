import type * as Native from './assetText';

export const textOfAsset: typeof Native.textOfAsset = async ({ uri }) => {
    const response = await fetch(uri);
    if (!response.ok) throw new Error(`${uri} answered ${response.status}`);
    return response.text();
};
