import type { TastingListItem } from "@corkwell/schemas/tastings";
import { format } from "date-fns/format";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useUser } from "@/hooks/use-account";
import { useTastingMutation } from "@/hooks/use-tastings";
import { joinTasting, removeMember } from "@/lib/api/tastings";
import { joinDetails } from "@/lib/cellar/wine-text";
import { formatCount } from "@/lib/format-count";
import { formatStart } from "@/lib/tastings/tasting-text";

interface TastingProps {
  tasting: TastingListItem;
}

function TastingOverview({ tasting, hostText }: TastingProps & { hostText: string }): ReactNode {
  const { name, startsAt, status, placeName, wineCount, blind } = tasting;
  return (
    <>
      <View
        aria-hidden
        className="h-14 w-12 items-center justify-center rounded-lg bg-primary-container"
      >
        <Text variant="overline" allowFontScaling={false} className="text-on-primary-container">
          {format(startsAt, "MMM")}
        </Text>
        <Text variant="heading" allowFontScaling={false} className="text-on-primary-container">
          {format(startsAt, "d")}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="subheading" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="secondary">
          {joinDetails(status === "live" ? "Live now" : formatStart(startsAt), placeName)}
        </Text>
        <Text variant="caption" className="mt-0.5 font-semibold text-gold">
          {joinDetails(hostText, formatCount(wineCount, "wine"), blind && "Blind")}
        </Text>
      </View>
    </>
  );
}

export function UpcomingTastingCard({ tasting }: TastingProps): ReactNode {
  const isHost = useUser().id === tasting.hostId;
  const guestText = tasting.hostName ? `${tasting.hostName} is hosting` : "";
  return (
    <Card
      onPress={() => router.push(`/tastings/${tasting.id}`)}
      className="flex-row items-center gap-3 p-3"
    >
      <TastingOverview tasting={tasting} hostText={isHost ? "You’re hosting" : guestText} />
      <Icon name="chevron-right" size={20} color="outline" />
    </Card>
  );
}

export function InvitationCard({ tasting }: TastingProps): ReactNode {
  const userId = useUser().id;
  const acceptance = useTastingMutation((api) => joinTasting(api, tasting.code), {
    onSuccess: () => router.push(`/tastings/${tasting.id}`),
  });
  const refusal = useTastingMutation((api) => removeMember(api, tasting.id, userId));
  return (
    <Card className="gap-3 p-3">
      <View className="flex-row items-center gap-3">
        <TastingOverview
          tasting={tasting}
          hostText={`${tasting.hostName ?? "The host"} invited you`}
        />
      </View>
      <View className="flex-row gap-2">
        <Button
          variant="tonal"
          size="small"
          label="Can’t make it"
          loading={refusal.isPending}
          onPress={() => refusal.mutate()}
          className="flex-1"
        />
        <Button
          size="small"
          label="Count me in"
          loading={acceptance.isPending}
          onPress={() => acceptance.mutate()}
          className="flex-1"
        />
      </View>
    </Card>
  );
}
