import type { Generated } from 'kysely';

import type { Miss } from '../../../contract/misses.contract';

export interface MissesTables {
    misses: Miss & { times: number; firstSeen: Generated<string>; lastSeen: Generated<string> };
}
