import { WINDOW_STATUSES, type WindowStatus } from "@corkwell/domain/window-status";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { WINDOW_STATUS_STYLES } from "@/components/ui/WindowStatusBadge";
import { formatCount } from "@/lib/format-count";
import { openCellarFilter } from "@/lib/today/navigation";
import { useColors } from "@/theme/ThemeScope";

export function StatusTiles({
  statusCounts,
}: {
  statusCounts: Record<WindowStatus, number>;
}): ReactNode {
  const colors = useColors();
  const statuses = WINDOW_STATUSES.filter(
    (status) => status !== "unknown" || statusCounts.unknown > 0,
  );
  return (
    <View className="flex-row gap-2">
      {statuses.map((status) => {
        const { label, color } = WINDOW_STATUS_STYLES[status];
        return (
          <Card
            key={status}
            aria-label={`${label}: ${formatCount(statusCounts[status], "bottle")}`}
            onPress={() => openCellarFilter({ windowStatus: status })}
            className="flex-1 py-3 pl-3 pr-1"
          >
            <View
              className="mb-1.5 h-1 w-6 rounded-full"
              style={{ backgroundColor: colors[color] }}
            />
            <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
              {statusCounts[status].toLocaleString("en")}
            </Text>
            <Text variant="caption">{label}</Text>
          </Card>
        );
      })}
    </View>
  );
}
