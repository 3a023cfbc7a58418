import type { Tasting } from "@corkwell/schemas/tastings";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { StackHeader } from "@/components/ui/StackHeader";
import { Text } from "@/components/ui/Text";
import { mergeClassNames } from "@/lib/class-names";

function FlightProgress({
  wineCount,
  currentOrder,
}: {
  wineCount: number;
  currentOrder: number;
}): ReactNode {
  return (
    <View aria-hidden className="flex-row gap-1 px-4 pb-3">
      {Array.from({ length: wineCount }, (_, order) => (
        <View
          key={order}
          className={mergeClassNames(
            "h-1 flex-1 rounded-full",
            order <= currentOrder ? "bg-primary" : "bg-divider",
          )}
        />
      ))}
    </View>
  );
}

interface RoomHeaderProps {
  title: string;
  tasting: Tasting;
  isReconnecting: boolean;
  onShowCode(): void;
}

export function RoomHeader({
  title,
  tasting,
  isReconnecting,
  onShowCode,
}: RoomHeaderProps): ReactNode {
  const currentWine = tasting.wines.find(({ id }) => id === tasting.currentWineId);
  const codeButton = (
    <Pressable
      role="button"
      aria-label={`Invite with code ${tasting.code}`}
      onPress={onShowCode}
      className="mx-2.5 min-h-11 justify-center active:opacity-70"
    >
      <View className="flex-row items-center gap-1.5 rounded-lg bg-primary-container px-3 py-2">
        <Icon name="qrcode" size={16} color="onPrimaryContainer" />
        <Text variant="label" maxFontSizeMultiplier={1.3} className="text-on-primary-container">
          {tasting.code}
        </Text>
      </View>
    </Pressable>
  );
  return (
    <>
      <StackHeader icon="down" title={title} actions={codeButton} />
      {currentWine && (
        <FlightProgress wineCount={tasting.wineCount} currentOrder={currentWine.order} />
      )}
      {isReconnecting && (
        <Notice
          tone="warning"
          icon="sync"
          message={
            currentWine
              ? "Reconnecting… Keep tasting: your scores and notes are saved on this phone."
              : "Reconnecting…"
          }
          className="mx-4 mb-2"
        />
      )}
    </>
  );
}
