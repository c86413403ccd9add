import type { Kysely } from 'kysely';

import type { AccountTables } from './accounts';
import type { AdvertTables } from './adverts';
import type { HiringTables } from './hiring';
import type { ReportTables } from './reports';

export type Database = AccountTables & AdvertTables & HiringTables & ReportTables;
export type Db = Kysely<Database>;
