import type { AccountTables } from "./accounts";
import type { CellarTables } from "./cellar";
import type { ConversationTables } from "./conversations";
import type { TasteTables } from "./taste";
import type { DailyPickTables } from "./daily-picks";
import type { TastingTables } from "./tastings";
import type { DiscoverTables } from "./discover";
import type { BillingTables } from "./billing";
import type { ImportTables } from "./imports";

export interface Tables
  extends
    AccountTables,
    CellarTables,
    ConversationTables,
    TasteTables,
    DailyPickTables,
    TastingTables,
    DiscoverTables,
    BillingTables,
    ImportTables {}
