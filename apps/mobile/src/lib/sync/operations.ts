import type { WineColour } from "@corkwell/domain/wine";
import type { BottleFields } from "@corkwell/schemas/bottles";
import type { Person } from "@corkwell/schemas/common";

/** The fields that the bottle form produces. Unlike an imported row, it always has a colour. */
export type BottleInput = BottleFields & { colour: WineColour };

export interface StockDestination {
  quantity: number;
  placeId: string | null;
  bin: string;
}

export interface RatingValues {
  score: number | null;
  note: string;
}

/** Stored in queue rows. A change of shape must still read the rows that earlier versions wrote. */
export type CellarOperation =
  | { type: "create_bottle"; bottleId: string; fields: BottleInput }
  | { type: "update_bottle"; bottleId: string; fields: Partial<BottleInput> }
  | { type: "delete_bottle"; bottleId: string }
  | { type: "add_stock"; bottleId: string; quantity: number }
  | ({ type: "move_stock"; bottleId: string; targetBottleId: string } & StockDestination)
  | { type: "upload_photo"; bottleId: string; photoUri: string }
  | { type: "create_place"; placeId: string; name: string }
  | { type: "rename_place"; placeId: string; name: string }
  | { type: "delete_place"; placeId: string }
  | {
      type: "open_bottle";
      openingId: string;
      bottleId: string;
      participants: Person[];
      placeId: string | null;
    }
  | ({ type: "rate_opening"; openingId: string } & RatingValues)
  | { type: "undo_opening"; openingId: string };

export type OperationOfType<Type extends CellarOperation["type"]> = Extract<
  CellarOperation,
  { type: Type }
>;

export interface QueueEntry {
  /** Sent as `operationId`, by which the server recognizes a replay. */
  id: string;
  sequence: number;
  /** The phone's time of the change, which last-write-wins compares. */
  createdAt: string;
  /** Wine title or place name, kept because the row may be gone when the entry is shown. */
  subjectName: string;
  operation: CellarOperation;
  /** A "sent" entry stays applied on top of the cache until a pull has brought its result. */
  status: "pending" | "sent" | "refused";
  /** The server's error code when `status` is "refused". */
  errorCode: string | null;
}

/** Returns `operation` itself if it does not refer to `previousId`. */
export function replacePlaceId(
  operation: CellarOperation,
  previousId: string,
  placeId: string,
): CellarOperation {
  if ("placeId" in operation && operation.placeId === previousId) return { ...operation, placeId };
  if ("fields" in operation && operation.fields.placeId === previousId) {
    return { ...operation, fields: { ...operation.fields, placeId } } as CellarOperation;
  }
  return operation;
}
