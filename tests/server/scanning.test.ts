import { findPartsByCode } from '../../contract/search.contract';
import { type PartSeed, seedPart } from '../support/catalogue';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const GS = '\x1d';

const CATALOGUE: PartSeed[] = [
    { partNumber: 'UPC-12', barcodes: ['712345678904'] },
    { partNumber: 'UPC-13', barcodes: ['0036000291452'] },
    { partNumber: 'LONG-FORM', barcodes: ['012345000065'] },
    { partNumber: 'SHORT-FORM', barcodes: ['04252614'] },
    { partNumber: 'EAN-13', barcodes: ['BOX-77', '5012345678900'] },
    { partNumber: 'AB-1234', replaces: ['AB-0900'] },
    { partNumber: 'BOX-77' },
    { partNumber: 'TWIN-1', barcodes: ['4006381333931'], active: false },
    { partNumber: 'TWIN-2', barcodes: ['4006381333931'] }
];

beforeAll(async () => {
    for (const seed of CATALOGUE) await seedPart(server.db, seed);
});

async function scan(barcode: string, page = 1) {
    const { body } = await server.guest.get('/parts').query({ barcode, page }).expect(200);
    return findPartsByCode.response.parse(body);
}

it.each([
    ['0712345678904', ['UPC-12']],
    ['036000291452', ['UPC-13']],
    ['01234565', ['LONG-FORM']],
    ['042100005264', ['SHORT-FORM']],
    ['5012345678900', ['EAN-13']],
    ['05012345678900', ['EAN-13']],
    [']E05012345678900', ['EAN-13']],
    [`]C1010501234567890010L7${GS}21A9`, ['EAN-13']],
    [`${GS}0105012345678900`, ['EAN-13']],
    [`]d21728010110L7${GS}0105012345678900`, ['EAN-13']],
    ['10L70105012345678900', ['EAN-13']],
    ['(01)05012345678900(10)L7', ['EAN-13']],
    ['https://maker.example/01/05012345678900/10/L7?17=280101', ['EAN-13']],
    ['AB1234', ['AB-1234']],
    [']C0AB1234', ['AB-1234']],
    ['AB0900', ['AB-1234']],
    ['box77', ['EAN-13']],
    ['4006381333931', ['TWIN-2', 'TWIN-1']],
    ['AB123', []],
    ['5012345678901', []],
    ['https://maker.example/', []],
    ['%', []]
])('reads %j as %j', async (code, partNumbers) => {
    expect((await scan(code)).items.map(({ partNumber }) => partNumber)).toEqual(partNumbers);
});

it('pages a code that many parts share', async () => {
    for (let index = 0; index < 21; index++)
        await seedPart(server.db, { partNumber: `BAG-${index}`, barcodes: ['BAG'] });
    expect((await scan('BAG')).nextPage).toBe(2);
    expect(await scan('BAG', 2)).toMatchObject({ items: [{ partNumber: 'BAG-20' }], nextPage: null });
});

it.each([{}, { barcode: ' ' }, { barcode: '1'.repeat(1001) }])('refuses a missing or overlong code', async (query) => {
    await server.guest.get('/parts').query(query).expect(400);
});
