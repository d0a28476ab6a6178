// Each test file would otherwise compile PostgreSQL's WebAssembly again. Only the code is shared, never a database.
declare const requireInWorker: NodeJS.Require;

for (const entry of ['', '/contrib/btree_gin', '/contrib/pg_trgm']) {
    jest.doMock(`@electric-sql/pglite${entry}`, () => requireInWorker(`@electric-sql/pglite${entry}`));
}
