import { isSameWine } from "@corkwell/domain/cellar-stock";
import { formatWineTitle } from "@corkwell/domain/wine";
import { MAX_QUANTITY, type Bottle } from "@corkwell/schemas/bottles";
import { useStore } from "@tanstack/react-form";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useUser } from "@/hooks/use-account";
import { useAppForm } from "@/hooks/use-app-form";
import { useBottleSubmission, type BottleDraft } from "@/hooks/use-bottle-submission";
import { useBottles } from "@/hooks/use-cellar";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { BOTTLE_FORM_OPTIONS } from "@/lib/bottle-form/bottle-form-options";
import {
  createFormValues,
  parseFormValues,
  type BottleFormValues,
} from "@/lib/bottle-form/bottle-form-values";
import type { BottleFormPrefill } from "@/lib/bottle-form/open-bottle-form";
import {
  suggestFormWindow,
  WINDOW_FIELDS,
  WINDOW_SOURCE_FIELDS,
} from "@/lib/bottle-form/window-suggestion";
import { navigateBack } from "@/lib/navigation";
import { BottleFormFields } from "./BottleFormFields";
import { ExistingWineSheet } from "./ExistingWineSheet";
import { listUncertainFields } from "./field-review";
import { FormNotice } from "./FormNotice";
import { findRecentPlaceId } from "./recent-place";

interface Submission extends BottleDraft {
  scansNext: boolean;
  existingBottles: Bottle[];
}

function createInitialValues(prefill: BottleFormPrefill, currency: string): BottleFormValues {
  const values = createFormValues(prefill.fields ?? {}, currency);
  const hasWindow = WINDOW_FIELDS.some((fieldName) => values[fieldName] !== "");
  const { windowFrom, windowTo } = (hasWindow ? null : suggestFormWindow(values)) ?? values;
  return {
    ...values,
    windowFrom,
    windowTo,
    labelImageKey: prefill.labelImageKey ?? values.labelImageKey,
    photoUri: prefill.photoUri ?? null,
    aiFilled: values.aiFilled || prefill.confidences !== undefined,
  };
}

function openScanner(savedTitle?: string): void {
  router.replace({ pathname: "/scan", params: { savedTitle } });
}

export function NewBottleForm({ prefill }: { prefill: BottleFormPrefill }): ReactNode {
  const { currency } = useUser();
  const bottles = useBottles();
  const { addBottle, reportInvalidFields } = useBottleSubmission();
  const [defaultValues] = useState(() => ({
    ...createInitialValues(prefill, currency),
    placeId: prefill.fields?.placeId ?? findRecentPlaceId(bottles),
  }));
  const [duplicateSubmission, setDuplicateSubmission] = useState<Submission | null>(null);
  const isScanResult = prefill.confidences !== undefined;

  const form = useAppForm({
    ...BOTTLE_FORM_OPTIONS,
    defaultValues,
    listeners: {
      // The window follows the wine until the user edits the window itself.
      onChange({ formApi, fieldApi }) {
        const isWindowEdited = WINDOW_FIELDS.some(
          (fieldName) => formApi.getFieldMeta(fieldName)?.isDirty,
        );
        if (isWindowEdited || !WINDOW_SOURCE_FIELDS.includes(fieldApi.name)) return;
        const suggestion = suggestFormWindow(formApi.state.values);
        for (const fieldName of WINDOW_FIELDS) {
          formApi.setFieldValue(fieldName, suggestion?.[fieldName] ?? "", { dontUpdateMeta: true });
        }
      },
    },
    onSubmitInvalid: ({ value }) => reportInvalidFields(value),
    async onSubmit({ value, meta }) {
      const { fields } = parseFormValues(value);
      if (!fields) return;
      const existingBottles = bottles.filter(
        (bottle) => isSameWine(bottle, fields) && bottle.quantity + fields.quantity <= MAX_QUANTITY,
      );
      const submission = {
        fields,
        photoUri: value.photoUri,
        existingBottles,
        scansNext: meta.scansNext,
      };
      if (existingBottles.length > 0 && fields.quantity > 0) setDuplicateSubmission(submission);
      else await saveSubmission(submission, null);
    },
  });
  const allowLeaving = useDiscardGuard(
    useStore(form.store, (state) => isScanResult || !state.isDefaultValue),
  );

  function saveSubmission(submission: Submission, existingBottle: Bottle | null): Promise<void> {
    return addBottle(submission, existingBottle, (bottleId) => {
      setDuplicateSubmission(null);
      allowLeaving();
      if (submission.scansNext) openScanner(formatWineTitle(submission.fields));
      else navigateBack();
      prefill.onSaved?.(bottleId);
    });
  }

  function retakePhoto(): void {
    if (form.state.isDefaultValue) allowLeaving();
    openScanner();
  }

  return (
    <Screen
      header={<StackHeader icon="close" title="Add bottle" />}
      offlineMessage={null}
      footer={
        <>
          {(isScanResult || Boolean(prefill.photoUri)) && (
            <Button
              variant="tonal"
              label="Save and scan next"
              onPress={() => form.handleSubmit({ scansNext: true })}
              className="shrink"
            />
          )}
          <Button label="Save" onPress={() => form.handleSubmit()} className="grow" />
        </>
      }
    >
      {prefill.notice && <FormNotice notice={prefill.notice} onRetake={retakePhoto} />}
      <BottleFormFields
        form={form}
        scan={
          isScanResult
            ? { uncertainFields: listUncertainFields(prefill), onRetake: retakePhoto }
            : undefined
        }
      />
      {duplicateSubmission && (
        <ExistingWineSheet
          existingBottles={duplicateSubmission.existingBottles}
          addedCount={duplicateSubmission.fields.quantity}
          onSelect={(bottle) => saveSubmission(duplicateSubmission, bottle)}
          onClose={() => setDuplicateSubmission(null)}
        />
      )}
    </Screen>
  );
}
