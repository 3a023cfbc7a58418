import { identifyWine } from "@corkwell/sommelier/wine/identify-wine";
import { suggestProducers, suggestRegions } from "@corkwell/sommelier/wine/suggestions";
import { useState, type ReactNode } from "react";
import { Chip } from "@/components/ui/Chip";
import { FieldRow } from "@/components/ui/FieldRow";
import { withForm } from "@/hooks/use-app-form";
import { BOTTLE_FORM_OPTIONS } from "@/lib/bottle-form/bottle-form-options";
import { isNonVintageText } from "@/lib/bottle-form/bottle-form-values";
import { ColourField } from "./ColourField";
import { getFieldProps, SECTION_PROPS } from "./field-review";
import { GrapesField } from "./GrapesField";
import { SuggestionChips } from "./SuggestionChips";

const PROPER_NAME_INPUT_PROPS = { autoCapitalize: "words", autoCorrect: false } as const;
const SUGGESTION_SOURCES = { producer: suggestProducers, region: suggestRegions };
type SuggestedField = keyof typeof SUGGESTION_SOURCES;

export const WineFields = withForm({
  ...BOTTLE_FORM_OPTIONS,
  props: SECTION_PROPS,
  render: function WineFields({ form, uncertainFields }) {
    const [queries, setQueries] = useState<Partial<Record<SuggestedField, string>>>({});

    /** Also fills the country and colour that follow from `name`, where they are still empty. */
    function selectSuggestion(fieldName: SuggestedField, name: string): void {
      setQueries({});
      form.setFieldValue(fieldName, name);
      const { values } = form.state;
      const { country, colour } = identifyWine({ ...values, vintage: null });
      if (country && values.country === "") form.setFieldValue("country", country);
      if (colour && values.colour === null && fieldName === "region")
        form.setFieldValue("colour", colour);
    }

    const renderSuggestions = (fieldName: SuggestedField): ReactNode => (
      <SuggestionChips
        query={queries[fieldName] ?? ""}
        suggestNames={(query) => SUGGESTION_SOURCES[fieldName](query).map(({ name }) => name)}
        onSelect={(name) => selectSuggestion(fieldName, name)}
      />
    );

    return (
      <>
        <form.AppField name="producer">
          {(field) => (
            <field.TextField
              {...getFieldProps(field, uncertainFields)}
              {...PROPER_NAME_INPUT_PROPS}
              onChangeText={(producer) => setQueries({ producer })}
            />
          )}
        </form.AppField>
        {renderSuggestions("producer")}
        <form.AppField name="name">
          {(field) => (
            <field.TextField
              {...getFieldProps(field, uncertainFields)}
              {...PROPER_NAME_INPUT_PROPS}
              onChangeText={() => setQueries({})}
            />
          )}
        </form.AppField>
        <FieldRow>
          <form.AppField name="vintage">
            {(field) => {
              const isNonVintage = isNonVintageText(field.state.value);
              return (
                <field.TextField
                  {...getFieldProps(field, uncertainFields)}
                  inputMode="numeric"
                  placeholder="Year"
                  selectTextOnFocus

                  trailing={
                    <Chip
                      role="checkbox"
                      label="NV"
                      accessibilityLabel="NV, no year"
                      selected={isNonVintage}
                      onPress={() => field.handleChange(isNonVintage ? "" : "NV")}
                      className="-mr-1"
                    />
                  }
                />
              );
            }}
          </form.AppField>
          <form.AppField name="region">
            {(field) => (
              <field.TextField
                {...getFieldProps(field, uncertainFields)}
                {...PROPER_NAME_INPUT_PROPS}
                onChangeText={(region) => setQueries({ region })}
              />
            )}
          </form.AppField>
        </FieldRow>
        {renderSuggestions("region")}
        <form.Field name="colour">
          {(field) => (
            <ColourField
              {...getFieldProps(field, uncertainFields)}
              value={field.state.value}
              onChange={field.handleChange}
            />
          )}
        </form.Field>
        <form.Field name="grapes">
          {(field) => (
            <form.Field name="typedGrapes">
              {(typedField) => (
                <GrapesField
                  {...getFieldProps(field, uncertainFields)}
                  grapes={field.state.value}
                  typedText={typedField.state.value}
                  onChangeGrapes={field.handleChange}
                  onChangeText={typedField.handleChange}
                />
              )}
            </form.Field>
          )}
        </form.Field>
      </>
    );
  },
});
