/* global addEventListener, document, location */
import { createStudioBFFClient } from '@prisma/studio-core/data/bff';
import { createPostgresAdapter } from '@prisma/studio-core/data/postgres-core';
import { Studio } from '@prisma/studio-core/ui';
import '@prisma/studio-core/ui/index.css';
import mapValues from 'lodash/mapValues';
import omitBy from 'lodash/omitBy';
import pick from 'lodash/pick';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';

const INTERNAL_COLUMN = /_key$|^block_hashes$/;
const READABLE_TABLES = `
    select relname from pg_class
    where relnamespace = 'public'::regnamespace and has_table_privilege(oid, 'select') order by relname`;

// Switches Studio's telemetry off. In a browser, this is where it reads its environment.
globalThis.__env__ = { CHECKPOINT_DISABLE: '1' };

// Studio sorts columns by name, which would leave what a row is called out of sight.
const NAMING_COLUMNS = {
    parts: 'part_number,name',
    models: 'name',
    manufacturers: 'name',
    manuals: 'title',
    diagrams: 'title,page',
    diagram_rows: 'label,printed_number',
    diagram_marks: 'diagram_id,label',
    manual_readings: 'manual_id,status'
};
let openTable;
function pinNamingColumns() {
    const view = new URLSearchParams(location.hash.slice(1) || 'schema=public&table=parts');
    if (view.get('table') === openTable) return;
    openTable = view.get('table');
    if (!view.has('pin') && NAMING_COLUMNS[openTable]) location.replace(`#${view}&pin=${NAMING_COLUMNS[openTable]}`);
}
pinNamingColumns();
addEventListener('hashchange', pinNamingColumns);

const executor = createStudioBFFClient({ url: new URL('query', document.baseURI).href });
const adapter = createPostgresAdapter({ executor });

// Studio lists every table, and the editor's login can open only the catalogue's.
async function introspect(options) {
    const [error, database] = await adapter.introspect(options);
    if (error) return [error];
    const [failure, readable] = await executor.execute({ sql: READABLE_TABLES, parameters: [] });
    if (failure) return [failure];
    const schema = database.schemas.public;
    const names = readable.map(({ relname }) => relname);
    const tables = mapValues(pick(schema.tables, names), (table) => ({
        ...table,
        columns: omitBy(table.columns, ({ name }) => INTERNAL_COLUMN.test(name))
    }));
    return [null, { ...database, schemas: { public: { ...schema, tables } } }];
}

createRoot(document.getElementById('console')).render(createElement(Studio, { adapter: { ...adapter, introspect } }));
