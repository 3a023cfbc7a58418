import type { ReactNode } from "react";
import { Pressable, View, type ViewProps } from "react-native";
import { mergeClassNames } from "@/lib/class-names";
import { CARD_SHADOW } from "@/theme/tokens";

interface CardProps extends ViewProps {
  onPress?(): void;
}

export function Card({ onPress, className, style, ...viewProps }: CardProps): ReactNode {
  const cardProps = {
    className: mergeClassNames(
      "rounded-xl bg-surface p-4",
      onPress && "active:opacity-70",
      className,
    ),
    style: [{ boxShadow: CARD_SHADOW }, style],
    ...viewProps,
  };
  if (!onPress) return <View {...cardProps} />;
  return <Pressable role="button" onPress={() => onPress()} {...cardProps} />;
}
