import type { ReactNode } from "react";
import { View } from "react-native";
import { mergeClassNames } from "@/lib/class-names";

interface StepIndicatorProps {
  stepIndex: number;
  stepCount: number;
}

export function StepIndicator({ stepIndex, stepCount }: StepIndicatorProps): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
      className="flex-1 flex-row gap-1"
    >
      {Array.from({ length: stepCount }, (_item, index) => (
        <View
          key={index}
          className={mergeClassNames(
            "h-1 flex-1 rounded-full",
            index <= stepIndex ? "bg-primary" : "bg-divider",
          )}
        />
      ))}
    </View>
  );
}
