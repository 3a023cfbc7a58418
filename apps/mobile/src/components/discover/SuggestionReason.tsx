import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";

export function SuggestionReason({ icon, reason }: { icon: IconName; reason: string }): ReactNode {
  return (
    <View className="mt-0.5 flex-row gap-1">
      <Icon name={icon} size={15} color="gold" />
      <Text variant="caption" className="flex-1 font-semibold text-gold">
        {reason}
      </Text>
    </View>
  );
}
