import type { BottleFields } from "@corkwell/schemas/bottles";
import { router } from "expo-router";

export type BottleFormNotice =
  "camera_denied" | "scan_failed" | "label_unreadable" | "offline" | "ai_limit_reached";

export type PrefilledFields = { [Field in keyof BottleFields]?: BottleFields[Field] | null };

export interface BottleFormPrefill {
  fields?: PrefilledFields;
  /** From 0 to 1 for each scanned field. Its presence marks the form as the result of a scan. */
  confidences?: Partial<Record<keyof BottleFields, number>>;
  /** A compressed local photo. It is queued for upload unless `labelImageKey` is set. */
  photoUri?: string | null;
  labelImageKey?: string | null;
  notice?: BottleFormNotice;
  onSaved?: (bottleId: string) => void;
}

/** A prefill holds a callback, so the route carries only its id. */
let latestPrefill: { id: number; prefill: BottleFormPrefill } = { id: 0, prefill: {} };

export function openBottleForm(prefill: BottleFormPrefill = {}, { replace = false } = {}): void {
  latestPrefill = { id: latestPrefill.id + 1, prefill };
  const href = `/bottles/new?prefillId=${latestPrefill.id}`;
  if (replace) router.replace(href);
  else router.push(href);
}

export function getBottleFormPrefill(prefillId: string | undefined): BottleFormPrefill {
  return prefillId === String(latestPrefill.id) ? latestPrefill.prefill : {};
}
