import AsyncStorage from '@react-native-async-storage/async-storage';
import times from 'lodash/times';

// Android's AsyncStorage cannot read a value of more than about 2 MB, and a character takes up to three bytes.
const PIECE_LENGTH = 500_000;

const pieceKey = (key: string, index: number): string => (index === 0 ? key : `${key}.${index}`);

async function storedKeys(key: string): Promise<string[]> {
    const { length } = (await AsyncStorage.getAllKeys()).filter((stored) => stored.split('.')[0] === key);
    return times(length, (index) => pieceKey(key, index));
}

/** Cut at commas, so never through a character. */
function piecesOf(json: string): string[] {
    const cut = json.indexOf(',', PIECE_LENGTH);
    return cut < 0 ? [json] : [json.slice(0, cut), ...piecesOf(json.slice(cut))];
}

/** AsyncStorage for JSON of any length. */
export const pieceStorage = {
    async getItem(key: string): Promise<string> {
        const keys = await storedKeys(key);
        const pieces = await Promise.all(keys.map((each) => AsyncStorage.getItem(each)));
        return pieces.join('');
    },
    async setItem(key: string, json: string): Promise<void> {
        const pieces = piecesOf(json);
        // One transaction, which also empties the last pieces of a longer value.
        const count = Math.max(pieces.length, (await storedKeys(key)).length);
        await AsyncStorage.multiSet(times(count, (index) => [pieceKey(key, index), pieces[index] ?? '']));
    },
    removeItem: (key: string): Promise<void> => pieceStorage.setItem(key, '')
};
