import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { mergeClassNames } from "@/lib/class-names";

const VARIANT_CLASS_NAMES = {
  display: "font-serif text-3xl text-foreground",
  title: "font-serif text-2xl text-foreground",
  heading: "font-serif text-xl text-foreground",
  subheading: "font-serif text-lg text-foreground",
  body: "font-sans text-base text-foreground",
  strong: "font-semibold text-base text-foreground",
  label: "font-semibold text-sm text-foreground",
  secondary: "font-sans text-sm text-muted",
  caption: "font-sans text-xs text-muted",
  overline: "font-semibold text-xs uppercase tracking-[1px] text-gold",
};

type TextVariant = keyof typeof VARIANT_CLASS_NAMES;

/** Large variants scale less with the system text size, as the platforms' own titles do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.3,
  heading: 1.5,
  subheading: 1.4,
  overline: 1.5,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
}

export function Text({ variant = "body", className, ...textProps }: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      className={mergeClassNames(VARIANT_CLASS_NAMES[variant], className)}
      {...textProps}
    />
  );
}
