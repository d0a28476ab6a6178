import type { Db } from '../../database/schema';

/** Any login may LISTEN or NOTIFY, the catalogue editors' included, so the nodes talk on a channel that only they can name. */
export async function findAdapterSecret(system: Db): Promise<string> {
    return (await system.selectFrom('socketIoSecret').select('secret').executeTakeFirstOrThrow()).secret;
}
