// What the app stores outlives the app that stored it. When a stored shape changes, add a format here.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { movePartsToCopy } from './catalogue/upgradeToCopy';
import { saveReads } from './queryCache.service';
import { upgradePlaces } from './viewer/places';

const FORMAT_KEY = 'format';
/** Releases up to 1.1.0 stored no number. */
const FIRST_FORMAT = 1;

/**
 * Rewrites stores, cached reads or files in a newer format. It runs again if the app is closed under it, and also on a
 * new device, so it must leave alone whatever is missing or already upgraded.
 */
type Upgrade = () => Promise<void> | void;

/** Oldest first. The last is the format that this app writes. */
const FORMATS: { format: number; upgrades: Upgrade[] }[] = [{ format: 2, upgrades: [upgradePlaces, movePartsToCopy] }];

/** Runs once the stores and cached reads are loaded, and before the first screen. A failure is tried again at the next start. */
export async function upgradeDeviceData(): Promise<void> {
    const stored = Number((await AsyncStorage.getItem(FORMAT_KEY)) ?? FIRST_FORMAT);
    for (const { format, upgrades } of FORMATS.filter((each) => each.format > stored)) {
        // One that fails must not leave the others' data in a shape that no screen can read.
        const outcomes = await Promise.allSettled(upgrades.map(async (upgrade) => upgrade()));
        for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
        await saveReads();
        await AsyncStorage.setItem(FORMAT_KEY, String(format));
    }
}
