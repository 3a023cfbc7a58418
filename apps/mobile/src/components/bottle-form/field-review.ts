import type { BottleFields } from "@corkwell/schemas/bottles";
import { CONFIDENCE_THRESHOLD } from "@corkwell/schemas/scan";
import type { AnyFieldApi } from "@tanstack/react-form";
import type { FieldProps } from "@/components/ui/FieldFrame";
import { FIELD_LABELS } from "@/lib/bottle-form/field-labels";
import type { BottleFormPrefill } from "@/lib/bottle-form/open-bottle-form";

export type FieldName = keyof BottleFields;

/** The `props` option of a section made with `withForm`, which infers prop types from it. */
export const SECTION_PROPS: { uncertainFields: readonly FieldName[] } = { uncertainFields: [] };

export function listUncertainFields({ confidences = {} }: BottleFormPrefill): FieldName[] {
  return Object.entries(confidences)
    .filter(([, confidence]) => confidence < CONFIDENCE_THRESHOLD)
    .map(([fieldName]) => fieldName as FieldName);
}

/** An uncertain scan result is highlighted until the user has changed or visited its field. */
export function getFieldProps(
  field: AnyFieldApi,
  uncertainFields: readonly FieldName[],
): FieldProps {
  const fieldName: FieldName = field.name;
  const { errors, isDirty, isBlurred } = field.state.meta;
  return {
    label: FIELD_LABELS[fieldName],
    error: errors[0],
    needsReview: uncertainFields.includes(fieldName) && !isDirty && !isBlurred,
  };
}
