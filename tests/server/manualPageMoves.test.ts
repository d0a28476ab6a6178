import { seedManual } from '../support/manuals';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();

const COVER = 'Combi oven';
const SAFETY = 'Isolate the supply before taking off any panel';
const FAULTS = 'E41 Probe open\nE42 Fan stalled\nE43 No water';
const WIRING = 'Wiring of the relay board';
const NEW = 'Gas conversion';
const DRAWING = '';

function publish(title: string, pages: string[]) {
    const printed = pages.map((text, index) => `Norvale service manual\n${text}\nPage ${index + 1} of ${pages.length}`);
    return seedManual(server.runtime, { title, pages: printed });
}

async function movesOf(id: string, from: string, to: string, pages: number[]) {
    const query = { from, to, pages: pages.join() };
    return (await server.guest.get(`/manuals/${id}/page-moves`).query(query).expect(200)).body.pages;
}

it.each([
    ['inserted', [COVER, NEW, DRAWING, SAFETY, FAULTS, DRAWING, WIRING], [1, 4, 5, 6, 7]],
    ['edited and reordered', [COVER, `${FAULTS}\nE44 Door ajar`, DRAWING, WIRING, SAFETY], [1, 5, 2, 3, 4]],
    ['replaced or removed', [COVER, NEW, FAULTS, WIRING], [1, null, 3, null, 4]]
])('pages follow their content when others are %s', async (title, revised, expected) => {
    const first = await publish(title, [COVER, SAFETY, FAULTS, DRAWING, WIRING]);
    const second = await publish(title, revised);
    expect(await movesOf(first.id, first.sha256, second.sha256, [1, 2, 3, 4, 5, 99])).toEqual([...expected, null]);
    expect(await movesOf(first.id, second.sha256, first.sha256, [expected[2]!])).toEqual([3]);
});

it('does not guess among pages that it cannot tell apart, or from a revision that it never had', async () => {
    const first = await publish('Drawings', Array(6).fill(DRAWING));
    const second = await publish('Drawings', Array(7).fill(DRAWING));
    expect(await movesOf(first.id, first.sha256, second.sha256, [1, 3])).toEqual([null, null]);
    expect(await movesOf(first.id, '0'.repeat(64), second.sha256, [1])).toEqual([null]);
    await server.guest
        .get(`/manuals/${first.id}/page-moves?from=${first.sha256}&to=${second.sha256}&pages=x`)
        .expect(400);
});
