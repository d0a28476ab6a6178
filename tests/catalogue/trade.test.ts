import { type CatalogueDb, findByCode, findInModel, findParts } from '../../catalogue';
import { searchParts } from '../../contract/search.contract';
import { copyOf, described } from '../support/copies';

const NAMES = [
    'Gate valve 1/2" BSP',
    'Gate valve 1-1/2" BSP',
    'Gate valve 12 mm',
    'Gate valve 1 1/4"',
    'Gate valve G1/4',
    'Hose tail ½"',
    'Hose tail 1½"',
    'Run capacitor 16µF 450V',
    'Run capacitor 25uF 450V',
    'Run capacitor 2.5uF 450V',
    'Run capacitor 5uF 450V',
    'Start capacitor 40 MFD',
    'Heating element 1.5kW',
    'Heating element 15kW',
    'Heating element 2,5 kW',
    'Heating element 5.2 kW',
    'Heating element 3000W',
    'Heater',
    'Fan blade Ø200mm',
    'Fan blade ø 254 mm',
    'Fan blade Ø172',
    'Shelf 530x325mm',
    'Shelf 600×400 mm',
    'Screw M5x12',
    'Screw M5x16',
    'Motor, 1/3 HP',
    'Thermostat 50-300°C',
    'Hi-limit thermostat',
    'Thermostat knob',
    'Status lamp',
    'Control PCB',
    'Controller',
    'VALVE,SOLENOID ASSY',
    'Pre-rinse faucet',
    'Foil tape',
    'Pump intake filter',
    'Pump seal',
    'Large dishwasher drain pump with hose',
    'PUMP-RINSE',
    'Wheel bracket',
    'Lower basket wheels',
    'Уплотнитель крышки',
    '门封条',
    'Θερμοστάτης',
    'Dingbat holder',
    'Nipple 1.1/4"',
    'Fuse T3.15A',
    'Fuse 15A',
    'Relay 24VAC',
    'Relay 24VDC',
    'Boiler 230V2700W',
    'Dual capacitor 45+7uF',
    'Contactor 3 pole',
    'Contactor 2P',
    'Compressor R-134a',
    'Compressor R404A 3ph',
    'Thermocouple type K M9x1',
    'Bowl 20 qt',
    'Bulb E14',
    'Ice bin button',
    'Ice bucket',
    'Dial -18 °C',
    'Dial 18°C',
    'Gauge -40 +20°C',
    'CUTOUT-90C',
    'Temperature probe PT1000',
    'Temperature sensor PTC 990, 2 m lead',
    'Bar handle',
    'Buzzer 220-240V',
    'Buzzer 110/400V',
    'Resistor 4k7'
];

let db: CatalogueDb;

beforeAll(async () => {
    db = await copyOf({
        models: [
            { manufacturer: 'Storebrand', name: '2213229N414', type: 'Dishwasher' },
            { manufacturer: 'Norvale', name: 'Crispa 100', code: 'CM100-UK3', type: 'Fryer' }
        ],
        parts: [
            {
                partNumber: 'W10712394',
                manufacturer: 'Whirlpool',
                name: 'Rack adjuster',
                replaces: ['AP5956100'],
                fits: ['2213229N414']
            },
            {
                partNumber: 'W10712395',
                manufacturer: 'Whirlpool',
                name: 'Rack adjuster',
                quantity: 0,
                stockCode: 'ZK-77012'
            },
            {
                partNumber: 'G-7',
                name: 'Door gasket',
                description: 'Magnetic push-in strip for upright freezers',
                category: 'Doors'
            },
            { partNumber: 'F-1', name: 'Operating thermostat 190 °C', fits: ['Crispa 100'] },
            { partNumber: 'F-2', name: 'Old drain spout', fits: ['Crispa 100'], active: false },
            ...['741', '746', '749'].map((digits) => ({ partNumber: `NV-${digits}`, name: 'Fan motor' })),
            { partNumber: 'ZKT120V', name: 'Coil' },
            { partNumber: 'HF-9', manufacturer: '3M', name: 'Cartridge' },
            { partNumber: 'ТЭН-100', name: 'Coil' },
            { partNumber: 'КЭН-100', name: 'Coil' },
            { partNumber: 'АВ-5501', name: 'Hinge kit', description: 'For gas oven doors' },
            ...NAMES.map((name, place) => ({ partNumber: `Q${place}`, name }))
        ],
        synonyms: [['whatsit', 'dingbat holder']]
    });
});

const search = async (q: string, options = {}) => searchParts.response.parse(await findParts(db, { q, ...options }));
const namesFor = async (q: string, options = {}) => (await search(q, options)).items.map(({ name }) => name);

