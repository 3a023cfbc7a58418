import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { mergeClassNames } from "@/lib/class-names";
import { Icon } from "./Icon";
import { Text } from "./Text";

const STATE_CLASS_NAMES = {
  idle: { outline: "border border-outline", fill: "bg-surface", label: "" },
  focused: {
    outline: "border-2 border-primary",
    fill: "bg-surface",
    label: "font-semibold text-primary",
  },
  review: {
    outline: "border-2 border-gold",
    fill: "bg-gold-container",
    label: "font-semibold text-gold",
  },
  invalid: {
    outline: "border-2 border-error",
    fill: "bg-surface",
    label: "font-semibold text-error",
  },
};

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  /** Highlights a value that the user should check, such as an uncertain scan result. */
  needsReview?: boolean;
  className?: string;
}

interface FieldFrameProps extends FieldProps, PropsWithChildren {
  isFocused?: boolean;
}

function getFieldState({
  error,
  needsReview,
  isFocused,
}: FieldFrameProps): keyof typeof STATE_CLASS_NAMES {
  if (error) return "invalid";
  if (needsReview) return "review";
  return isFocused ? "focused" : "idle";
}

/** The outline, label and message of a form field. `children` are laid out in a row. */
export function FieldFrame(props: FieldFrameProps): ReactNode {
  const { label, error, hint, className, children } = props;
  const state = getFieldState(props);
  const classNames = STATE_CLASS_NAMES[state];
  return (
    <View className={mergeClassNames("gap-1 pt-2", className)}>
      <View className="min-h-[52px] flex-row items-center px-4">
        <View
          className={mergeClassNames(
            "absolute inset-0 rounded-lg",
            classNames.outline,
            classNames.fill,
          )}
        />
        <View className="absolute -top-3 left-3 right-2 h-6 flex-row">
          <View className="shrink justify-center px-1">
            {/* Covers the outline behind the label, whatever the color around the field. */}
            <View
              className={mergeClassNames("absolute left-0 right-0 top-3 h-1", classNames.fill)}
            />
            <Text
              variant="caption"
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
              className={classNames.label}
            >
              {state === "review" ? `${label} · please check` : label}
            </Text>
          </View>
        </View>
        {children}
        {state === "review" && <Icon name="alert-outline" size={18} color="gold" />}
      </View>
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" className="px-1 text-error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
