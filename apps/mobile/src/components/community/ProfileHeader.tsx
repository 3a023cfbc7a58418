import type { ProfileDetails, Relation, UserProfile } from "@corkwell/schemas/community";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Avatar } from "@/components/ui/Avatar";
import { HeroCard } from "@/components/ui/HeroCard";
import { Text } from "@/components/ui/Text";
import { joinDetails } from "@/lib/cellar/wine-text";
import { describeRelation } from "@/lib/discover/discover-text";

interface StatisticProps {
  count: number;
  label: string;
  onPress?(): void;
}

function Statistic({ count, label, onPress }: StatisticProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-11 flex-1 items-center active:opacity-60"
    >
      <Text variant="heading">{count.toLocaleString("en")}</Text>
      <Text variant="caption">{label}</Text>
    </Pressable>
  );
}

function StyleTags({ styleLabels }: Pick<ProfileDetails, "styleLabels">): ReactNode {
  if (styleLabels.length === 0) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Text variant="overline">Loves</Text>
      {styleLabels.map((label) => (
        <View key={label} className="rounded-lg bg-primary-container px-2.5 py-1">
          <Text variant="label">{label}</Text>
        </View>
      ))}
    </View>
  );
}

interface ProfileHeaderProps {
  profile: UserProfile;
  onShowOpenings?(): void;
}

export function ProfileHeader({ profile, onShowOpenings }: ProfileHeaderProps): ReactNode {
  const { id, displayName, details } = profile;
  const subtitle = joinDetails(details?.cityName, describeRelation(profile));
  const showConnections = (relation: Relation): void =>
    router.push(`/people/${id}/connections?relation=${relation}`);
  return (
    <HeroCard className="gap-4">
      <View className="flex-row items-center gap-3">
        <Avatar name={displayName} size={60} />
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {displayName}
          </Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </View>
      </View>
      {details && (
        <>
          <StyleTags styleLabels={details.styleLabels} />
          <View className="flex-row border-t border-divider pt-3">
            <Statistic count={details.openingCount} label="Opened" onPress={onShowOpenings} />
            <Statistic
              count={details.followerCount}
              label="Followers"
              onPress={() => showConnections("followers")}
            />
            <Statistic
              count={details.followingCount}
              label="Following"
              onPress={() => showConnections("following")}
            />
          </View>
        </>
      )}
    </HeroCard>
  );
}
