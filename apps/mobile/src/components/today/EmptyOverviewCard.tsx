import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";

export function EmptyOverviewCard(): ReactNode {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="h-14 w-14 items-center justify-center rounded-xl bg-primary-container">
          <Icon name="chart-timeline-variant" size={28} color="primary" />
        </View>
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="subheading">
            Know what to open, and when
          </Text>
          <Text variant="secondary">
            Add a bottle to see what’s ready, what can wait and what to drink soon.
          </Text>
        </View>
      </View>
      <Button
        label="Scan a label"
        icon="line-scan"
        variant="tonal"
        onPress={() => router.push("/scan")}
      />
    </Card>
  );
}
