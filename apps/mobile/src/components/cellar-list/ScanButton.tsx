import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { FAB } from "react-native-paper";
import { useColors } from "@/theme/ThemeScope";

export function ScanButton(): ReactNode {
  const colors = useColors();
  return (
    <View className="absolute bottom-4 right-4">
      <FAB
        icon="line-scan"
        label="Scan a label"
        color={colors.onPrimary}
        style={{ backgroundColor: colors.primary, borderRadius: 16 }}
        onPress={() => router.push("/scan")}
      />
    </View>
  );
}
