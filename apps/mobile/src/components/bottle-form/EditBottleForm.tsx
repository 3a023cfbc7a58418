import { formatVintage } from "@corkwell/domain/wine";
import type { Bottle } from "@corkwell/schemas/bottles";
import { useStore } from "@tanstack/react-form";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useAppForm } from "@/hooks/use-app-form";
import { useBottleSubmission } from "@/hooks/use-bottle-submission";
import { useCellarSync, usePendingPhotoUri } from "@/hooks/use-cellar";
import { useDeleteBottle } from "@/hooks/use-delete-bottle";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { BOTTLE_FORM_OPTIONS } from "@/lib/bottle-form/bottle-form-options";
import {
  createFormValues,
  parseFormValues,
  type BottleFormValues,
} from "@/lib/bottle-form/bottle-form-values";
import { navigateBack } from "@/lib/navigation";
import { getTypedFields, type Refusal } from "@/lib/sync/refusals";
import { BottleFormFields } from "./BottleFormFields";

interface EditBottleFormProps {
  bottle: Bottle;
  /** A refused edit whose values the form starts with, and which a save replaces. */
  refusal: Refusal | undefined;
}

export function EditBottleForm({ bottle, refusal }: EditBottleFormProps): ReactNode {
  const { discardEntries } = useCellarSync();
  const { editBottle, reportInvalidFields } = useBottleSubmission();
  const deleteBottle = useDeleteBottle();
  const photoUri = usePendingPhotoUri(bottle.id) ?? null;
  // Changes are measured against the row as the form opened, not as later syncs leave it.
  const [original] = useState({ bottle, photoUri });
  const [defaultValues] = useState((): BottleFormValues => {
    const fields = { ...bottle, ...(refusal && getTypedFields(refusal)) };
    return {
      ...createFormValues(fields, bottle.currency),
      vintage: formatVintage(fields.vintage),
      photoUri,
    };
  });

  const form = useAppForm({
    ...BOTTLE_FORM_OPTIONS,
    defaultValues,
    onSubmitInvalid: ({ value }) => reportInvalidFields(value),
    async onSubmit({ value }) {
      const { fields } = parseFormValues(value);
      if (fields) await editBottle(original, { fields, photoUri: value.photoUri }, handleSaved);
    },
  });
  const allowLeaving = useDiscardGuard(useStore(form.store, (state) => !state.isDefaultValue));

  async function handleSaved(): Promise<void> {
    allowLeaving();
    navigateBack();
    if (refusal) await discardEntries(refusal.entries);
  }

  function handleDeleted(): void {
    allowLeaving();
    router.dismissTo("/");
  }

  return (
    <Screen
      header={<StackHeader icon="close" title="Edit bottle" />}
      offlineMessage={null}
      footer={<Button label="Save" onPress={() => form.handleSubmit()} className="flex-1" />}
    >
      <BottleFormFields form={form} />
      <ListGroup className="mt-2">
        <ListRow
          icon="trash-can-outline"
          title="Delete this wine"
          destructive
          onPress={() => deleteBottle(bottle, handleDeleted)}
        />
      </ListGroup>
    </Screen>
  );
}
