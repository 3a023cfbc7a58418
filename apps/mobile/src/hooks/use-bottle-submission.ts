import { formatWineTitle } from "@corkwell/domain/wine";
import type { Bottle, BottleFields } from "@corkwell/schemas/bottles";
import { router } from "expo-router";
import { useServices } from "@/contexts/ServicesProvider";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import {
  getChangedFields,
  getSupplementaryFields,
  parseFormValues,
  type BottleFormValues,
} from "@/lib/bottle-form/bottle-form-values";
import { FIELD_LABELS } from "@/lib/bottle-form/field-labels";
import type { CellarActions } from "@/lib/sync/cellar-actions";
import type { BottleInput } from "@/lib/sync/operations";
import { useBottleCapacity } from "./use-bottle-capacity";
import { useCellarCommand } from "./use-cellar-command";
import { useSavedBottle } from "./use-saved-bottle";

export interface BottleDraft {
  fields: BottleInput;
  photoUri: string | null;
  /** The camera opens after the save, where a snackbar would cover the shutter. */
  scansNext?: boolean;
}

/** At the bottle limit, both saves open the paywall and do not call `onSaved`. */
interface BottleSubmission {
  /** Adds the draft's quantity to `existingBottle`, or creates a row if that is null. */
  addBottle(
    draft: BottleDraft,
    existingBottle: Bottle | null,
    onSaved: (bottleId: string) => void,
  ): Promise<void>;
  editBottle(
    original: { bottle: Bottle; photoUri: string | null },
    draft: BottleDraft,
    onSaved: () => Promise<void>,
  ): Promise<void>;
  /** Names the invalid fields, which may be scrolled out of view. */
  reportInvalidFields(values: BottleFormValues): void;
}

export function useBottleSubmission(): BottleSubmission {
  const { photos, haptics } = useServices();
  const showSnackbar = useSnackbar();
  const runCommand = useCellarCommand();
  const requireCapacity = useBottleCapacity();
  const { setSavedBottleId } = useSavedBottle();

  async function keepUnsentPhoto({ fields, photoUri }: BottleDraft): Promise<string | null> {
    return photoUri && fields.labelImageKey === null ? photos.keepPhoto(photoUri) : null;
  }

  async function addToExistingBottle(
    actions: CellarActions,
    bottle: Bottle,
    draft: BottleDraft,
  ): Promise<string> {
    const photoUri = bottle.labelImageKey === null ? await keepUnsentPhoto(draft) : null;
    await actions.updateBottle(bottle, getSupplementaryFields(bottle, draft.fields), photoUri);
    await actions.addStock(bottle, draft.fields.quantity);
    return bottle.id;
  }

  return {
    addBottle: (draft, existingBottle, onSaved) =>
      runCommand(async (actions) => {
        if (!requireCapacity(draft.fields.quantity)) return;
        const bottleId = existingBottle
          ? await addToExistingBottle(actions, existingBottle, draft)
          : await actions.createBottle(draft.fields, await keepUnsentPhoto(draft));

        haptics.playSuccess();
        setSavedBottleId(bottleId);
        if (!draft.scansNext) {
          showSnackbar({
            message: `Added ${formatWineTitle(draft.fields)}`,
            action: { label: "View", onPress: () => router.push(`/bottles/${bottleId}`) },
          });
        }
        onSaved(bottleId);
      }),

    editBottle: ({ bottle, photoUri }, draft, onSaved) =>
      runCommand(async (actions) => {
        if (!requireCapacity(draft.fields.quantity - bottle.quantity)) return;
        const changedFields = getChangedFields(bottle, draft.fields);
        const isPhotoChanged = draft.photoUri !== photoUri;
        // Sent even if the key is null now, because a queued upload is about to set it.
        if (isPhotoChanged && draft.photoUri === null) changedFields.labelImageKey = null;
        // The previous photo stays until its replacement has been uploaded.
        if (draft.photoUri !== null) delete changedFields.labelImageKey;

        await actions.updateBottle(
          bottle,
          changedFields,
          isPhotoChanged ? await keepUnsentPhoto(draft) : null,
        );
        setSavedBottleId(bottle.id);
        await onSaved();
      }),

    reportInvalidFields(values) {
      const fieldNames = Object.keys(
        parseFormValues(values).errors ?? {},
      ) as (keyof BottleFields)[];
      showSnackbar({
        message: `Before saving, check: ${fieldNames.map((fieldName) => FIELD_LABELS[fieldName]).join(", ")}`,
      });
    },
  };
}
