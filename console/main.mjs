/* global document */
import { createStudioBFFClient } from '@prisma/studio-core/data/bff';
import { createPostgresAdapter } from '@prisma/studio-core/data/postgres-core';
import { Studio } from '@prisma/studio-core/ui';
import '@prisma/studio-core/ui/index.css';
import pick from 'lodash/pick';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';

const READABLE_TABLES = `
    select relname from pg_class
    where relnamespace = 'public'::regnamespace and has_table_privilege(oid, 'select') order by relname`;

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
    return [null, { ...database, schemas: { public: { ...schema, tables: pick(schema.tables, names) } } }];
}

createRoot(document.getElementById('console')).render(createElement(Studio, { adapter: { ...adapter, introspect } }));
