import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { ModerationSheet } from "@/components/community/ModerationSheet";
import { ProfileContent } from "@/components/community/ProfileContent";
import { FollowUserButton } from "@/components/community/UserRow";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { QueryState } from "@/components/ui/QueryState";
import { Screen } from "@/components/ui/Screen";
import { SkeletonList } from "@/components/ui/Skeleton";
import { StackHeader } from "@/components/ui/StackHeader";
import { useUser } from "@/hooks/use-account";
import { useUserProfile } from "@/hooks/use-community";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { hasErrorCode } from "@/lib/api/api-error";
import { OFFLINE_MESSAGE } from "@/lib/discover/discover-text";
import { navigateBack } from "@/lib/navigation";

export default function PersonScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useUserProfile(id);
  const otherUser = useUser().id === id ? undefined : query.data;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  useRefetchOnFocus(query.refetch);

  if (hasErrorCode(query.error, "not_found")) {
    return (
      <Screen header={<StackHeader />}>
        <EmptyState
          icon="account-off-outline"
          title="This profile isn’t available"
          message="It may be private, or no longer on Corkwell."
        >
          <Button label="Go back" variant="tonal" onPress={navigateBack} />
        </EmptyState>
      </Screen>
    );
  }

  const optionsButton = (
    <IconButton
      icon="dots-horizontal"
      label="Report or block"
      onPress={() => setIsSheetVisible(true)}
    />
  );
  return (
    <Screen
      scroll={false}
      offlineMessage={OFFLINE_MESSAGE}
      header={<StackHeader title="Community" actions={otherUser && optionsButton} />}
      footer={otherUser && <FollowUserButton isProminent user={otherUser} />}
    >
      <QueryState query={query} skeleton={<SkeletonList className="px-4" />}>
        {(profile) => <ProfileContent profile={profile} />}
      </QueryState>
      {isSheetVisible && otherUser && (
        <ModerationSheet
          person={otherUser}
          onBlocked={navigateBack}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Screen>
  );
}
