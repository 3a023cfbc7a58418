import { useStore } from "@tanstack/react-form";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { FieldRow } from "@/components/ui/FieldRow";
import { Text } from "@/components/ui/Text";
import { withForm } from "@/hooks/use-app-form";
import { BOTTLE_FORM_OPTIONS } from "@/lib/bottle-form/bottle-form-options";
import { suggestFormWindow, WINDOW_FIELDS } from "@/lib/bottle-form/window-suggestion";
import { getFieldProps, SECTION_PROPS } from "./field-review";

export const WindowFields = withForm({
  ...BOTTLE_FORM_OPTIONS,
  props: SECTION_PROPS,
  render: function WindowFields({ form, uncertainFields }) {
    const values = useStore(form.store, (state) => state.values);
    const suggestion = suggestFormWindow(values);

    return (
      <View className="gap-1">
        <FieldRow>
          {WINDOW_FIELDS.map((fieldName) => (
            <form.AppField key={fieldName} name={fieldName}>
              {(field) => (
                <field.TextField
                  {...getFieldProps(field, uncertainFields)}
                  inputMode="numeric"
                  placeholder="Year"
                />
              )}
            </form.AppField>
          ))}
        </FieldRow>
        {suggestion && (
          <View className="flex-row flex-wrap items-center pl-1">
            <Text variant="caption" className="shrink grow basis-40">
              {suggestion.reason}
            </Text>
            {WINDOW_FIELDS.some((fieldName) => values[fieldName] !== suggestion[fieldName]) && (
              <Button
                variant="text"
                size="small"
                label={`Use ${suggestion.windowFrom}–${suggestion.windowTo}`}
                onPress={() =>
                  WINDOW_FIELDS.forEach((fieldName) =>
                    form.setFieldValue(fieldName, suggestion[fieldName]),
                  )
                }
                className="-mr-2"
              />
            )}
          </View>
        )}
      </View>
    );
  },
});
