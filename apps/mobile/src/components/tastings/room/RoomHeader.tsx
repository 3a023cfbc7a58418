import type { Tasting } from "@corkwell/schemas/tastings";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { StackHeader } from "@/components/ui/StackHeader";
import { StepIndicator } from "@/components/ui/StepIndicator";
import { Text } from "@/components/ui/Text";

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
        <View aria-hidden className="flex-row px-4 pb-3">
          <StepIndicator stepCount={tasting.wineCount} stepIndex={currentWine.order} />
        </View>
      )}
      {isReconnecting && (
        <Notice
          tone="warning"
          icon="sync"
          message={
            currentWine
              ? "Reconnecting… Your scores and notes are safe, so keep tasting."
              : "Reconnecting…"
          }
          className="mx-4 mb-2"
        />
      )}
    </>
  );
}
