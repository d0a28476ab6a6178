import type { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function textOfAsset(asset: Asset): Promise<string> {
    // Android keeps assets inside the app's package, and this copies one out. It needs no network.
    const { localUri, uri } = await asset.downloadAsync();
    return new File(localUri ?? uri).text();
}
