import type { Kysely } from 'kysely';

import type { AccountsTables } from '../services/accounts/accounts.tables';
import type { CatalogueTables } from '../services/catalogue/catalogue.tables';
import type { ChatTables } from '../services/chat/chat.tables';
import type { FeedTables } from '../services/feed/feed.tables';
import type { DiagramsTables } from '../services/diagrams/diagrams.tables';
import type { IdempotencyTables } from '../services/idempotency/idempotency.tables';
import type { ImportTables } from '../services/import/import.tables';
import type { ListsTables } from '../services/lists/lists.tables';
import type { MachinesTables } from '../services/machines/machines.tables';
import type { ManualsTables } from '../services/manuals/manuals.tables';
import type { MissesTables } from '../services/misses/misses.tables';
import type { MonitoringTables } from '../services/monitoring/monitoring.tables';
import type { PushTables } from '../services/push/push.tables';
import type { RateLimitsTables } from '../services/rateLimits/rateLimits.tables';
import type { RequestsTables } from '../services/requests/requests.tables';
import type { UploadsTables } from '../services/uploads/uploads.tables';

/** Names are camelCase here and snake_case in SQL. */
export type Schema = AccountsTables &
    CatalogueTables &
    ChatTables &
    FeedTables &
    DiagramsTables &
    IdempotencyTables &
    ImportTables &
    ListsTables &
    MachinesTables &
    ManualsTables &
    MissesTables &
    MonitoringTables &
    PushTables &
    RateLimitsTables &
    RequestsTables &
    UploadsTables;

export type Db = Kysely<Schema>;
