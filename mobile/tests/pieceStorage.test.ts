import AsyncStorage from '@react-native-async-storage/async-storage';

import { pieceStorage } from '../src/services/pieceStorage';

const ANDROID_VALUE_LIMIT = 2_000_000;

test('a cache of many megabytes is kept in values that Android can read, and comes back whole', async () => {
    const long = JSON.stringify(Array.from({ length: 9_000 }, (_, index) => `${'冷🔧'.repeat(100)} ${index}`));
    await pieceStorage.setItem('reads', long);

    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(stored.length).toBeGreaterThan(3);
    for (const [, piece] of stored) {
        const bytes = Buffer.from(piece ?? '');
        expect(bytes.length).toBeLessThan(ANDROID_VALUE_LIMIT);
        expect(bytes.toString()).toBe(piece);
    }
    expect(await pieceStorage.getItem('reads')).toBe(long);

    await pieceStorage.setItem('reads', '[1,2]');
    expect(await pieceStorage.getItem('reads')).toBe('[1,2]');
});

test('a cache stored as one value opens', async () => {
    await AsyncStorage.clear();
    await AsyncStorage.setItem('reads', '{"a":1}');
    expect(await pieceStorage.getItem('reads')).toBe('{"a":1}');
});
