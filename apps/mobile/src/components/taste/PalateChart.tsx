import { getPalateLevel, getQuizLevel } from "@corkwell/sommelier/taste/palate-levels";
import type { Palate } from "@corkwell/sommelier/taste/types";
import { TRAITS, type Trait } from "@corkwell/sommelier/taste/wine-features";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Line, Polygon, Text as SvgText } from "react-native-svg";
import { useColors } from "@/theme/ThemeScope";
import { FONT_FAMILIES } from "@/theme/tokens";

const TRAIT_LABELS: Record<Trait, string> = {
  body: "Body",
  tannin: "Tannin",
  oak: "Oak",
  sweetness: "Sweetness",
  acidity: "Freshness",
};

const GRID_LEVELS = [1, 2, 3, 4, 5];
const RADIUS_PER_LEVEL = 19;
/** Labels lie on an ellipse, because they are wider than they are high. */
const LABEL_LEVELS = { horizontal: 7.3, vertical: 5.8 };
const LABEL_FONT_SIZE = 13;

function getPoint(trait: Trait, level: number): { x: number; y: number } {
  const angle = (2 * Math.PI * TRAITS.indexOf(trait)) / TRAITS.length;
  const radius = level * RADIUS_PER_LEVEL;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

function formatPolygon(getLevel: (trait: Trait) => number): string {
  return TRAITS.map((trait) => getPoint(trait, getLevel(trait)))
    .map((point) => `${point.x},${point.y}`)
    .join(" ");
}

interface PalateChartProps {
  palate: Palate;
  /** Adds a dashed outline of the quiz answers alone. */
  showsQuizOutline: boolean;
}

/** A radar chart of the preferred level of each trait. */
export function PalateChart({ palate, showsQuizOutline }: PalateChartProps): ReactNode {
  const colors = useColors();
  const description = TRAITS.map(
    (trait) => `${TRAIT_LABELS[trait]} ${Math.round(getPalateLevel(palate, trait))} of 5`,
  ).join(", ");

  return (
    <View accessible role="img" aria-label={description} className="-mx-3">
      <Svg width="100%" height={232} viewBox="-166 -126 332 232">
        {GRID_LEVELS.map((level) => (
          <Polygon
            key={level}
            points={formatPolygon(() => level)}
            fill="none"
            stroke={colors.divider}
            strokeOpacity={0.7}
          />
        ))}
        <Polygon
          points={formatPolygon((trait) => getPalateLevel(palate, trait))}
          fill={colors.gold}
          fillOpacity={0.3}
          stroke={colors.gold}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {showsQuizOutline && (
          <Polygon
            points={formatPolygon((trait) => getQuizLevel(palate, trait))}
            fill="none"
            stroke={colors.foreground}
            strokeDasharray="3 4"
          />
        )}
        {TRAITS.map((trait) => {
          const axisEnd = getPoint(trait, GRID_LEVELS.length);
          const marker = getPoint(trait, getPalateLevel(palate, trait));
          return (
            <G key={trait}>
              <Line x2={axisEnd.x} y2={axisEnd.y} stroke={colors.divider} strokeOpacity={0.7} />
              <Circle cx={marker.x} cy={marker.y} r={4} fill={colors.gold} />
              <SvgText
                x={getPoint(trait, LABEL_LEVELS.horizontal).x}
                y={getPoint(trait, LABEL_LEVELS.vertical).y + LABEL_FONT_SIZE / 3}
                textAnchor="middle"
                fontFamily={FONT_FAMILIES.medium}
                fontSize={LABEL_FONT_SIZE}
                fill={colors.foreground}
              >
                {TRAIT_LABELS[trait]}
              </SvgText>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
