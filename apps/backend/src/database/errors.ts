import pg from "pg";

const SOCKET_ERROR_CODES = new Set([
  "ECONNREFUSED",
  "ECONNRESET",
  "EPIPE",
  "ETIMEDOUT",
  "ENOTFOUND",
  "EAI_AGAIN",
  "EHOSTUNREACH",
]);

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const OUTAGE_SQL_STATE = /^(08|53|57)/;

/** pg reports these failures without an error code. */
const CONNECTION_ERROR_MESSAGE =
  /^Connection terminated|timeout exceeded when trying to connect|not queryable/;

export function isConnectionError(error: NodeJS.ErrnoException): boolean {
  if (error instanceof pg.DatabaseError) return OUTAGE_SQL_STATE.test(error.code ?? "");
  return SOCKET_ERROR_CODES.has(error.code ?? "") || CONNECTION_ERROR_MESSAGE.test(error.message);
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}
