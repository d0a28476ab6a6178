import type { BundleName } from '@contract/viewerMessages';
import { Asset } from 'expo-asset';

import cmaps from '../../generated/cmaps.txt';
import decoders from '../../generated/decoders.txt';
import engine from '../../generated/engine.txt';
import fonts from '../../generated/fonts.txt';
import page from '../../generated/page.txt';
import { textOfAsset } from './assetText';

// Written by scripts/build-viewer.mjs. As assets, they add nothing to the app's start-up.
const ASSETS = { page, engine, decoders, fonts, cmaps };

export function readViewerAsset(name: BundleName | 'page'): Promise<string> {
    return textOfAsset(Asset.fromModule(ASSETS[name]));
}
