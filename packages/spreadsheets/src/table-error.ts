export type TableErrorCode =
  "html_file" | "unsupported_file" | "malformed_quotes" | "header_not_found" | "too_many_rows";

/** A file that cannot be read as a table. */
export class TableError extends Error {
  constructor(
    readonly code: TableErrorCode,
    message: string,
  ) {
    super(message);
  }
}
