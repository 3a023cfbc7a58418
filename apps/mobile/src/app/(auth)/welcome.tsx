import { Image } from "expo-image";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { LabelFan } from "@/components/auth/LabelFan";
import { Button } from "@/components/ui/Button";
import { FocusedStatusBar } from "@/components/ui/FocusedStatusBar";
import { HeroCard } from "@/components/ui/HeroCard";
import { Text } from "@/components/ui/Text";

const COMPACT_HEIGHT = 700;

export default function WelcomeScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isCompact = height < COMPACT_HEIGHT;
  return (
    <HeroCard className="flex-1 rounded-none p-0">
      <FocusedStatusBar />
      <ScrollView
        alwaysBounceVertical={false}
        style={{ marginTop: insets.top, marginBottom: insets.bottom }}
        contentContainerClassName="grow justify-between gap-4 p-6"
      >
        <View className="flex-row items-center justify-center gap-2.5">
          <Image
            source={require("../../../assets/splash-icon.png")}
            style={{ width: 36, height: 36 }}
          />
          <Text role="heading" variant="heading">
            Corkwell
          </Text>
        </View>
        <View className={isCompact ? "gap-3" : "gap-10"}>
          <LabelFan labelWidth={Math.min(136, width * (isCompact ? 0.27 : 0.32))} />
          <View className="gap-3">
            <Text variant={isCompact ? "title" : "display"} className="text-center">
              {"Always know\nwhat to open"}
            </Text>
            <Text className="text-center text-muted">
              Scan your bottles, ask your own sommelier, and taste with friends.
            </Text>
          </View>
        </View>
        <View className="gap-2.5">
          <Button label="Get started" onPress={() => router.navigate("/age-gate")} />
          <Button
            variant="tonal"
            label="I have an account"
            onPress={() => router.navigate("/sign-in")}
          />
          <Text variant="caption" className="mt-1 text-center">
            For adults of legal drinking age. No ads, ever.
          </Text>
        </View>
      </ScrollView>
    </HeroCard>
  );
}
