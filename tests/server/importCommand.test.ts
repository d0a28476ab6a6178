import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { runSpares, spawnSpares } from '../support/cli';
import { createTestDatabase } from '../support/testDatabase';

let store: Awaited<ReturnType<typeof createTestDatabase>>;
beforeAll(async () => void (store = await createTestDatabase()));
afterAll(() => store.remove());

function csvFile(lines: string[]) {
    const file = path.join(store.environment.DATA_DIR, 'parts.csv');
    writeFileSync(file, lines.join('\n'));
    return file;
}

const importing = (...args: string[]) => runSpares(['import', ...args], store.environment);

test('the exit code says whether all rows were taken, some were refused, or the usage was wrong', async () => {
    const mapped = csvFile(['Brand,Ref,Text,Price', 'Norvale,A1,Latch,4.20']);
    expect(await importing('parts', mapped, '--map', 'Ref=part_number', '--map', 'Text=name')).toEqual({
        exitCode: 0,
        stdout: '1 added, 0 changed, 0 unchanged, 0 refused.\n',
        stderr: expect.stringContaining('Ignored columns: "Price"')
    });
    const damaged = csvFile(['manufacturer,part_number,name', 'Norvale,A1,Catch', 'Norvale,,Clip']);
    expect(await importing('parts', damaged, '--dry-run')).toEqual({
        exitCode: 1,
        stdout: expect.stringMatching(/^0 added, 1 changed, 0 unchanged, 1 refused\. .*dry run/),
        stderr: 'Line 3: part_number is empty.\n'
    });
    expect((await importing('prices', damaged)).exitCode).toBe(2);
    expect(await importing('parts', damaged, '--map', 'name=colour')).toMatchObject({
        exitCode: 2,
        stderr: expect.stringContaining('The columns are manufacturer, part_number')
    });
});

test('an import that is killed part-way changes nothing', async () => {
    const rows = Array.from({ length: 60_000 }, (_, index) => `Brill,B${index},Fan`);
    const file = csvFile(['manufacturer,part_number,name', 'Brill,,Refused with the first batch', ...rows]);
    const child = spawnSpares(['import', 'parts', file], store.environment);
    await once(child.stderr, 'data');
    child.kill('SIGKILL');
    await once(child, 'exit');

    const firstRow = await importing('parts', csvFile(['manufacturer,part_number,name', rows[0]]));
    expect(firstRow.stdout).toContain('1 added');
});
