import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, type ViewProps } from "react-native";
import { mergeClassNames } from "@/lib/class-names";
import { ThemeScope } from "@/theme/ThemeScope";
import { HERO_GRADIENT } from "@/theme/tokens";

/** A card with the brand gradient. Its content uses the hero palette. */
export function HeroCard({ className, children, ...viewProps }: ViewProps): ReactNode {
  return (
    <ThemeScope
      palette="hero"
      className={mergeClassNames("overflow-hidden rounded-hero p-5", className)}
      {...viewProps}
    >
      <LinearGradient
        colors={HERO_GRADIENT}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </ThemeScope>
  );
}
