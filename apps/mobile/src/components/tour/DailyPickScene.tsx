import type { ReactNode } from "react";
import { Circle, ClipPath, Defs, G, Path } from "react-native-svg";
import { WineBottle } from "@/components/illustrations/WineBottle";
import { MatchRing } from "@/components/ui/MatchRing";
import { ILLUSTRATION_COLORS } from "@/theme/illustration-colors";
import { Scene, SceneDrawing, SceneItem, SceneTag } from "./Scene";

const { bottleGlass, darkLeaf, gold, leaf } = ILLUSTRATION_COLORS;

const RAY_ANGLES = [-75, -50, -25, 0, 25, 50, 75];
const VINE_ROWS_PATH =
  "M70 204Q40 222 20 250M100 204Q70 240 56 290M130 208Q114 246 110 300M160 214Q158 252 166 300M190 220Q200 254 222 290";
const CYPRESS_PATH = "M56 176c-9-8-4-28 0-38 4 10 9 30 0 38zM70 173c-7-6-3-20 0-28 3 8 7 22 0 28z";

export function DailyPickScene(): ReactNode {
  return (
    <Scene>
      <SceneDrawing>
        <Defs>
          <ClipPath id="landscape">
            <Circle cx={160} cy={160} r={132} />
          </ClipPath>
        </Defs>
        {RAY_ANGLES.map((angle) => (
          <Path
            key={angle}
            d="M132 92V74"
            transform={`rotate(${angle} 132 150)`}
            stroke={gold}
            strokeWidth={4}
            strokeLinecap="round"
          />
        ))}
        <Circle cx={132} cy={150} r={45} fill={gold} />
        <G clipPath="url(#landscape)">
          <Path d="M20 180c50-22 90-2 140-10s90-24 140-4v140H20z" fill={darkLeaf} />
          <Path d={CYPRESS_PATH} fill={bottleGlass} />
          <Path d="M20 204c70-26 160 22 280 8v90H20z" fill={leaf} />
          <Path
            d={VINE_ROWS_PATH}
            fill="none"
            stroke={darkLeaf}
            strokeWidth={8}
            strokeLinecap="round"
            strokeDasharray="1 11"
          />
        </G>
      </SceneDrawing>
      <SceneItem left={216} top={50} rotationDegrees={5}>
        <WineBottle wine={{ name: "Chianti", vintage: 2021, colour: "red" }} width={72} />
      </SceneItem>
      <SceneTag
        left={10}
        top={250}
        rotationDegrees={-3}
        title="Chianti Classico"
        caption="Today’s match"
        trailing={<MatchRing score={91} />}
      />
    </Scene>
  );
}
