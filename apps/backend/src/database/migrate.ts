import { Migrator, type Migration } from "kysely";
import type { Database } from "./connection";
import { createAccountTables } from "./migrations/001-accounts";
import { createCellarTables } from "./migrations/002-cellar";
import { createConversationTables } from "./migrations/003-conversations";
import { createTasteTables } from "./migrations/004-taste";
import { createDailyPickTables } from "./migrations/005-daily-picks";
import { createTastingTables } from "./migrations/006-tastings";
import { createDiscoverTables } from "./migrations/007-discover";
import { createBillingTables } from "./migrations/008-billing";
import { createImportTables } from "./migrations/009-imports";
import { addSyncEpochs } from "./migrations/010-sync-epochs";

/** Append only: a released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  "001-accounts": { up: createAccountTables },
  "002-cellar": { up: createCellarTables },
  "003-conversations": { up: createConversationTables },
  "004-taste": { up: createTasteTables },
  "005-daily-picks": { up: createDailyPickTables },
  "006-tastings": { up: createTastingTables },
  "007-discover": { up: createDiscoverTables },
  "008-billing": { up: createBillingTables },
  "009-imports": { up: createImportTables },
  "010-sync-epochs": { up: addSyncEpochs },
};

/** Kysely holds an advisory lock while it migrates, so processes can start concurrently. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
