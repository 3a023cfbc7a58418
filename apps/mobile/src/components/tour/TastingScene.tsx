import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { WineGlass } from "@/components/illustrations/WineGlass";
import { ILLUSTRATION_COLORS } from "@/theme/illustration-colors";
import { Scene, SceneDrawing, SceneItem, SceneTag } from "./Scene";

export function TastingScene(): ReactNode {
  return (
    <Scene>
      <SceneDrawing>
        <Path
          d="M160 62V36M143 66l-12-19M177 66l12-19"
          stroke={ILLUSTRATION_COLORS.gold}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </SceneDrawing>
      <SceneItem left={44} top={62} rotationDegrees={13}>
        <WineGlass quizStyle="light-red" height={200} />
      </SceneItem>
      <SceneItem left={156} top={62} rotationDegrees={-13}>
        <WineGlass quizStyle="rich-white" height={200} />
      </SceneItem>
      <SceneTag left={12} top={22} rotationDegrees={-5} icon="star" title="4.5" caption="You" />
      <SceneTag left={212} top={30} rotationDegrees={5} icon="star" title="4.0" caption="Friends" />
      <SceneTag left={70} top={276} icon="trophy" title="Wine of the night" />
    </Scene>
  );
}
