import { existsSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { seedPart } from '../support/catalogue';
import {
    counts,
    importLines,
    importsForFile,
    plainPicture,
    storedParts,
    writeFrames,
    writeInput
} from '../support/imports';
import { makePdf } from '../support/pdfs';

const { server, run, rowsOf } = importsForFile();

test('manufacturers and models are added, then changed only where the file says', async () => {
    writeInput(server.runtime, 'logos/n.png', await plainPicture(40));
    const makers = ['name,sector,logo', 'Norvale,Coffee,logos\\n.png', 'Östby,,', 'Odd,mining,'];
    expect(await run('manufacturers', makers)).toMatchObject(counts(2, 0, 0, 1));
    expect(await run('manufacturers', ['name', 'NORVALE', 'östby'])).toMatchObject(counts(0, 0, 2));
    expect(await run('models', ['manufacturer,model,code', 'norvale,SCC 61,X1', 'Brill,B2,'])).toMatchObject(
        counts(2, 0, 0)
    );
    expect(await run('models', ['manufacturer,model,equipment_type', 'Norvale,scc 61,Oven'])).toMatchObject(
        counts(0, 1, 0)
    );

    expect(await rowsOf('select name, sector, logo_url, model_count from manufacturers order by id')).toEqual([
        { name: 'Norvale', sector: 'coffee', logoUrl: expect.stringMatching(/^\/files\//), modelCount: 1 },
        { name: 'Östby', sector: 'catering', logoUrl: null, modelCount: 0 },
        { name: 'Brill', sector: 'catering', logoUrl: null, modelCount: 1 }
    ]);
    expect(await rowsOf(`select name, equipment_type from models where code = 'X1'`)).toEqual([
        { name: 'SCC 61', equipmentType: 'Oven' }
    ]);
});

describe('parts', () => {
    const FULL = [
        'manufacturer,part_number,name,description,category,barcodes,replaces,active',
        'Norvale,AB-1,Latch,Black,Doors,5012345678900,OLD-1|ab-1,no',
        'Norvale,AB1,Hinge,,,,,'
    ];

    test('a file can be run again, and a shorter one changes nothing that it leaves out', async () => {
        expect(await run('parts', FULL)).toMatchObject(counts(2, 0, 0));
        expect(await run('parts', FULL)).toMatchObject(counts(0, 0, 2));
        expect(await run('parts', ['manufacturer,part_number,name', 'NORVALE,ab-1,Catch'])).toMatchObject(
            counts(0, 1, 0)
        );
        expect(await storedParts(server.db)).toMatchObject([
            {
                partNumber: 'AB-1',
                name: 'Catch',
                description: 'Black',
                category: 'Doors',
                barcodes: ['5012345678900'],
                active: false
            },
            { partNumber: 'AB1', name: 'Hinge', description: '', category: 'Other', barcodes: [], active: true }
        ]);
        expect(await rowsOf('select old_number from part_replacements')).toEqual([{ oldNumber: 'OLD-1' }]);
    });

    test('a list in the file replaces the stored one, and an empty cell clears it', async () => {
        await run('parts', FULL);
        const header = 'manufacturer,part_number,name,barcodes,replaces,active';
        expect(await run('parts', [header, 'Norvale,AB-1,Latch,,,', 'Norvale,AB1,Hinge,,OLD-2,'])).toMatchObject(
            counts(0, 2, 0)
        );
        expect(await storedParts(server.db)).toMatchObject([{ barcodes: [], active: false }, { active: true }]);
        expect(await rowsOf('select old_number from part_replacements')).toEqual([{ oldNumber: 'OLD-2' }]);
    });

    test('repeated rows merge, and a value that is lost is reported', async () => {
        const summary = await run('parts', [
            'manufacturer,part_number,name,description,barcodes',
            'Norvale,AB-1,Latch,Black,111|222',
            'norvale,ab-1,Door latch,,222|333'
        ]);
        expect(summary).toMatchObject(counts(1, 0, 1));
        expect(summary.warnings).toEqual({
            3: 'Repeated rows disagree on name: "Latch" on line 2, "Door latch" on line 3. The last was taken.'
        });
        expect(await storedParts(server.db)).toMatchObject([
            {
                maker: 'Norvale',
                partNumber: 'AB-1',
                name: 'Door latch',
                description: 'Black',
                barcodes: ['111', '222', '333']
            }
        ]);
    });

    test('a category in several cases becomes one', async () => {
        const rows = ['seals', 'Seals', 'Seals', 'Doors'].map(
            (category, index) => `Norvale,A${index},Latch,${category}`
        );
        await run('parts', ['manufacturer,part_number,name,category', ...rows]);
        expect((await storedParts(server.db)).map(({ category }) => category)).toEqual([
            'Seals',
            'Seals',
            'Seals',
            'Doors'
        ]);
    });

    test('pictures are resized and served, and a part is taken without a bad one', async () => {
        writeInput(server.runtime, 'big.png', await plainPicture(2400, 1200));
        writeInput(server.runtime, 'broken.png', 'not a picture');
        const images = ['big.png', 'gone.png', 'big.png|broken.png', 'https://maker.example/a.png', 'a.heic'];
        writeInput(server.runtime, 'a.heic', 'ftypheic');
        const lines = images.map((cell, index) => `Norvale,A${index},Latch,${cell}`);
        const header = 'manufacturer,part_number,name,images';
        const summary = await run('parts', [header, ...lines]);
        expect(summary).toMatchObject({ ...counts(5, 0, 0), tallies: { refusedPicture: 4 } });
        expect(summary.warnings).toEqual({
            3: 'The picture "gone.png" was not found. The row was taken without it.',
            4: expect.stringContaining('"broken.png" cannot be read'),
            5: expect.stringContaining('web address'),
            6: expect.stringContaining('HEIC')
        });
        const again = [header, 'Norvale,A0,Latch,moved.png', 'Norvale,A2,Latch,"big.png, big.png"'];
        expect(await run('parts', again)).toMatchObject({ ...counts(0, 0, 2), tallies: { refusedPicture: 1 } });
        const [{ imageUrls }] = await rowsOf('select image_urls from parts order by id');
        const served = await server.guest.get(imageUrls[0]);
        expect(await sharp(served.body).metadata()).toMatchObject({ format: 'webp', width: 1200, height: 600 });
    });
});

test('fitment adds unknown models, links other makers’ parts, and refuses unknown parts', async () => {
    await seedPart(server.db, { partNumber: 'AB-1' });
    const lines = [
        'manufacturer,model,part_number,part_manufacturer,note',
        'Norvale,SCC 61,ab-1,,From 2019',
        'Brill,B2,AB-1,Norvale,',
        'brill,b2,AB-1,Norvale,',
        'Ghost,G1,AB-1,,'
    ];
    expect(await run('fitment', lines)).toMatchObject({
        ...counts(2, 0, 1, 1),
        reasons: { 5: expect.stringContaining('"Ghost" has no part "AB-1"') }
    });
    expect(await run('fitment', ['manufacturer,model,part_number', 'Norvale,SCC 61,AB-1'])).toMatchObject(
        counts(0, 0, 1)
    );
    expect(
        await rowsOf('select name, part_count, note from models left join part_models on model_id = id order by id')
    ).toEqual([
        { name: 'SCC 61', partCount: 1, note: 'From 2019' },
        { name: 'B2', partCount: 1, note: null }
    ]);
});

test('stock confirms every figure in the file, changed or not, and leaves the others alone', async () => {
    for (const partNumber of ['A1', 'A2', 'A3'])
        await seedPart(server.db, { partNumber, quantity: 0, expectedDate: '2027-05-01' });
    await seedPart(server.db, { partNumber: 'A4', quantity: null });
    await rowsOf(`update stock set updated_at = '2020-01-01'`);
    const lines = ['manufacturer,part_number,quantity', 'Norvale,A1,0', 'Norvale,A2,3', 'Norvale,A4,9', 'Norvale,A5,1'];
    expect(await run('stock', lines)).toMatchObject(counts(1, 1, 1, 1));
    expect(await rowsOf(`select state, updated_at > '2021-01-01' as is_fresh from stock order by part_id`)).toEqual([
        { state: 'on_order', isFresh: true },
        { state: 'low', isFresh: true },
        { state: 'on_order', isFresh: false },
        { state: 'in_stock', isFresh: true }
    ]);
});

test('manuals are added and revised, and a locked PDF leaves nothing behind', async () => {
    writeInput(server.runtime, 'a.pdf', await makePdf(['Error E42']));
    writeInput(server.runtime, 'locked.pdf', await makePdf(['Secret'], { password: 'x' }));
    const header = 'manufacturer,title,type,file,models';
    const lines = [
        header,
        'Norvale,Oven,Service,a.pdf,M1',
        'Norvale,oven,service,a.pdf,M2',
        'Ghost,G,user,locked.pdf,G1'
    ];
    const expected = { ...counts(1, 0, 1, 1), reasons: { 4: expect.stringContaining('password') } };
    expect(await run('manuals', lines, { dryRun: true })).toMatchObject(expected);
    expect(await rowsOf('select from manufacturers')).toEqual([]);
    expect(await run('manuals', lines)).toMatchObject(expected);
    expect(await run('manuals', lines)).toMatchObject(counts(0, 0, 2, 1));
    expect(await rowsOf('select name, manual_count from models order by name')).toEqual([
        { name: 'M1', manualCount: 1 },
        { name: 'M2', manualCount: 1 }
    ]);

    writeInput(server.runtime, 'a.pdf', await makePdf(['Error E42', 'Error E43']));
    expect(await run('manuals', ['manufacturer,title,type,file', 'Norvale,Oven,service,a.pdf'])).toMatchObject(
        counts(0, 1, 0)
    );
    const { body } = await server.guest.get('/manuals');
    expect(body.items).toMatchObject([{ title: 'Oven', pages: 2, models: [{ name: 'M1' }, { name: 'M2' }] }]);
});

test('two files never become one manual', async () => {
    for (const name of ['washer', 'freezer']) writeInput(server.runtime, `${name}.pdf`, await makePdf([name]));
    writeInput(server.runtime, 'copy.pdf', await makePdf(['washer']));
    const header = 'manufacturer,title,type,file,models';
    const [washer, freezer, copy] = ['washer.pdf,DW40', 'freezer.pdf,FZ1', 'copy.pdf,DW50'].map(
        (rest) => `Norvale,User manual,user,${rest}`
    );
    const disagreement = expect.stringContaining('"washer.pdf" on line 2, "freezer.pdf" on line 3');
    expect((await run('manuals', [header, washer, freezer])).reasons).toEqual({ 2: disagreement, 3: disagreement });
    expect(await run('manuals', [header, washer, copy])).toMatchObject(counts(1, 0, 1));
    expect((await run('manuals', [header, freezer])).reasons).toEqual({ 2: expect.stringContaining('other models') });

    const listing = (models: string) => run('manuals', [header, `Norvale,User manual,user,washer.pdf,"${models}"`]);
    expect(await listing('DW40, DW50')).toMatchObject(counts(0, 0, 1));
    expect((await listing('DW40, DW60')).reasons).toEqual({ 2: expect.stringContaining('ambiguous') });
    expect(await rowsOf('select name from models order by name')).toEqual([{ name: 'DW40' }, { name: 'DW50' }]);
});

test('synonyms are added once, whatever their order and case', async () => {
    const lines = ['terms', 'whizzer|impeller', '"Impeller, whizzer"', 'lonely', 'boot|door seal|gaiter'];
    expect(await run('synonyms', lines)).toMatchObject({
        ...counts(2, 0, 1, 1),
        reasons: { 4: expect.stringContaining('2 to 50') }
    });
    expect(await run('synonyms', lines)).toMatchObject(counts(0, 0, 3, 1));
    expect(await rowsOf('select terms from synonyms order by id')).toEqual([
        { terms: ['impeller', 'whizzer'] },
        { terms: ['boot', 'door seal', 'gaiter'] }
    ]);
});

test('spins give a known part its frames', async () => {
    for (const partNumber of ['A1', 'A2']) await seedPart(server.db, { partNumber });
    await writeFrames(server.runtime, 'turn', 24);
    await writeFrames(server.runtime, 'short', 3);
    const lines = ['manufacturer,part_number,folder', 'Norvale,A1,turn', 'Norvale,A2,short', 'Norvale,A3,turn'];
    const frameCounts = () => rowsOf('select frame_count from parts join spin_sets s on s.id = spin_set_id');
    expect(await run('spins', lines, { dryRun: true })).toMatchObject(counts(1, 0, 0, 2));
    expect(await frameCounts()).toEqual([]);
    expect((await run('spins', lines)).reasons).toEqual({
        3: expect.stringContaining('24 to 72'),
        4: expect.stringContaining('has no part')
    });
    expect(await run('spins', lines)).toMatchObject(counts(0, 0, 1, 2));
    expect(await frameCounts()).toEqual([{ frameCount: 24 }]);
});

test('a dry run counts as the real one does, and keeps no row or picture', async () => {
    const publicDir = path.join(server.environment.DATA_DIR, 'untouched');
    await seedPart(server.db, { partNumber: 'A1' });
    writeInput(server.runtime, 'new.png', await plainPicture(33));
    const lines = ['manufacturer,part_number,name,images', 'Norvale,A1,Latch,', 'Brill,B1,Fan,new.png', 'Brill,,Fan,'];
    const before = await storedParts(server.db);
    const dry = await importLines({ ...server.runtime, publicDir }, 'parts', lines, { dryRun: true });
    expect([await storedParts(server.db), existsSync(publicDir)]).toEqual([before, false]);
    expect(dry).toMatchObject(counts(1, 1, 0, 1));
    expect(await run('parts', lines)).toEqual(dry);
});
