import { eventually } from '../support/eventually';
import { counts, importsForFile } from '../support/imports';

const { server, run, rowsOf } = importsForFile();

const STOCK = 'manufacturer,part_number,quantity';
const PARTS = 'manufacturer,part_number,name,stock_code';
const NUMBERS = ['A1', 'A2', 'A3', 'A4', 'A5', 'A6'];
const partLines = NUMBERS.map((number) => `Norvale,${number},Valve,S-${number}`);
const stockLines = NUMBERS.map((number) => `Norvale,${number},4`);
const saying = (text: string) => expect.stringContaining(text);
const valuesOf = async (query: string) => (await rowsOf(query)).flatMap(Object.values);
const quantities = () => valuesOf('select quantity from stock order by part_id');

beforeEach(async () => {
    await run('parts', [PARTS, ...partLines]);
    await run('stock', [STOCK, ...stockLines]);
});

describe('stock', () => {
    test('locations add up, without a repeated row or a total', async () => {
        const summary = await run('stock', [
            'Make,Part No,Warehouse,Bin,Qty,ETA',
            ...['Norvale,A1,Main,1,12,', 'Norvale,A1,Van 2,,0,', 'Norvale,A1,main,1,12,', 'Norvale,A1,Total,,12,'],
            ...['Norvale,A2,Main,1,3,', 'Norvale,A2,Main,2,3,', 'Norvale,A2,,,1,'],
            ...['Norvale,A3,Main,1,-2,2099-06-01', 'Norvale,A3,Van 2,,0,2099-05-01']
        ]);
        expect(summary).toMatchObject({ ...counts(0, 3, 6), tallies: { negative: 1, repeatedQuantity: 1 } });
        expect(await quantities()).toEqual([12, 7, 0, 4, 4, 4]);
        expect(await valuesOf('select expected_date from stock where quantity = 0')).toEqual(['2099-05-01']);
    });

    test('a restock clears the expected date, unless the file repeats one that is still to come', async () => {
        const dated = (quantity: number) => [
            `${STOCK},expected_date`,
            `Norvale,A1,${quantity},2099-05-01`,
            `Norvale,A2,${quantity},2025-05-01`
        ];
        await run('stock', [...dated(0), 'Norvale,A3,0,2099-05-01']);
        await run('stock', dated(2));
        await run('stock', [STOCK, 'Norvale,A3,2']);
        const dates = await valuesOf('select expected_date from stock where quantity = 2 order by part_id');
        expect(dates).toEqual(['2099-05-01', null, null]);
    });

    test("a warehouse's subtotal is not added to its bins", async () => {
        await run('stock', [
            'Part No,Warehouse,Bin,Qty',
            ...['A1,Main,1,2', 'A1,Main,2,3', 'A1,Main,Total,5', 'A1,Van,1,1', 'A1,Total - Van,,1'],
            ...['A2,Main Total,,5', 'A2,Van Total,,2', 'A3,Main Total,,5', 'A3,Van Total,,3', 'A3,Grand Total,,8']
        ]);
        expect(await quantities()).toEqual([6, 7, 8, 4, 4, 4]);
    });

    test.each(['source_code', 'Storage Location', 'Serial Number'])('%s tells equal rows apart', async (heading) => {
        await run('stock', [`${heading},sku,quantity`, 'north,A1,1', 'south,A1,1']);
        expect(await quantities()).toEqual([2, 4, 4, 4, 4, 4]);
    });

    test('rows that disagree are refused together', async () => {
        const { reasons } = await run('stock', [STOCK, 'Norvale,A1,12', 'Norvale,A2,1', 'norvale,a1,0']);
        const both = saying('"12" on line 2, "0" on line 4');
        expect(reasons).toEqual({ 2: both, 4: both });
        expect(await quantities()).toEqual([4, 1, 4, 4, 4, 4]);
    });

    test('a report that names a part only beside its first location does not give it that one quantity', async () => {
        const lines = ['Norvale,A1,0,Main', ',,5,Van', 'Norvale,A2,2,Main', ',,7,Grand total'];
        expect(await run('stock', [`${STOCK},location`, ...lines])).toMatchObject({
            reasons: { 2: saying('Line 3 of the same part') }
        });
        expect(await quantities()).toEqual([4, 2, 4, 4, 4, 4]);
    });

    test('a part is never given the sum of only some of its locations', async () => {
        const lines = [
            'Norvale,A1,1.200,Main',
            'Norvale,A1,0,Van',
            'Norvale,A2,1,',
            'Norvale,A2,2,',
            'Norvale,A2,0,Van'
        ];
        expect(await run('stock', [`${STOCK},location`, ...lines])).toMatchObject({
            ...counts(0, 0, 0, 5),
            reasons: { 3: saying('Line 2 of the same part'), 6: saying('Line 4 of the same part') }
        });
        expect(await quantities()).toEqual([4, 4, 4, 4, 4, 4]);
    });
});

