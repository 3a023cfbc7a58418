import { withForm } from "@/hooks/use-app-form";
import { BOTTLE_FORM_OPTIONS } from "@/lib/bottle-form/bottle-form-options";
import type { FieldName } from "./field-review";
import { PhotoCard } from "./PhotoCard";
import { StockFields } from "./StockFields";
import { WindowFields } from "./WindowFields";
import { WineFields } from "./WineFields";

interface BottleFormFieldsProps {
  /** Present if the form was filled by a label scan. */
  scan?: { uncertainFields: readonly FieldName[]; onRetake(): void };
}

export const BottleFormFields = withForm({
  ...BOTTLE_FORM_OPTIONS,
  props: {} as BottleFormFieldsProps,
  render: function BottleFormFields({ form, scan }) {
    const uncertainFields = scan?.uncertainFields ?? [];

    function changePhoto(photoUri: string | null): void {
      form.setFieldValue("photoUri", photoUri);
      form.setFieldValue("labelImageKey", null);
    }

    return (
      <>
        <form.Subscribe selector={(state) => state.values}>
          {(values) => (
            <PhotoCard
              values={values}
              scan={
                scan && { uncertainFieldCount: uncertainFields.length, onRetake: scan.onRetake }
              }
              onChangePhoto={changePhoto}
            />
          )}
        </form.Subscribe>
        <WineFields form={form} uncertainFields={uncertainFields} />
        <WindowFields form={form} uncertainFields={uncertainFields} />
        <StockFields form={form} uncertainFields={uncertainFields} />
      </>
    );
  },
});
