import { MAX_TASTING_NAME_LENGTH } from "@corkwell/domain/tastings/limits";
import { tastingInputSchema, type Tasting, type TastingInput } from "@corkwell/schemas/tastings";
import { revalidateLogic, useStore } from "@tanstack/react-form";
import { useState, type ReactNode } from "react";
import { Switch } from "react-native-paper";
import { PlacePicker } from "@/components/cellar/PlacePicker";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useAppForm } from "@/hooks/use-app-form";
import { useCellarSync } from "@/hooks/use-cellar";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useTastingMutation } from "@/hooks/use-tastings";
import type { ApiClient } from "@/lib/api/client";
import { tastingFormSchema, type TastingFormValues } from "@/lib/tastings/tasting-form-values";
import { FlightEditor } from "./FlightEditor";
import { StartFields } from "./StartFields";

interface TastingFormProps {
  title: string;
  submitLabel: string;
  createInitialValues(): TastingFormValues;
  saveTasting(api: ApiClient, input: TastingInput): Promise<Tasting>;
  onSaved(tasting: Tasting): void;
}

export function TastingForm({
  title,
  submitLabel,
  createInitialValues,
  saveTasting,
  onSaved,
}: TastingFormProps): ReactNode {
  const { syncNow } = useCellarSync();
  const [defaultValues] = useState(createInitialValues);
  const saving = useTastingMutation(async (api, values: TastingFormValues) => {
    // A place or bottle that was just added is still in the cellar's queue.
    await syncNow();
    return saveTasting(api, tastingInputSchema.parse(values));
  });
  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: tastingFormSchema },
    onSubmit: ({ value }) => saving.mutate(value, { onSuccess: leaveForm }),
  });
  const allowLeaving = useDiscardGuard(useStore(form.store, (state) => !state.isDefaultValue));

  function leaveForm(tasting: Tasting): void {
    allowLeaving();
    onSaved(tasting);
  }

  return (
    <Screen
      header={<StackHeader icon="close" title={title} />}
      offlineMessage="You’re offline. Saving a tasting needs a connection."
      footer={
        <form.AppForm>
          <form.SubmitButton label={submitLabel} loading={saving.isPending} className="flex-1" />
        </form.AppForm>
      }
    >
      <form.AppField name="name">
        {(field) => (
          <field.TextField
            label="Tasting name"
            placeholder="e.g. Piedmont night"
            maxLength={MAX_TASTING_NAME_LENGTH}
            invalidMessage="Give your tasting a name."
          />
        )}
      </form.AppField>
      <form.Field name="startsAt">
        {(field) => <StartFields value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      <form.Field name="placeId">
        {(field) => <PlacePicker value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      <form.Field name="blind">
        {(field) => (
          <ListGroup className="my-1">
            <ListRow
              icon="eye-off-outline"
              title="Taste blind"
              description="Names and labels stay hidden until you reveal each wine."
              trailing={
                <Switch
                  accessibilityLabel="Taste blind"
                  value={field.state.value}
                  onValueChange={field.handleChange}
                />
              }
            />
          </ListGroup>
        )}
      </form.Field>
      <form.Field name="wines">
        {(field) => (
          <FlightEditor
            entries={field.state.value}
            hasError={!field.state.meta.isValid}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
    </Screen>
  );
}