test("a database's NULL is an empty cell, and a placeholder is no part number", async () => {
    const { reasons } = await run('parts', [
        'manufacturer,part_number,name,description,category',
        ...['Brill,B1,Fan,NULL,\\N', 'NULL,B2,Fan,,', 'Brill,N/A,Labour,,']
    ]);
    expect(reasons).toEqual({ 3: 'manufacturer is empty.', 4: 'part_number is empty.' });
    expect(await valuesOf(`select description, category from parts where name <> 'Valve'`)).toEqual(['', 'Other']);
});

describe('a complete file', () => {
    const complete = { complete: true };

    test('empties the stock that it leaves out, unless it looks cut off', async () => {
        const short = [STOCK, 'Norvale,A2,1'];
        await expect(run('stock', short, complete)).rejects.toThrow('cut off: it leaves out 5 of the 6');
        expect(await quantities()).toEqual([4, 4, 4, 4, 4, 4]);
        expect((await run('stock', short)).tallies).toEqual({ stockLeftOut: 5 });
        expect((await run('stock', [STOCK, ...stockLines.slice(1)], complete)).tallies).toEqual({ stockEmptied: 1 });
        await run('stock', short, { ...complete, force: true });
        expect(await quantities()).toEqual([0, 1, 0, 0, 0, 0]);
    });

    test('does not take a refused row for one left out', async () => {
        await run('stock', [STOCK, 'Norvale,A1,', 'Norvale,A2,9', ...stockLines.slice(1)], complete);
        await expect(run('stock', [STOCK, 'Norvale,03-Apr,4', ...stockLines.slice(1)], complete)).rejects.toThrow(
            'Line 2'
        );
        expect(await quantities()).toEqual([4, 4, 4, 4, 4, 4]);
        await run('parts', [PARTS, 'Norvale,A1,,', ...partLines.slice(1)], complete);
        expect(await rowsOf('select from parts where not active')).toEqual([]);
    });

    test('withdraws the parts that it leaves out', async () => {
        await expect(run('parts', [PARTS], complete)).rejects.toThrow('cut off');
        await expect(run('models', ['manufacturer,model'], complete)).rejects.toMatchObject({ exitCode: 2 });
        await run('parts', [PARTS, ...partLines.slice(1), 'Brill,B1,Fan,'], complete);
        expect(await valuesOf('select part_number from parts where not active')).toEqual(['A1']);
        const { tallies } = await run('parts', [PARTS, ...partLines], complete);
        expect(tallies).toEqual({ withdrawn: 1, stillWithdrawn: 1 });
    });
});