describe('sizes', () => {
    it.each([
        ['capacitor 16uf', 'Run capacitor 16µF 450V'],
        ['capacitor 25µF', 'Run capacitor 25uF 450V'],
        ['40uf', 'Start capacitor 40 MFD'],
        ['capacitor 5 uf', 'Run capacitor 5uF 450V'],
        ['cap 2,5 mfd', 'Run capacitor 2.5uF 450V'],
        ['element 1.5kw', 'Heating element 1.5kW'],
        ['element 1,500 watts', 'Heating element 1.5kW'],
        ['element 2.5 kw', 'Heating element 2,5 kW'],
        ['element 3kw', 'Heating element 3000W'],
        ['elemnt 15kw', 'Heating element 15kW'],
        ['valve 1/2', 'Gate valve 1/2" BSP'],
        ['valve 1/2 inch', 'Gate valve 1/2" BSP'],
        ['valve 0.5in', 'Gate valve 1/2" BSP'],
        ['valve 1/2bsp', 'Gate valve 1/2" BSP'],
        ['valve 1 1/2', 'Gate valve 1-1/2" BSP'],
        ['valve ¼”', 'Gate valve G1/4'],
        ['valve 12', 'Gate valve 12 mm'],
        ['hose tail 1 1/2', 'Hose tail 1½"'],
        ['blade 200mm', 'Fan blade Ø200mm'],
        ['blade 200', 'Fan blade Ø200mm'],
        ['blade 20 cm', 'Fan blade Ø200mm'],
        ['blade Ø254', 'Fan blade ø 254 mm'],
        ['blade 172mm', 'Fan blade Ø172'],
        ['shelf 530 x 325', 'Shelf 530x325mm'],
        ['shelf 400x600', 'Shelf 600×400 mm'],
        ['screw m5 x 12', 'Screw M5x12'],
        ['screw M5 × 16 mm', 'Screw M5x16'],
        ['half inch valve', 'Gate valve 1/2" BSP'],
        ['530 by 325 shelf', 'Shelf 530x325mm'],
        ['stat 50 to 300 degrees', 'Thermostat 50-300°C'],
        ['element1.5kw', 'Heating element 1.5kW'],
        ['16ufcapacitor', 'Run capacitor 16µF 450V'],
        ['valve1/2', 'Gate valve 1/2" BSP'],
        ['screwm5x12', 'Screw M5x12'],
        ['one and a half inch valve', 'Gate valve 1-1/2" BSP'],
        ['inch and a quarter valve', 'Gate valve 1 1/4"'],
        ['valve 1 and 1/2', 'Gate valve 1-1/2" BSP'],
        ['valve 1"1/2', 'Gate valve 1-1/2" BSP'],
        ['nipple 1 1/4', 'Nipple 1.1/4"'],
        ['fuse 15a', 'Fuse 15A'],
        ['fuse 3.15 amp', 'Fuse T3.15A'],
        ['relay 24vdc', 'Relay 24VDC'],
        ['relay 24 v ac', 'Relay 24VAC'],
        ['2.7kw 230v', 'Boiler 230V2700W'],
        ['45 mfd', 'Dual capacitor 45+7uF'],
        ['contactor 3p', 'Contactor 3 pole'],
        ['double pole contactor', 'Contactor 2P'],
        ['r134a compressor', 'Compressor R-134a'],
        ['three phase compressor', 'Compressor R404A 3ph'],
        ['bowl 20 quart', 'Bowl 20 qt'],
        ['shelf 530х325', 'Shelf 530x325mm'],
        ['motor 1/3hp', 'Motor, 1/3 HP'],
        ['dial -18c', 'Dial -18 °C'],
        ['dial −18 °C', 'Dial -18 °C'],
        ['dial 18c', 'Dial 18°C'],
        ['dial +18c', 'Dial 18°C'],
        ['gauge -40c', 'Gauge -40 +20°C'],
        ['gauge -40/+20 c', 'Gauge -40 +20°C'],
        ['gauge -40 to 20c', 'Gauge -40 +20°C'],
        ['cutout 90c', 'CUTOUT-90C'],
        ['buzzer 230v', 'Buzzer 220-240V'],
        ['stat 50 -300 c', 'Thermostat 50-300°C'],
        ['stat 50–300 c', 'Thermostat 50-300°C'],
        ['element 1k5', 'Heating element 1.5kW'],
        ['2kW5 element', 'Heating element 2,5 kW'],
        ['element 3k', 'Heating element 3000W'],
        ['capacitor 2u5', 'Run capacitor 2.5uF 450V'],
        ['resistor 4.7k', 'Resistor 4k7'],
        ['resistor 4K7', 'Resistor 4k7']
    ])('"%s" finds only %s', async (q, name) => expect(await namesFor(q)).toEqual([name]));

    it.each([
        'capacitor 6uf',
        'element 2kw',
        'valve 3/8',
        'blade 20',
        'blade 250',
        'shelf 530x530',
        'screw m6x12',
        'capacitor 450w',
        'three-quarter inch valve',
        'bulb e27',
        'contactor e14',
        'compressor r410a',
        'bowl 30qt',
        'gauge 40c',
        'cutout -90c',
        'buzzer 208v',
        'element 2k2',
        'thermocouple 1m',
        '6 capacitor',
        '250 fan blades',
        '2 x capacitor 6uf',
        'screw m5 x 20',
        'valve 12 mm x 20',
        'Crispa 100 thermostat 300c'
    ])('"%s" offers no other size', async (q) => expect(await namesFor(q)).toEqual([]));
});

