/** Prefix of every query whose result depends on follows, blocks or the discoverable switch. */
export const DISCOVER_QUERY_KEY = ["discover"] as const;

/** Outside DISCOVER_QUERY_KEY, so that a suggestion stays on screen after it is followed. */
export const SUGGESTIONS_QUERY_KEY = ["suggestions"] as const;
