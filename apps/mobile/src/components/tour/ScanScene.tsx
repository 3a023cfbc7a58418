import type { ReactNode } from "react";
import { Path, Rect } from "react-native-svg";
import { WineBottle } from "@/components/illustrations/WineBottle";
import { ILLUSTRATION_COLORS } from "@/theme/illustration-colors";
import { Scene, SceneDrawing, SceneItem, SceneTag } from "./Scene";

const { gold } = ILLUSTRATION_COLORS;

const VIEWFINDER_PATH =
  "M104 166v-12a10 10 0 0 1 10-10h12M194 144h12a10 10 0 0 1 10 10v12M216 246v12a10 10 0 0 1-10 10h-12M126 268h-12a10 10 0 0 1-10-10v-12";

export function ScanScene(): ReactNode {
  return (
    <Scene>
      <SceneItem left={117} top={4}>
        <WineBottle wine={{ name: "Barolo", vintage: 2016, colour: "red" }} width={86} />
      </SceneItem>
      <SceneDrawing>
        <Path d={VIEWFINDER_PATH} fill="none" stroke={gold} strokeWidth={4} strokeLinecap="round" />
        <Rect x={108} y={222} width={104} height={18} fill={gold} opacity={0.22} />
        <Path d="M100 240h120" stroke={gold} strokeWidth={2} strokeLinecap="round" />
      </SceneDrawing>
      <SceneTag left={22} top={62} rotationDegrees={-5} title="Barolo" caption="Region" />
      <SceneTag left={218} top={88} rotationDegrees={5} title="2016" caption="Vintage" />
      <SceneTag
        left={8}
        top={280}
        rotationDegrees={-3}
        icon="check-circle"
        iconColor="ready"
        title="Ready to drink"
      />
    </Scene>
  );
}
