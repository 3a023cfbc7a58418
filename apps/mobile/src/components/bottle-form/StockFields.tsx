import { getCountryName, listCountries } from "@corkwell/domain/countries";
import { MAX_QUANTITY } from "@corkwell/schemas/bottles";
import { useState } from "react";
import { PlacePicker } from "@/components/cellar/PlacePicker";
import { FieldRow } from "@/components/ui/FieldRow";
import type { PickerOption } from "@/components/ui/PickerSheet";
import { Stepper } from "@/components/ui/Stepper";
import { withForm } from "@/hooks/use-app-form";
import { BOTTLE_FORM_OPTIONS } from "@/lib/bottle-form/bottle-form-options";
import { FIELD_LABELS } from "@/lib/bottle-form/field-labels";
import { formatVolume } from "@/lib/cellar/wine-text";
import { CurrencyButton } from "./CurrencyButton";
import { getFieldProps, SECTION_PROPS } from "./field-review";
import { OptionField } from "./OptionField";

const SIZE_NAMES = {
  187: "Quarter",
  375: "Half",
  500: "Half litre",
  620: "Clavelin",
  750: "Standard",
  1000: "Litre",
  1500: "Magnum",
  3000: "Double magnum",
  6000: "Imperial",
};
const SIZE_OPTIONS = Object.entries(SIZE_NAMES).map(([volumeMl, description]) => ({
  value: Number(volumeMl),
  label: formatVolume(Number(volumeMl)),
  description,
}));

function listCountryOptions(): PickerOption<string>[] {
  return [
    { value: "", label: "Not sure" },
    ...listCountries().map(({ code, name }) => ({ value: code, label: name })),
  ];
}

export const StockFields = withForm({
  ...BOTTLE_FORM_OPTIONS,
  props: SECTION_PROPS,
  render: function StockFields({ form, uncertainFields }) {
    const [countryOptions] = useState(listCountryOptions);
    return (
      <>
        <FieldRow>
          <form.Field name="placeId">
            {(field) => <PlacePicker value={field.state.value} onChange={field.handleChange} />}
          </form.Field>
          <form.Field name="quantity">
            {(field) => (
              <Stepper
                label={FIELD_LABELS.quantity}
                value={field.state.value}
                onChange={field.handleChange}
                max={MAX_QUANTITY}
              />
            )}
          </form.Field>
        </FieldRow>
        <FieldRow>
          <form.AppField name="bin">
            {(field) => (
              <field.TextField
                label={FIELD_LABELS.bin}
                placeholder="Shelf or slot"
                autoCorrect={false}
              />
            )}
          </form.AppField>
          <form.AppField name="pricePaid">
            {(field) => (
              <field.TextField
                label={FIELD_LABELS.pricePaid}
                placeholder="Each"
                inputMode="decimal"

                trailing={
                  <form.Field name="currency">
                    {(currencyField) => (
                      <CurrencyButton
                        currency={currencyField.state.value}
                        onChange={currencyField.handleChange}
                      />
                    )}
                  </form.Field>
                }
              />
            )}
          </form.AppField>
        </FieldRow>
        <FieldRow>
          <form.Field name="country">
            {(field) => (
              <OptionField
                {...getFieldProps(field, uncertainFields)}
                options={countryOptions}
                value={field.state.value}
                valueText={getCountryName(field.state.value)}
                onChange={field.handleChange}
              />
            )}
          </form.Field>
          <form.Field name="volumeMl">
            {(field) => (
              <OptionField
                label={FIELD_LABELS.volumeMl}
                options={SIZE_OPTIONS}
                value={field.state.value}
                valueText={formatVolume(field.state.value)}
                onChange={field.handleChange}
              />
            )}
          </form.Field>
        </FieldRow>
        <form.AppField name="notes">
          {(field) => (
            <field.TextField
              label={FIELD_LABELS.notes}
              placeholder="Where it’s from, or what it’s for"
              multiline
            />
          )}
        </form.AppField>
      </>
    );
  },
});
