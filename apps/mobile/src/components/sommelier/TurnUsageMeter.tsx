import type { ReactNode } from "react";
import { View } from "react-native";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { useAccount } from "@/hooks/use-account";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";

export function TurnUsageMeter(): ReactNode {
  const { data: account, refetch } = useAccount();
  useRefetchOnFocus(refetch);
  if (!account) return <View className="h-[18px]" />;

  const { aiTurnCount, aiTurnLimit } = account.usage;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <View className="max-w-[72px] grow basis-6">
        <ProgressBar
          fraction={aiTurnCount / aiTurnLimit}
          color={aiTurnCount >= aiTurnLimit ? "past" : "primary"}
        />
      </View>
      <Text variant="caption" maxFontSizeMultiplier={1.3} className="leading-[18px]">
        {`${aiTurnCount.toLocaleString("en")} of ${aiTurnLimit.toLocaleString("en")} used this month`}
      </Text>
    </View>
  );
}
