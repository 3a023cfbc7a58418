import type { QuizStyle } from "@corkwell/domain/wine";
import type { ReactNode } from "react";
import Svg, { Circle, Ellipse, G, Path } from "react-native-svg";
import { ILLUSTRATION_COLORS, QUIZ_STYLE_COLORS } from "@/theme/illustration-colors";
import { useColors } from "@/theme/ThemeScope";

/** In view box units, with x = 0 on the stem. The bowl is widest at `surfaceY`. */
interface BowlShape {
  rimRadius: number;
  radius: number;
  rimY: number;
  surfaceY: number;
  bottomY: number;
}

const BOWL_SHAPES: Record<QuizStyle, BowlShape> = {
  "light-red": { rimRadius: 16, radius: 26, rimY: 10, surfaceY: 39, bottomY: 60 },
  "bold-red": { rimRadius: 17, radius: 23, rimY: 3, surfaceY: 36, bottomY: 62 },
  "crisp-white": { rimRadius: 13, radius: 18, rimY: 10, surfaceY: 35, bottomY: 59 },
  "rich-white": { rimRadius: 20, radius: 25, rimY: 17, surfaceY: 38, bottomY: 59 },
  "aromatic-white": { rimRadius: 11, radius: 19, rimY: 5, surfaceY: 34, bottomY: 57 },
  rose: { rimRadius: 17, radius: 20, rimY: 12, surfaceY: 34, bottomY: 59 },
  sparkling: { rimRadius: 9, radius: 11, rimY: 3, surfaceY: 19, bottomY: 67 },
  sweet: { rimRadius: 11, radius: 17, rimY: 24, surfaceY: 47, bottomY: 66 },
  fortified: { rimRadius: 10, radius: 14, rimY: 31, surfaceY: 52, bottomY: 73 },
};

const BUBBLES = [
  { cx: -3, cy: 27, r: 1.4 },
  { cx: 4, cy: 32, r: 1.2 },
  { cx: -1, cy: 39, r: 1.2 },
  { cx: 2.5, cy: 47, r: 1 },
  { cx: -1, cy: 55, r: 0.9 },
];

export function WineGlass({
  quizStyle,
  height,
}: {
  quizStyle: QuizStyle;
  height: number;
}): ReactNode {
  const { muted } = useColors();
  const { white } = ILLUSTRATION_COLORS;
  const wineColor = QUIZ_STYLE_COLORS[quizStyle];
  const { rimRadius, radius, rimY, surfaceY, bottomY } = BOWL_SHAPES[quizStyle];
  const upperControlY = rimY + (surfaceY - rimY) * 0.65;
  const lowerControlY = surfaceY + (bottomY - surfaceY) * 0.62;
  const lowerCurve = `C ${-radius} ${lowerControlY} ${-radius * 0.45} ${bottomY} 0 ${bottomY} S ${radius} ${lowerControlY} ${radius} ${surfaceY}`;
  const bowlPath = `M ${-rimRadius} ${rimY} Q ${-radius} ${upperControlY} ${-radius} ${surfaceY} ${lowerCurve} Q ${radius} ${upperControlY} ${rimRadius} ${rimY}`;

  return (
    <Svg width={height * 0.6} height={height} viewBox="-30 0 60 100">
      <Path d={bowlPath} fill={white} opacity={0.1} />
      <Path d={`M ${-radius} ${surfaceY} ${lowerCurve} Z`} fill={wineColor} />
      <Ellipse cy={surfaceY} rx={radius} ry={2.4} fill={wineColor} />
      <Ellipse cy={surfaceY} rx={radius} ry={2.4} fill={white} opacity={0.25} />
      {quizStyle === "sparkling" &&
        BUBBLES.map((bubble) => <Circle key={bubble.cy} {...bubble} fill={white} />)}
      <G fill="none" stroke={muted} strokeWidth={0.6 + 60 / height} strokeLinecap="round">
        <Path d={bowlPath} />
        <Ellipse cy={rimY} rx={rimRadius} ry={1.6} />
        <Path d={`M 0 ${bottomY} V 91 Q 0 96 -15 97.5 H 15 Q 0 96 0 91`} strokeLinejoin="round" />
      </G>
    </Svg>
  );
}
