import fc from 'fast-check';

import { HitList } from '../../catalogue/search/hitList';
import { addNearNumbers } from '../../catalogue/search/nearNumbers';
import { nearNumbersOf } from '../../contract/searchQuery';
import { copyOf } from '../support/copies';

test('ruling slips out by the indexes loses no number or old number that is one slip away', async () => {
    const keys = [...new Set(fc.sample(fc.stringMatching(/^[aw07]{2}[027][027k]{3,6}$/), { seed: 5, numRuns: 400 }))];
    const parts = keys.slice(0, 150).map((partNumber, place) => ({ partNumber, replaces: [keys[150 + place]] }));
    const db = await copyOf({ parts: parts.map((part) => ({ ...part, name: 'Coil' })) });
    const typed = fc.constantFrom(...keys).chain((key) => fc.constantFrom(...nearNumbersOf(key)));

    const property = fc.asyncProperty(typed, async (key) => {
        const list = new HitList(db, {}, parts.length);
        await addNearNumbers(list, key);
        const near = new Set(nearNumbersOf(key));
        const expected = parts.flatMap(({ partNumber, replaces }, place) =>
            near.has(partNumber) || near.has(replaces[0]) ? place + 1 : []
        );
        expect(list.hits.map(({ id }) => id).sort((a, b) => a - b)).toEqual(expected);
    });
    await fc.assert(property, { seed: 5, numRuns: 600 });
});
