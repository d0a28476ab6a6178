import { sql } from 'kysely';

import type { Db } from '../../src/database/schema';
import { seedManufacturer } from './catalogue';

/** A maker with models named as the trade names them ("KDT 4821E"): families of 200, a third with a code. */
export async function seedManyModels(db: Db, manufacturer: string, count: number) {
    const { id } = await seedManufacturer(db, manufacturer);
    await sql`
        insert into models (manufacturer_id, name, code, equipment_type)
        select
            ${id},
            chr(65 + family % 26) || chr(65 + family / 26 % 26) || chr(65 + family * 7 / 676 % 26)
                || (array[' ', '-', ''])[family % 3 + 1]
                || (n % 200 * 49 + family * 131) % 9973
                || (array['', 'E', 'G', '-S', ' XL'])[n % 5 + 1],
            case when n % 3 = 0 then (n::bigint * 7919 % 9000000 + 1000000)::text end,
            (array['Combi oven', 'Dishwasher', 'Fryer', 'Griddle', 'Ice maker', 'Refrigerator'])[family / 5 % 6 + 1]
        from generate_series(0, ${count}::int - 1) n, lateral (select n / 200 as family) f`.execute(db);
    return id;
}
