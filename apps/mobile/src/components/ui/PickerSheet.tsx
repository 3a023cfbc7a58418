import { normalizeText } from "@corkwell/domain/text";
import { useState, type ReactNode } from "react";
import { FlatList, Pressable, View } from "react-native";
import { mergeClassNames } from "@/lib/class-names";
import { BottomSheet } from "./BottomSheet";
import { Icon } from "./Icon";
import { SearchField } from "./SearchField";
import { Text } from "./Text";

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

export interface PickerOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionListProps<Value> {
  options: readonly PickerOption<Value>[];
  value?: NoInfer<Value> | null;
  onSelect(value: NoInfer<Value>): void;
}

function filterOptions<Value>(
  options: readonly PickerOption<Value>[],
  query: string,
): readonly PickerOption<Value>[] {
  const normalizedQuery = normalizeText(query);
  if (!normalizedQuery) return options;
  return options.filter(({ label, description = "" }) =>
    normalizeText(`${label} ${description}`).includes(normalizedQuery),
  );
}

function OptionList<Value>({ options, value, onSelect }: OptionListProps<Value>): ReactNode {
  const [query, setQuery] = useState("");
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  return (
    <View className={mergeClassNames("shrink gap-2", isSearchable && "h-[520px]")}>
      {isSearchable && (
        <SearchField placeholder="Search" value={query} onChangeText={setQuery} className="mx-4" />
      )}
      <FlatList
        data={filterOptions(options, query)}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-2 pb-4"
        ListEmptyComponent={
          <Text className="p-6 text-center text-muted">
            {query ? `Nothing matches “${query}”.` : "Nothing to choose from yet."}
          </Text>
        }
        renderItem={({ item: option }) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(option.value)}
              className={mergeClassNames(
                "min-h-12 flex-row items-center gap-3 rounded-xl px-3 py-2 active:opacity-60",
                isSelected && "bg-primary-container",
              )}
            >
              <View className="flex-1">
                <Text variant={isSelected ? "strong" : "body"}>{option.label}</Text>
                {option.description ? <Text variant="secondary">{option.description}</Text> : null}
              </View>
              {isSelected && <Icon name="check" size={20} color="primary" />}
            </Pressable>
          );
        }}
      />
    </View>
  );
}

interface PickerSheetProps<Value> extends OptionListProps<Value> {
  visible: boolean;
  title: string;
  onClose(): void;
  footer?: ReactNode;
}

/** A single-choice list in a sheet, which closes after a selection. */
export function PickerSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  ...sheetProps
}: PickerSheetProps<Value>): ReactNode {
  function selectValue(selectedValue: Value): void {
    sheetProps.onClose();
    onSelect(selectedValue);
  }

  return (
    <BottomSheet scroll={false} {...sheetProps}>
      <OptionList options={options} value={value} onSelect={selectValue} />
    </BottomSheet>
  );
}
