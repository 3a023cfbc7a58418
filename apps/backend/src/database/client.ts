import pg from "pg";

/** Runs `work` on a single connection. A connection failure names the address and the cause. */
export async function runWithClient<Result>(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}": ${cause.message || cause.code}. ` +
        "Start PostgreSQL, or set DATABASE_URL to postgres://user:password@host:port/database.",
      { cause },
    );
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

export async function checkConnection(databaseUrl: string): Promise<void> {
  await runWithClient(databaseUrl, (client) => client.query("select 1"));
}