describe('words', () => {
    it.each([
        ['door seal', 'Door gasket', 'synonym door gasket'],
        ['pre rinse tap', 'Pre-rinse faucet', 'synonym pre rinse faucet'],
        ['tap', 'Pre-rinse faucet', 'synonym faucet'],
        ['control board', 'Control PCB', 'synonym control pcb'],
        ['high limit', 'Hi-limit thermostat', 'synonym hi limit'],
        ['safety stat', 'Hi-limit thermostat', 'synonym hi limit thermostat'],
        ['solenoid valve assembly', 'VALVE,SOLENOID ASSY', 'synonym solenoid valve assy'],
        ['whatsits', 'Dingbat holder', 'synonym dingbat holder'],
        ['door gaskit', 'Door gasket', 'spelling door gasket'],
        ['seal', 'Pump seal', 'name'],
        ['temperature sensor', 'Temperature sensor PTC 990, 2 m lead', 'name'],
        ['wheel', 'Lower basket wheels', 'name_prefix'],
        ['ice bin', 'Ice bucket', 'synonym ice bucket'],
        ['3m cartridge', 'Cartridge', 'maker'],
        ['fan m', 'Fan motor', 'name_prefix'],
        ['heat element', 'Heating element 1.5kW', 'name_prefix'],
        ['magnetic gasket', 'Door gasket', 'description magnetic'],
        ['fryer thermostat', 'Operating thermostat 190 °C', 'description fryer'],
        ['storebrand adjuster', 'Rack adjuster', 'description storebrand'],
        ['Уплотнитель', 'Уплотнитель крышки', 'name'],
        ['уплатнитель', 'Уплотнитель крышки', 'spelling уплотнитель'],
        ['封条', '门封条', 'name'],
        ['ΘΕΡΜΟΣΤΑΤΗΣ', 'Θερμοστάτης', 'name']
    ])('"%s" puts %s first, as %s', async (q, name, reason) => {
        const [first] = (await search(q)).items;
        expect([first.name, described({ ...first, partNumber: '' })]).toEqual([name, reason]);
    });

    it('puts the thing before its accessories, and slang before words that only begin alike', async () => {
        expect(await namesFor('pump')).toEqual([
            'PUMP-RINSE',
            'Large dishwasher drain pump with hose',
            'Pump seal',
            'Pump intake filter'
        ]);
        expect((await namesFor('stat')).slice(-2)).toEqual(['Thermostat knob', 'Status lamp']);
    });

    it.each([
        ['noisy fan motor', 'Fan motor', ['noisy']],
        ['black door gasket', 'Door gasket', ['black']],
        ['fryer drain pump', 'Large dishwasher drain pump with hose', ['fryer']],
        ['cheap shiny capacitor 5uf', 'Run capacitor 5uF 450V', ['cheap', 'shiny']],
        ['drain pump for freezers bucket', 'Large dishwasher drain pump with hose', ['freezers', 'bucket']],
        ['4 door gaskets', 'Door gasket', ['4']],
        ['3 x capacitor 16uf', 'Run capacitor 16µF 450V', ['3 x']],
        ['capacitor 16uf x2', 'Run capacitor 16µF 450V', ['x2']],
        ['2 off fan motor', 'Fan motor', ['2 off']],
        ['screw m5x12 10 pcs', 'Screw M5x12', ['10 pcs']],
        ['W10712394x2', 'Rack adjuster', ['x2']],
        ['2xW10712394', 'Rack adjuster', ['2x']],
        ['thermocouple type t', 'Thermocouple type K M9x1', ['t']],
        ['CM100-UK3/3N thermostat', 'Operating thermostat 190 °C', ['3n']],
        ['Storebrand Model 2213229N414 S/N F1234567 120V 60Hz', 'Rack adjuster', ['120v', '60hz']],
        ['Crispa 100/3N', 'Operating thermostat 190 °C', ['3n']],
        ['CM100-UK3/3N', 'Operating thermostat 190 °C', ['3n']]
    ])('"%s" gives %s, and says what it left out', async (q, name, ignoredWords) => {
        const results = await search(q);
        expect([results.items[0].name, results.ignoredWords]).toEqual([name, ignoredWords]);
    });

    it.each([
        'norvale flibbertigibbet',
        'FAN-ZX99817',
        'frymax 100 thermostat',
        'mbar',
        '2 off %',
        '2 off 3 off 4 castors'
    ])('does not widen "%s" into something else', async (q) => expect(await namesFor(q)).toEqual([]));
});

