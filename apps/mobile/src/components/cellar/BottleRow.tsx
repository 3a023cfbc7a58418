import { formatWineTitle } from "@corkwell/domain/wine";
import { BOTTLE_DEFAULTS, type Bottle } from "@corkwell/schemas/bottles";
import type { ReactNode } from "react";
import { Pressable, View, type AccessibilityProps } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { LabelArt } from "@/components/ui/LabelArt";
import { Text } from "@/components/ui/Text";
import { describeWindow, WindowStatusBadge } from "@/components/ui/WindowStatusBadge";
import { usePendingPhotoUri, usePlaceName, useSyncState } from "@/hooks/use-cellar";
import { formatVolume, joinDetails } from "@/lib/cellar/wine-text";
import { mergeClassNames } from "@/lib/class-names";
import { formatCount } from "@/lib/format-count";

const ROW_FLAGS = {
  pending: { label: "Waiting to sync", icon: "cloud-upload-outline", color: "muted" },
  refused: { label: "A change wasn’t saved", icon: "alert-circle-outline", color: "error" },
  review: { label: "Needs a colour", icon: "alert-outline", color: "gold" },
} as const;

interface BottleRowProps extends Pick<
  AccessibilityProps,
  "accessibilityActions" | "onAccessibilityAction"
> {
  bottle: Bottle;
  onPress(): void;
  className?: string;
}

export function BottleRow({
  bottle,
  onPress,
  className,
  ...accessibilityProps
}: BottleRowProps): ReactNode {
  const photoUri = usePendingPhotoUri(bottle.id);
  const location = joinDetails(usePlaceName(bottle.placeId), bottle.bin);
  const syncStatus = useSyncState(({ view }) => view.syncStatusesByBottleId.get(bottle.id));
  const flagName = syncStatus ?? (bottle.colour === null ? "review" : null);
  const flag = flagName && ROW_FLAGS[flagName];

  const title = formatWineTitle(bottle);
  const hasUnusualSize = bottle.volumeMl !== BOTTLE_DEFAULTS.volumeMl;
  const subtitle = joinDetails(
    hasUnusualSize && formatVolume(bottle.volumeMl),
    bottle.producer,
    bottle.region,
  );
  const windowText = describeWindow(bottle, new Date().getFullYear());
  const spokenParts = [
    title,
    subtitle,
    formatCount(bottle.quantity, "bottle"),
    windowText,
    location,
    flag?.label,
  ];

  return (
    <Pressable
      role="button"
      aria-label={spokenParts.filter(Boolean).join(", ")}
      onPress={() => onPress()}
      className={mergeClassNames(
        "flex-row items-center gap-3 border-b border-divider bg-surface px-4 py-2.5 active:bg-surface-variant",
        className,
      )}
      {...accessibilityProps}
    >
      <LabelArt wine={bottle} localUri={photoUri} />
      <View className="flex-1 gap-0.5">
        <Text variant="subheading" numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
        <View className="flex-row flex-wrap items-center gap-x-2">
          <WindowStatusBadge window={bottle} />
          {location ? (
            <Text variant="caption" numberOfLines={1} className="shrink">
              {location}
            </Text>
          ) : null}
        </View>
      </View>
      <View className="items-center gap-1">
        <View className="rounded-lg bg-surface-variant px-2 py-1">
          <Text variant="label">{bottle.quantity === 0 ? "Finished" : `×${bottle.quantity}`}</Text>
        </View>
        {flag && <Icon name={flag.icon} size={16} color={flag.color} />}
      </View>
    </Pressable>
  );
}
