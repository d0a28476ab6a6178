import { readdirSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'kysely';
import camelCase from 'lodash/camelCase';
import map from 'lodash/map';
import ts from 'typescript';

import { MIGRATIONS_DIR, PACKAGE_ROOT } from '../../src/config/paths';
import { readSettings } from '../../src/config/settings';
import { migrate } from '../../src/database/migrate';
import { openRuntime, type Runtime } from '../../src/runtime';
import { createTestDatabase } from '../support/testDatabase';

let store: Awaited<ReturnType<typeof createTestDatabase>>;
let runtime: Runtime;
const rowsOf = async (query: string) => (await sql.raw<any>(query).execute(runtime.database.system)).rows;
const namesIn = (folder: string) =>
    readdirSync(path.join(MIGRATIONS_DIR, folder), { recursive: true, encoding: 'utf8' })
        .filter((file) => file.endsWith('.sql'))
        .map((file) => path.basename(file, '.sql'))
        .sort();

beforeAll(async () => {
    store = await createTestDatabase();
    runtime = await openRuntime(readSettings(store.environment));
});

afterAll(async () => {
    await runtime.database.close();
    await store.remove();
});

// What the driver gives for each type. Any other comes as a string.
const KINDS: Record<string, string> = {
    bool: 'boolean',
    int2: 'number',
    int4: 'number',
    float4: 'number',
    float8: 'number',
    bytea: 'object'
};
const kindOfSql = (type: string): string =>
    type.startsWith('_') ? `${kindOfSql(type.slice(1))}[]` : (KINDS[type] ?? 'string');

/** Each table's columns, as the compiler reads `Schema`. */
function declaredTables() {
    const file = path.join(PACKAGE_ROOT, 'src', 'database', 'schema.ts');
    const program = ts.createProgram([file], {
        strict: true,
        module: ts.ModuleKind.Node20,
        lib: ['lib.es2023.d.ts'],
        types: ['node']
    });
    const checker = program.getTypeChecker();
    const exported = checker.getExportsOfModule(checker.getSymbolAtLocation(program.getSourceFile(file)!)!);
    const membersOf = (type: ts.Type) =>
        type.getProperties().map((member) => [member.name, checker.getTypeOfSymbol(member)] as const);
    const plainTypes = {
        string: checker.getStringType(),
        number: checker.getNumberType(),
        boolean: checker.getBooleanType()
    };

    function kindOf(type: ts.Type): string {
        if (checker.isArrayType(type)) return `${kindOf(type.getNumberIndexType()!)}[]`;
        return Object.entries(plainTypes).find(([, plain]) => checker.isTypeAssignableTo(type, plain))?.[0] ?? 'object';
    }

    function describeColumn(type: ts.Type) {
        const { __select__: selected = type, __insert__: inserted = type } = Object.fromEntries(membersOf(type));
        const isNullable = checker.isTypeAssignableTo(checker.getNullType(), selected);
        const isGenerated =
            inserted === checker.getNeverType() || checker.isTypeAssignableTo(checker.getUndefinedType(), inserted);
        return { kind: kindOf(selected.getNonNullableType()), isNullable, isRequired: !isNullable && !isGenerated };
    }

    return membersOf(checker.getDeclaredTypeOfSymbol(exported.find(({ name }) => name === 'Schema')!)).map(
        ([table, type]) => ({
            table,
            columns: new Map(membersOf(type).map(([name, column]) => [name, describeColumn(column)]))
        })
    );
}

test('the table types say what the database has', async () => {
    const stored = await rowsOf(`
        select table_name, column_name, udt_name as type, table_type = 'VIEW' as in_view, is_nullable = 'YES' as is_nullable,
            is_nullable = 'NO' and column_default is null and is_identity = 'NO' and is_generated = 'NEVER' as is_required
        from information_schema.columns join information_schema.tables using (table_schema, table_name)
        where table_schema = 'public'`);
    const faults: string[] = [];
    const tables = declaredTables();

    for (const { table, columns } of tables) {
        for (const column of stored.filter(({ tableName }) => camelCase(tableName) === table)) {
            const name = camelCase(column.columnName);
            const declared = columns.get(name);
            const check = (isRight: boolean, fault: string) => isRight || faults.push(`${table}.${name} ${fault}`);
            columns.delete(name);
            check(!column.isRequired || declared?.isRequired === true, 'must be given in an insert');
            if (!declared) continue;
            check(column.type.startsWith('json') || declared.kind === kindOfSql(column.type), `is ${column.type}`);
            check(
                column.inView || declared.isNullable === column.isNullable,
                column.isNullable ? 'may be null' : 'is never null'
            );
        }
        faults.push(...[...columns.keys()].map((name) => `${table}.${name} does not exist`));
    }
    expect(faults).toEqual([]);
    expect(map(tables, 'table')).toEqual(expect.arrayContaining(['parts', 'chatMessages']));
});

test('every view and function has its one file, unless stored data depends on it', async () => {
    const functions = await rowsOf(`
        with recursive holding_data (id) as (
            select refobjid from pg_depend
            where refclassid = 'pg_proc'::regclass
                and classid in ('pg_class'::regclass, 'pg_attrdef'::regclass, 'pg_constraint'::regclass)
            union
            select refobjid from pg_depend join holding_data on objid = id where refclassid = 'pg_proc'::regclass
        )
        select proname as name, oid in (table holding_data) as holds_data from pg_proc
        where pronamespace = 'public'::regnamespace and prokind <> 'a'
            and not exists (select from pg_depend where objid = pg_proc.oid and deptype = 'e')`);
    const filed = namesIn('functions');
    expect(
        map(
            functions.filter(({ name, holdsData }) => !holdsData || filed.includes(name)),
            'name'
        ).sort()
    ).toEqual(filed);
    expect(map(await rowsOf(`select viewname from pg_views where schemaname = 'public'`), 'viewname').sort()).toEqual(
        namesIn('views')
    );
});

test('functions are applied again when their files have changed, with a safe search path', async () => {
    await rowsOf(`
        create or replace function caller_is_agent() returns boolean language sql as 'select true';
        update applied_definitions set checksum = 'of other files'`);
    await migrate(runtime.database.system);
    expect(await rowsOf(`select caller_is_agent(), proconfig from pg_proc where proname = 'caller_is_agent'`)).toEqual([
        { callerIsAgent: false, proconfig: ['search_path=public, pg_temp'] }
    ]);
});

test('a database that a newer server has upgraded is refused', async () => {
    await rowsOf(`insert into kysely_migration values ('999_future', '')`);
    await expect(migrate(runtime.database.system)).rejects.toThrow('A newer version');
});
