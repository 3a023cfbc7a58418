import { QUIZ_STYLES, type QuizStyle } from "@corkwell/domain/wine";
import { QUIZ_STYLE_DETAILS } from "@corkwell/sommelier/taste/quiz-styles";
import type { ReactNode } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { WineGlass } from "@/components/illustrations/WineGlass";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { mergeClassNames } from "@/lib/class-names";
import { toggleListItem } from "@/lib/toggle-list-item";

/** At the default text size. Larger text gives fewer columns. */
const MIN_TILE_WIDTH = 88;

interface StyleGridProps {
  value: QuizStyle[];
  onChange(value: QuizStyle[]): void;
}

export function StyleGrid({ value, onChange }: StyleGridProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-2">
      {QUIZ_STYLES.map((quizStyle) => {
        const { label, examples } = QUIZ_STYLE_DETAILS[quizStyle];
        const isSelected = value.includes(quizStyle);
        return (
          <Pressable
            key={quizStyle}
            role="checkbox"
            aria-label={label}
            aria-checked={isSelected}
            accessibilityHint={examples}
            onPress={() => onChange(toggleListItem(value, quizStyle))}
            style={{ minWidth: MIN_TILE_WIDTH * fontScale }}
            className={mergeClassNames(
              "grow basis-[30%] items-center rounded-xl border px-1 py-3 active:opacity-70",
              isSelected ? "border-primary bg-primary-container" : "border-divider bg-surface",
            )}
          >
            <WineGlass quizStyle={quizStyle} height={76} />
            <Text variant="label" className="mt-2 text-center">
              {label}
            </Text>
            <Text variant="caption" className="text-center">
              {examples.replace(", ", ",\n")}
            </Text>
            {isSelected && (
              <View className="absolute right-1.5 top-1.5">
                <Icon name="check-circle" size={20} color="primary" />
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}
