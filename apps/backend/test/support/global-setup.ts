import type { TestProject } from "vitest/node";
import { createTemporaryDatabase, dropDatabase } from "../../dev/databases";
import { createDatabase, createPool } from "../../src/database/connection";
import { migrateDatabase } from "../../src/database/migrate";
import { createLogger } from "../../src/services/logger";

/** Migrates the template database that each test file copies. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateUrl = await createTemporaryDatabase();
  const database = createDatabase(createPool(templateUrl, createLogger("error")));
  await migrateDatabase(database);
  await database.destroy();
  project.provide("templateDatabaseUrl", templateUrl);
  return () => dropDatabase(templateUrl);
}
