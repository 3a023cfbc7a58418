import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { mergeClassNames } from "@/lib/class-names";
import { Text } from "./Text";

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role="tablist"
      className={mergeClassNames(
        "flex-row overflow-hidden rounded-full border border-outline",
        className,
      )}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={mergeClassNames(
              "min-h-11 flex-1 items-center justify-center border-outline px-2 active:opacity-70",
              index > 0 && "border-l",
              isSelected && "bg-primary-container",
            )}
          >
            <Text
              variant="label"
              maxFontSizeMultiplier={1.3}
              className={mergeClassNames("text-center", isSelected && "text-on-primary-container")}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
