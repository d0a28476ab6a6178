import fc from 'fast-check';

import type { Manual, ManualPageHit } from '../../contract/manuals.contract';
import { searchDownloads } from '../../mobile/src/services/downloads/downloadSearch';
import { writeCompanion } from '../../mobile/src/services/downloads/manualFolder';
import { seedManual } from '../support/manuals';
import { serverForFile } from '../support/serverForFile';

jest.mock('../../mobile/src/platform/files', () => jest.requireActual('../support/memoryFiles'));

const server = serverForFile();

async function search(q: string, page = 1): Promise<ManualPageHit[]> {
    return (await server.guest.get('/manual-pages').query({ q, page }).expect(200)).body.items;
}

const placesOf = (hits: ManualPageHit[]) => hits.map(({ manual, page, match }) => `${manual.title} ${page}: ${match}`);

beforeAll(async () => {
    const header = 'Norvale Primaplus 100 service manual\n';
    const { modelIds } = await seedManual(server.runtime, {
        title: 'Steamer',
        models: ['Primaplus 100'],
        pages: [
            `${header}Contents\nE42 Contactor 3`,
            `${header}After fitting the coil, run a cycle and see that fault E42 has gone.\nIf E42 returns, start again.`,
            `${header}Fault codes\nE41 Probe open, often with E42\nE421 Fan stalled\nE42 Contactor feedback missing`
        ]
    });
    await server.db.updateTable('models').set({ code: 'CM50-UK1' }).where('id', '=', modelIds[0]).execute();
    await seedManual(server.runtime, {
        title: 'Freezer',
        manufacturer: 'Frostline',
        pages: [
            'Section 7\nClear the error log, then enter the code.',
            'ERROR CODE MALFUNCTION\n2 High Torque\n7 Drive Motor\n8 Cab Sensor',
            'ERROR CODE 6 - HOPPER\nNot used.\nERROR CODE 7 - DRIVE MOTOR\nWhen the panel shows a Drive Motor Error\n(E7), check the contactor.'
        ]
    });
    await seedManual(server.runtime, {
        title: 'Belt washer',
        models: ['DW4000'],
        pages: [
            'Norvale DW4000 and DW5000 notes\nIsolate the supply.\nSlacken the belt.\nA slack one may raise E-42 too.'
        ]
    });
});

it.each(['E42', 'e-42', 'error 42', 'alarm 42', 'fault code E42'])(
    '%s gives the fault table first, and the contents last',
    async (q) => {
        expect(placesOf(await search(q))).toEqual([
            'Steamer 3: E42',
            'Steamer 2: E42',
            'Belt washer 1: E-42',
            'Steamer 1: E42'
        ]);
    }
);

it.each(['Primaplus 100 fault E42', 'primaplus error 42', 'CM50-UK1 E42'])(
    "%s quotes the code's own row",
    async (q) => {
        expect((await search(q))[0]).toMatchObject({
            page: 3,
            snippet: 'E42 Contactor feedback missing',
            match: 'E42',
            matchIndex: 1
        });
    }
);

it.each([
    ['frostline error code 7', ['Freezer 3: ERROR CODE 7', 'Freezer 2: 7 Drive Motor']],
    ['dw4000 belt', ['Belt washer 1: belt']],
    ['norvale belt', ['Belt washer 1: belt']],
    ['dw5000 slacken', ['Belt washer 1: Slacken']],
    ['dw5000 e42', ['Belt washer 1: E-42']]
])('%s finds %j', async (q, expected) => {
    expect(placesOf(await search(q))).toEqual(expected);
});

it('a phone that has every manual gives the same pages in the same order', async () => {
    const word = fc.constantFrom(
        ...'E42 E7 Fault 7 42 Pump pumps pumping door AB-1234 Norvale CM50-UK1 Oven'.split(' ')
    );
    const line = fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(' '));
    const page = fc.array(line, { minLength: 1, maxLength: 4 }).map((lines) => lines.join('\n'));
    for (const [index, pages] of fc.sample(fc.array(page, { minLength: 4 }), { seed: 7, numRuns: 16 }).entries()) {
        await seedManual(server.runtime, { title: `Oven ${index}`, pages });
    }
    const manuals: Manual[] = (await server.guest.get('/manuals')).body.items;
    for (const manual of manuals) {
        await writeCompanion(manual, 'record', { manual, localPath: '', state: 'done', downloadedAt: '' });
        await writeCompanion(manual, 'texts', (await server.guest.get(`/manuals/${manual.id}/text`)).body.pages);
    }
    await fc.assert(
        fc.asyncProperty(
            line.filter((q) => q.length > 1),
            async (q) => {
                expect(placesOf(await searchDownloads(manuals, q, 40))).toEqual(
                    placesOf([...(await search(q)), ...(await search(q, 2))])
                );
            }
        ),
        { seed: 7, numRuns: 60, examples: [['CM50-UK1 E42']] }
    );
});
