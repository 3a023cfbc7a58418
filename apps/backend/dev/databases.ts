import { randomUUID } from "node:crypto";
import { runWithClient } from "../src/database/client";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@127.0.0.1:5432/corkwell_dev";

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.toString();
}

/** Creates the database that `databaseUrl` names, unless it exists. */
export function ensureDatabase(databaseUrl: string, templateName = "template0"): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return runWithClient(replaceDatabaseName(databaseUrl, "postgres"), async (client) => {
    const { rowCount } = await client.query("select from pg_database where datname = $1", [name]);
    if (rowCount) return;
    await client.query(
      `create database ${client.escapeIdentifier(name)} encoding 'UTF8' template ${client.escapeIdentifier(templateName)}`,
    );
  });
}

/** Creates a uniquely named database on the dev database's server, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    getDevDatabaseUrl(),
    `corkwell_test_${randomUUID().replaceAll("-", "")}`,
  );
  await ensureDatabase(databaseUrl, templateUrl && getDatabaseName(templateUrl));
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runWithClient(replaceDatabaseName(databaseUrl, "postgres"), (client) =>
    client.query(
      `drop database if exists ${client.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
    ),
  );
}
