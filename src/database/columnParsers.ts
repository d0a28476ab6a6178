import { TypeOverrides, types } from 'pg';

const parseTimestamp: (value: string) => Date = types.getTypeParser(types.builtins.TIMESTAMPTZ);

/** Dates and times come back as the ISO text that the API sends, so that rows need no mapping. */
export const columnParsers = new TypeOverrides();
columnParsers.setTypeParser(types.builtins.DATE, (value) => value);
columnParsers.setTypeParser(types.builtins.TIMESTAMPTZ, (value) => parseTimestamp(value).toISOString());
