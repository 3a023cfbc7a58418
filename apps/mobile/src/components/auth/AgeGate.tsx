import { getCountryName, listCountries } from "@corkwell/domain/countries";
import { getDrinkingAge, isOfDrinkingAge } from "@corkwell/domain/drinking-age";
import { countrySchema } from "@corkwell/schemas/common";
import { lightFormat } from "date-fns/lightFormat";
import { router } from "expo-router";
import { useRef, useState, type ReactNode } from "react";
import { View, type TextInput } from "react-native";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { PickerSheet } from "@/components/ui/PickerSheet";
import { Screen } from "@/components/ui/Screen";
import { SelectField } from "@/components/ui/SelectField";
import { Text } from "@/components/ui/Text";
import type { AgeDeclaration } from "@/contexts/AuthFlowProvider";
import { useAppForm } from "@/hooks/use-app-form";
import { parseBirthDate } from "@/lib/auth/birth-date";
import { getDeviceCountry } from "@/lib/locale";
import { AuthScreen } from "./AuthScreen";

const COUNTRY_OPTIONS = listCountries().map(({ code, name }) => ({ value: code, label: name }));

function UnderageNotice({ drinkingAge }: { drinkingAge: number }): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="timer-sand"
        title="Not just yet"
        message={`You need to be ${drinkingAge} or older to use Corkwell where you live. We haven’t kept your date of birth.`}
      >
        <Button
          variant="tonal"
          label="Back to the start"
          onPress={() => router.dismissTo("/welcome")}
        />
      </EmptyState>
    </Screen>
  );
}

/** Calls `onPass` for an adult. The birth date of an underage person is discarded. */
export function AgeGate({ onPass }: { onPass(declaration: AgeDeclaration): void }): ReactNode {
  const [unmetDrinkingAge, setUnmetDrinkingAge] = useState<number | null>(null);
  const [isDateInvalid, setIsDateInvalid] = useState(false);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const monthInput = useRef<TextInput>(null);
  const yearInput = useRef<TextInput>(null);
  const form = useAppForm({
    defaultValues: { day: "", month: "", year: "", country: getDeviceCountry() },
    listeners: { onChange: () => setIsDateInvalid(false) },
    onSubmit({ value: { country, ...dateFields }, formApi }) {
      const localDate = lightFormat(new Date(), "yyyy-MM-dd");
      const birthDate = parseBirthDate(dateFields, localDate);
      if (!birthDate) return setIsDateInvalid(true);
      if (isOfDrinkingAge(birthDate, country, localDate)) return onPass({ birthDate, country });
      formApi.reset();
      setUnmetDrinkingAge(getDrinkingAge(country));
    },
  });

  if (unmetDrinkingAge) return <UnderageNotice drinkingAge={unmetDrinkingAge} />;
  return (
    <form.AppForm>
      <AuthScreen
        title="First, your age"
        description="Corkwell is for adults of legal drinking age, and that depends on where you live."
        footer={<form.SubmitButton label="Continue" className="flex-1" />}
      >
        <Text variant="strong">Date of birth</Text>
        <View className="flex-row gap-3">
          <form.AppField name="day">
            {(field) => (
              <field.TextField
                label="Day"
                placeholder="DD"
                inputMode="numeric"
                maxLength={2}
                onChangeText={(text) => text.length === 2 && monthInput.current?.focus()}
                className="flex-[3]"
              />
            )}
          </form.AppField>
          <form.AppField name="month">
            {(field) => (
              <field.TextField
                ref={monthInput}
                label="Month"
                placeholder="MM"
                inputMode="numeric"
                maxLength={2}
                onChangeText={(text) => text.length === 2 && yearInput.current?.focus()}
                className="flex-[3]"
              />
            )}
          </form.AppField>
          <form.AppField name="year">
            {(field) => (
              <field.TextField
                ref={yearInput}
                label="Year"
                placeholder="YYYY"
                inputMode="numeric"
                maxLength={4}
                className="flex-[4]"
              />
            )}
          </form.AppField>
        </View>
        {isDateInvalid && (
          <Notice tone="error" message="Enter a real date, with all four digits of the year." />
        )}
        <form.Field name="country" validators={{ onChange: countrySchema }}>
          {(field) => (
            <>
              <SelectField
                label="Country"
                value={getCountryName(field.state.value)}
                error={field.state.meta.isValid ? undefined : "Choose where you live."}
                onPress={() => setIsPickerVisible(true)}
                className="mt-1"
              />
              <PickerSheet
                title="Country"
                visible={isPickerVisible}
                onClose={() => setIsPickerVisible(false)}
                options={COUNTRY_OPTIONS}
                value={field.state.value}
                onSelect={field.handleChange}
              />
            </>
          )}
        </form.Field>
        <Notice
          icon="lock-outline"
          message="We keep only the year you were born."
          className="mt-1"
        />
      </AuthScreen>
    </form.AppForm>
  );
}
