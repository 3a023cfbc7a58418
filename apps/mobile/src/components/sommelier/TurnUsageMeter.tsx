import type { ReactNode } from "react";
import { View } from "react-native";
import { Bar } from "react-native-progress";
import { Text } from "@/components/ui/Text";
import { useAccount } from "@/hooks/use-account";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { useColors } from "@/theme/ThemeScope";

export function TurnUsageMeter(): ReactNode {
  const colors = useColors();
  const { data: account, refetch } = useAccount();
  useRefetchOnFocus(refetch);
  if (!account) return <View className="h-[18px]" />;

  const { aiTurnCount, aiTurnLimit } = account.usage;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <View className="max-w-[72px] grow basis-6">
        <Bar
          animated={false}
          progress={aiTurnCount / aiTurnLimit}
          width={null}
          height={5}
          borderWidth={0}
          color={aiTurnCount >= aiTurnLimit ? colors.past : colors.primary}
          unfilledColor={colors.divider}
        />
      </View>
      <Text variant="caption" className="leading-[18px]">
        {`${aiTurnCount.toLocaleString("en")} of ${aiTurnLimit.toLocaleString("en")} used this month`}
      </Text>
    </View>
  );
}
