import type { BottleInput, CellarOperation, QueueEntry, RatingValues } from "./operations";

/** Returns the id of the row that `operation` creates, on which later operations may depend. */
function getCreatedId(operation: CellarOperation): string | null {
  if (operation.type === "create_bottle") return operation.bottleId;
  if (operation.type === "move_stock") return operation.targetBottleId;
  if (operation.type === "open_bottle") return operation.openingId;
  return null;
}

function getTargetId(operation: CellarOperation): string {
  if ("bottleId" in operation) return operation.bottleId;
  return "openingId" in operation ? operation.openingId : operation.placeId;
}

export interface Refusal {
  cause: QueueEntry;
  /** `cause`, then the entries that failed because the row that it creates does not exist. */
  entries: QueueEntry[];
}

export function groupRefusals(queue: readonly QueueEntry[]): Refusal[] {
  const refusals: Refusal[] = [];
  const refusalsByCreatedId = new Map<string | null, Refusal>();
  for (const entry of queue.filter(({ status }) => status === "refused")) {
    const parent =
      entry.errorCode === "not_found"
        ? refusalsByCreatedId.get(getTargetId(entry.operation))
        : undefined;
    const refusal = parent ?? { cause: entry, entries: [] };
    if (!parent) refusals.push(refusal);
    refusal.entries.push(entry);
    refusalsByCreatedId.set(getCreatedId(entry.operation), refusal);
  }
  return refusals;
}

export function findTypedRating({ entries }: Refusal): RatingValues | undefined {
  return entries
    .flatMap(({ operation }) =>
      operation.type === "rate_opening" ? [{ score: operation.score, note: operation.note }] : [],
    )
    .at(-1);
}

/** Returns the bottle fields of all entries, with later edits applied over earlier ones. */
export function getTypedFields({ entries }: Refusal): Partial<BottleInput> {
  return Object.assign(
    {},
    ...entries.map(({ operation }) => ("fields" in operation ? operation.fields : {})),
  );
}
