import { useState } from "react";
import type { RefreshControlProps } from "react-native";
import { useColors } from "@/theme/ThemeScope";

/** Returns the props of a themed RefreshControl that spins until `refreshData` settles. */
export function usePullToRefresh(refreshData?: () => unknown): RefreshControlProps {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    tintColor: colors.primary,
    colors: [colors.primary],
    progressBackgroundColor: colors.surface,
    async onRefresh() {
      setIsRefreshing(true);
      try {
        await refreshData?.();
      } finally {
        setIsRefreshing(false);
      }
    },
  };
}
