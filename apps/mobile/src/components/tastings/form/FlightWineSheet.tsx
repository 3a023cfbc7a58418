import { MIN_VINTAGE, vintageSchema, wineSummarySchema } from "@corkwell/schemas/common";
import { revalidateLogic } from "@tanstack/react-form";
import type { ReactNode } from "react";
import { View } from "react-native";
import { z } from "zod";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { LabelArt } from "@/components/ui/LabelArt";
import { Text } from "@/components/ui/Text";
import { useConfirm } from "@/contexts/ConfirmProvider";
import { useAppForm } from "@/hooks/use-app-form";
import { parseVintage } from "@/lib/bottle-form/bottle-form-values";
import type { FlightEntry } from "@/lib/tastings/tasting-form-values";

const MAX_TEXT_LENGTH = wineSummarySchema.shape.name.maxLength ?? undefined;

const wineFieldsSchema = wineSummarySchema
  .pick({ name: true, producer: true, region: true })
  .extend({ vintage: z.string().transform(parseVintage).pipe(vintageSchema) });

interface FlightWineSheetProps {
  entry: FlightEntry;
  isNew: boolean;
  /** The outcome of a label scan, shown beside the photo. */
  scanMessage?: string;
  onSave(entry: FlightEntry): void;
  onClose(): void;
}

export function FlightWineSheet({
  entry,
  isNew,
  scanMessage,
  onSave,
  onClose,
}: FlightWineSheetProps): ReactNode {
  const confirm = useConfirm();
  const { name, producer, region, vintage } = entry;
  const form = useAppForm({
    defaultValues: { name, producer, region, vintage: String(vintage ?? "") },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: wineFieldsSchema },
    onSubmit({ value }) {
      const fields = wineFieldsSchema.parse(value);
      // The server infers the colour again, because a new name may be a different wine.
      const isRenamed = entry.bottleId === null && !isNew && fields.name !== name;
      onSave({ ...entry, ...fields, colour: isRenamed ? null : entry.colour });
    },
  });

  async function confirmClose(): Promise<void> {
    const canClose =
      form.state.isDefaultValue ||
      (await confirm({
        title: "Discard what you typed?",
        message: "It hasn’t been saved to the flight.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        destructive: true,
      }));
    if (canClose) onClose();
  }

  return (
    <BottomSheet
      visible
      title={isNew ? "Add a wine" : "Edit wine"}
      onClose={confirmClose}
      footer={
        <form.AppForm>
          <form.SubmitButton label={isNew ? "Add to flight" : "Done"} className="flex-1" />
        </form.AppForm>
      }
    >
      {scanMessage ? (
        <View className="flex-row items-center gap-3">
          {entry.labelImageKey ? <LabelArt wine={entry} /> : null}
          <Text role="alert" className="flex-1 text-muted">
            {scanMessage}
          </Text>
        </View>
      ) : null}
      <form.AppField name="name">
        {(field) => (
          <field.TextField
            label="Wine name"
            placeholder="e.g. Barolo Castiglione"
            autoCapitalize="words"
            autoCorrect={false}
            maxLength={MAX_TEXT_LENGTH}
            invalidMessage="What is this wine called?"
          />
        )}
      </form.AppField>
      <form.AppField name="producer">
        {(field) => (
          <field.TextField
            label="Producer"
            autoCapitalize="words"
            autoCorrect={false}
            maxLength={MAX_TEXT_LENGTH}
          />
        )}
      </form.AppField>
      <View className="flex-row items-start gap-3">
        <form.AppField name="vintage">
          {(field) => (
            <field.TextField
              label="Vintage"
              placeholder="NV"
              keyboardType="number-pad"
              invalidMessage={`Use a year from ${MIN_VINTAGE} to ${new Date().getFullYear()}, or leave it empty.`}
              className="flex-1"
            />
          )}
        </form.AppField>
        <form.AppField name="region">
          {(field) => (
            <field.TextField
              label="Region"
              autoCapitalize="words"
              maxLength={MAX_TEXT_LENGTH}
              className="flex-1"
            />
          )}
        </form.AppField>
      </View>
    </BottomSheet>
  );
}
