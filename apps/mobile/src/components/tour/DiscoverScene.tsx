import type { ReactNode } from "react";
import { Circle, Ellipse, Path, Rect } from "react-native-svg";
import { ILLUSTRATION_COLORS } from "@/theme/illustration-colors";
import { Scene, SceneDrawing, SceneTag } from "./Scene";

const { blush, bottleGlass, burgundy, cream, darkLeaf, gold, shadow, straw, white } =
  ILLUSTRATION_COLORS;

const AWNING_COLORS = [blush, white, blush, white, blush, white, blush];
const BOTTLE_COLORS = [bottleGlass, burgundy, darkLeaf, burgundy, bottleGlass];
const PIN_PATH = "M160 88c-16-18-26-30-26-44a26 26 0 0 1 52 0c0 14-10 26-26 44z";

export function DiscoverScene(): ReactNode {
  return (
    <Scene>
      <SceneDrawing>
        <Ellipse cx={160} cy={256} rx={124} ry={9} fill={shadow} opacity={0.55} />
        <Rect x={66} y={104} width={188} height={152} fill={cream} />
        <Rect x={60} y={96} width={200} height={12} rx={3} fill={straw} />
        <Rect x={80} y={166} width={104} height={66} rx={4} fill={gold} />
        {BOTTLE_COLORS.map((color, index) => (
          <Path
            key={index}
            d={`M${92 + index * 19} 183h4v12c0 4 4 4 4 9v28h-12v-28c0-5 4-5 4-9z`}
            fill={color}
          />
        ))}
        <Path d="M89.5 215h88" stroke={cream} strokeWidth={12} strokeDasharray="9 10" />
        <Rect x={76} y={231} width={112} height={6} rx={2} fill={straw} />
        <Rect x={198} y={166} width={42} height={90} rx={3} fill={darkLeaf} />
        <Rect x={205} y={174} width={28} height={34} rx={2} fill={gold} />
        <Circle cx={207} cy={219} r={2.5} fill={gold} />
        {AWNING_COLORS.map((color, index) => (
          <Path
            key={index}
            d={`M${66 + index * 26.86} 116h26.86L${85 + index * 30} 144a15 13 0 0 1-30 0z`}
            fill={color}
          />
        ))}
        <Path d={PIN_PATH} fill={gold} />
        <Path
          d="M151 30h18c2 12-1 19-7.5 20v9h5v3h-13v-3h5v-9c-6.5-1-9.5-8-7.5-20z"
          fill={burgundy}
        />
      </SceneDrawing>
      <SceneTag
        left={204}
        top={38}
        rotationDegrees={5}
        icon="walk"
        iconColor="primary"
        title="Nearby"
      />
      <SceneTag
        left={22}
        top={262}
        rotationDegrees={-3}
        icon="bookmark"
        iconColor="primary"
        title="On your wishlist"
        caption="Featured at this shop"
      />
    </Scene>
  );
}
