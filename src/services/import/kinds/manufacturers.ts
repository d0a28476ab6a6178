import { sql } from 'kysely';

import { SECTORS } from '../../../../contract/parts.contract';
import { bulkKind } from '../bulk';
import { filePath, oneOf } from '../cells/text';
import { REFUSED_PICTURE } from '../pictures';
import { rowsAffected, updateWhereDifferent } from './merging';
import { manufacturer } from './sharedColumns';

export const manufacturersKind = bulkKind({
    columns: {
        name: { ...manufacturer, headings: ['manufacturer', ...manufacturer.headings] },
        sector: { ...oneOf(Object.fromEntries(SECTORS.map((sector) => [sector, []]))), headings: ['industry'] },
        logo: { ...filePath, headings: ['logo file', 'logo path'] }
    },
    identity: ['name'],
    mustAgree: { column: 'logo', advice: 'Keep one.' },
    pictures: 'logo',
    async merge(db, { given }) {
        const update = updateWhereDifferent({
            table: 'manufacturers',
            from: sql`staged s`,
            match: 'fold_case(t.name) = fold_case(s.name)',
            values: {
                sector: 'coalesce(s.sector, t.sector)',
                logo_url: given.has('logo') && `case s.logo when '${REFUSED_PICTURE}' then t.logo_url else s.logo end`
            }
        });
        const insert = sql`
            insert into manufacturers (name, sector, logo_url)
            select name, coalesce(sector, 'catering'), nullif(logo, ${REFUSED_PICTURE}) from staged s
            where not exists (select from manufacturers m where fold_case(m.name) = fold_case(s.name))
            order by line`;
        return { changed: await rowsAffected(db, update), added: await rowsAffected(db, insert) };
    }
});
