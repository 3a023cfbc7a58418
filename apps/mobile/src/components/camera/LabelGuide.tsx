import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { GuideCorners } from "./GuideCorners";

export function LabelGuide({ hint }: { hint: string }): ReactNode {
  return (
    <View className="flex-1 items-center p-4">
      <View className="w-4/5 flex-1 justify-center py-4">
        <View className="max-h-[360px] flex-1">
          <GuideCorners />
        </View>
      </View>
      <View className="rounded-hero bg-background/80 px-4 py-2">
        <Text variant="label" className="text-center">
          {hint}
        </Text>
      </View>
    </View>
  );
}