describe('naming a part', () => {
    test.each([
        ['stock_code,quantity', 's-a1,9'],
        ['Item Code,Item Name,Warehouse,Balance Qty', 'A1,Valve,Stores,9'],
        ['SKU,Qty', 'S-A1,9'],
        ['Stock Code,Qty', 'A1,9'],
        ['Make,Stock Code,Qty', 'Norvale,A1,9'],
        ['manufacturer,stock_code,quantity', 'Norvale,S-A1,9'],
        ['Make,MPN,SKU,Qty', 'Norvale,A1,unknown-7,9'],
        ['Make,MPN,SKU,Qty', ',,S-A1,9']
    ])('%s finds it by %s', async (header, line) => {
        expect(await run('stock', [header, line])).toMatchObject(counts(0, 1, 0));
        expect(await quantities()).toEqual([9, 4, 4, 4, 4, 4]);
    });

    test('a row that could mean two parts is refused', async () => {
        await run('parts', [PARTS, 'Brill,A1,Fan,A2']);
        expect((await run('stock', ['SKU,Qty', 'A1,1', 'A2,1'])).reasons).toEqual({
            2: saying('2 parts'),
            3: saying('2 parts')
        });
        expect((await run('stock', [`${STOCK},stock_code`, 'Norvale,A3,1,S-A4'])).refused).toBe(1);
        expect((await run('stock', ['stock_code,quantity', 'A2,7', 'A3,7'])).reasons).toEqual({
            3: saying('no stock code')
        });
        expect(await quantities()).toEqual([4, 4, 4, 4, 4, 4, 7]);
    });

    test('"Stock Code" is still the part number of a parts file that has no other', async () => {
        await run('parts', ['Make,Stock Code,Name', 'Norvale,A1,Tap']);
        expect(await valuesOf(`select stock_code from parts where name = 'Tap'`)).toEqual(['S-A1']);
    });

    test('parts may swap or lose stock codes, but never share one', async () => {
        const moved = ['Norvale,A1,Valve,S-A2', 'Norvale,A2,Valve,S-A1', 'Norvale,A6,Valve,'];
        expect(await run('parts', [PARTS, ...moved])).toMatchObject(counts(0, 3, 0));
        const shared = ['N,B1,Fan,X', 'N,B2,Fan,x', 'Norvale,A3,Valve,S-A4', 'N,B3,Fan,S-A3'];
        expect((await run('parts', [PARTS, ...shared])).reasons).toEqual({
            2: saying('several parts'),
            3: saying('several parts'),
            4: saying('belongs to the part "A4"'),
            5: saying('belongs to the part "A3"')
        });
    });

    test('an imported stock code can be searched and scanned', async () => {
        await run('parts', [PARTS, 'Norvale,A1,Valve,HC-550912']);
        for (const address of ['/search?q=hc550912', '/parts?barcode=HC-550912']) {
            await eventually(async () =>
                expect((await server.guest.get(address)).body.items).toMatchObject([{ partNumber: 'A1' }])
            );
        }
    });
});

describe('lists typed with commas', () => {
    test('old numbers are separated', async () => {
        await run('parts', [
            'manufacturer,part_number,name,replaces',
            'N,B1,Pump,"OLD-1, OLD-2"',
            'N,B2,Pump,OLD-3;OLD-4'
        ]);
        expect(await valuesOf('select old_number from part_replacements order by 1')).toEqual([
            'OLD-1',
            'OLD-2',
            'OLD-3',
            'OLD-4'
        ]);
    });

    test('fitment takes a model of that very name, else several known models, and never guesses', async () => {
        await run('models', ['manufacturer,model', 'Norvale,DW40', 'Norvale,"DW40, tall"', 'Norvale,tall']);
        const summary = await run('fitment', [
            'manufacturer,model,part_number',
            ...['Norvale,"DW40, tall",A1', 'Norvale,"dw40, DW50",A2', 'Norvale,"DW40; DW60",A3', 'Norvale,DW50,A2']
        ]);
        expect(summary).toMatchObject({ ...counts(3, 0, 1, 1), reasons: { 4: saying('ambiguous') } });
        const fits = `select part_number || ' in ' || d.name from part_models
            join parts p on p.id = part_id join models d on d.id = model_id order by 1`;
        expect(await valuesOf(fits)).toEqual(['A1 in DW40, tall', 'A2 in DW40', 'A2 in DW50']);
    });
});
