/** Prefix of every query whose result depends on follows, blocks or the discoverable switch. */
export const DISCOVER_QUERY_KEY = ["discover"] as const;
