import type { Position } from "@corkwell/domain/geo";
import type { Dismissal, Suggestions } from "@corkwell/schemas/suggestions";
import type { ApiClient } from "./client";

export function getSuggestions(api: ApiClient, body: Position): Promise<Suggestions> {
  return api.request({ method: "POST", path: "/suggestions", body, isRepeatable: true });
}

export function setDismissed(
  api: ApiClient,
  { targetType, targetId }: Dismissal,
  isDismissed: boolean,
): Promise<void> {
  const path = `/suggestions/dismissals/${targetType}/${targetId}`;
  return api.request({ method: isDismissed ? "PUT" : "DELETE", path });
}