describe('numbers', () => {
    it.each([
        ['P/N W10712394', 'W10712394 number'],
        ['part no.W10712394', 'W10712394 number'],
        ['W10712394 basket', 'W10712394 number'],
        ['W10712394-basket', 'W10712394 number'],
        ['PN: G-7', 'G-7 number'],
        ['NV-749 blower', 'NV-749 number'],
        ['do you by any chance have one or two of these in stock: NV 749?', 'NV-749 number'],
        ['AP595610', 'W10712394 number_prefix AP5956100'],
        ['5956100', 'W10712394 fragment AP5956100'],
        ['AP59561O0', 'W10712394 look_alike AP5956100'],
        ['AP5965100', 'W10712394 near_number AP5956100'],
        ['whirlpool W10712384', 'W10712394 near_number'],
        ['W10712384 basket', 'W10712394 near_number'],
        ['W10712394/W10712395', 'W10712394 number'],
        ['ZKT120V fan', 'ZKT120V number'],
        ['p/nW10712394', 'W10712394 number'],
        ['need W10712384 asap qty 2', 'W10712394 near_number'],
        ['norvale NV-74g', 'NV-749 near_number'],
        ['AB-5501', 'АВ-5501 look_alike'],
        ['zk77012', 'W10712395 stock_code ZK-77012']
    ])('"%s" puts %s first', async (q, expected) => expect(described((await search(q)).items[0])).toBe(expected));

    it('keeps alphabets apart', async () =>
        expect((await search('ТЭН-100')).items.map(described)).toEqual(['ТЭН-100 number']));

    it.each(['ZK-77012', 'P/N W10712395'])('scans %s', async (code) => {
        expect((await findByCode(db, code)).items).toMatchObject([{ partNumber: 'W10712395' }]);
    });

    it('says that a filter hides the number, and offers no neighbour', async () => {
        expect(await search('W10712395', { inStock: true })).toMatchObject({
            items: [],
            hiddenByFilters: [{ partNumber: 'W10712395' }]
        });
    });
});

describe('with a model', () => {
    it('takes a word for a range of models before the beginning of a longer name', async () => {
        const models = ['Optimax 1', 'Optima 2000 XL'].map((name) => ({ manufacturer: 'Norvale', name }));
        const parts = models.map(({ name }, place) => ({ partNumber: `R-${place}`, name: 'Coil', fits: [name] }));
        const { items } = await findParts(await copyOf({ models, parts }), { q: 'optima' });
        expect(items.map(({ match }) => match.detail)).toEqual(['Optima 2000 XL', 'Optimax 1']);
    });

    it('puts what fits first among equal matches only', async () => {
        const { items } = await search('thermostat', { modelId: '2' });
        expect(items.map(({ fits }) => fits)).toEqual([true, false, false, false]);
        expect((await search('W10712395', { modelId: '1' })).items[0]).toMatchObject({
            partNumber: 'W10712395',
            fits: false
        });
    });

    it.each([
        ['1', 'AP5956100', ['1']],
        ['1', 'adjusters', ['1']],
        ['1', '2394', ['1']],
        ['1', '394', ['1']],
        ['1', 'W10712395', []],
        ['2', 'stat', ['4']],
        ['2', 'spout', ['5']],
        ['2', 's', ['4', '5']]
    ])('filters model %s by "%s"', async (modelId, q, partIds) =>
        expect(await findInModel(db, modelId, q)).toMatchObject({ partIds })
    );

    it("counts a part that fits a maker's model as that maker's", async () => {
        expect((await search('adjuster', { manufacturerId: '4' })).items).toMatchObject([{ partNumber: 'W10712394' }]);
    });
});
