import type { ReactNode } from "react";
import { Ellipse, G, Path } from "react-native-svg";
import { WineGlass } from "@/components/illustrations/WineGlass";
import { MatchRing } from "@/components/ui/MatchRing";
import { ILLUSTRATION_COLORS } from "@/theme/illustration-colors";
import { Scene, SceneDrawing, SceneItem, SceneTag } from "./Scene";

const { brown, cream, gold, leaf, shadow, straw, white } = ILLUSTRATION_COLORS;

const STEAM_PATH = "M88 132c-9-12 9-18 0-32M114 124c-9-14 9-22 0-38M140 132c-9-12 9-18 0-32";
const HERB_PATH = "M114 152c-13 0-19-7-19-13 10-1 17 4 19 13 2-10 10-14 20-12-1 7-8 13-20 12z";
const MUSHROOM_TRANSFORMS = [
  "translate(82 176) rotate(-24)",
  "translate(114 171) rotate(6)",
  "translate(146 177) rotate(28)",
];

export function SommelierScene(): ReactNode {
  return (
    <Scene>
      <SceneDrawing>
        <Ellipse cx={160} cy={238} rx={128} ry={9} fill={shadow} opacity={0.55} />
        <Path
          d={STEAM_PATH}
          fill="none"
          stroke={white}
          strokeOpacity={0.45}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Ellipse cx={114} cy={188} rx={82} ry={11} fill={straw} />
        <Path d="M52 194c6-28 32-45 62-45s56 17 62 45l-62 10z" fill={gold} />
        {MUSHROOM_TRANSFORMS.map((transform) => (
          <G key={transform} transform={transform}>
            <Path d="M-3 0h6l1 10h-8z" fill={cream} />
            <Path d="M-11 2a11 10 0 0 1 22 0z" fill={brown} />
          </G>
        ))}
        <Path d={HERB_PATH} fill={leaf} />
        <Path
          d="M32 188c20 13 144 13 164 0-4 24-28 40-52 44v5H84v-5c-24-4-48-20-52-44z"
          fill={cream}
        />
        <Path d="M44 205c30 11 110 11 140 0" fill="none" stroke={gold} strokeWidth={2} />
      </SceneDrawing>
      <SceneItem left={196} top={74}>
        <WineGlass quizStyle="light-red" height={168} />
      </SceneItem>
      <SceneTag
        left={14}
        top={22}
        rotationDegrees={-3}
        icon="chat-processing-outline"
        iconColor="primary"
        title="Mushroom risotto tonight?"
      />
      <SceneTag
        left={62}
        top={254}
        title="Open the Barolo"
        caption="Basement · 2 left"
        trailing={<MatchRing score={94} />}
      />
    </Scene>
  );
}
