import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { mergeClassNames } from "@/lib/class-names";
import type { QuizOption } from "@/lib/taste/quiz-questions";

const MIN_ICON_SIZE = 14;
const ICON_SIZE_STEP = 4;

interface ScaleOptionsProps<Value> {
  /** In ascending order. `icon` grows from one option to the next. */
  options: QuizOption<Value>[];
  icon: IconName;
  value: Value | null | undefined;
  onChange(value: Value): void;
}

export function ScaleOptions<Value>({
  options,
  icon,
  value,
  onChange,
}: ScaleOptionsProps<Value>): ReactNode {
  return (
    <View role="radiogroup" className="gap-2">
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.description}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            accessibilityHint={option.description}
            onPress={() => onChange(option.value)}
            className={mergeClassNames(
              "flex-row items-center gap-3 rounded-xl border p-3 active:opacity-70",
              isSelected ? "border-primary bg-primary-container" : "border-divider bg-surface",
            )}
          >
            <View className="h-11 w-11 items-center justify-center rounded-full bg-gold-container">
              <Icon name={icon} size={MIN_ICON_SIZE + index * ICON_SIZE_STEP} color="gold" />
            </View>
            <View className="flex-1">
              <Text variant="subheading">{option.label}</Text>
              <Text variant="secondary">{option.description}</Text>
            </View>
            <Icon
              name={isSelected ? "check-circle" : "circle-outline"}
              size={22}
              color={isSelected ? "primary" : "outline"}
            />
          </Pressable>
        );
      })}
    </View>
  );
}
