import { router } from "expo-router";
import type { ReactNode } from "react";
import { BlockedUsers } from "@/components/privacy/BlockedUsers";
import { CityGroup } from "@/components/privacy/CityGroup";
import { DiscoverableRow } from "@/components/privacy/DiscoverableRow";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useUser } from "@/hooks/use-account";

export default function PrivacyScreen(): ReactNode {
  const { id } = useUser();
  return (
    <Screen
      header={<StackHeader title="Privacy" />}
      offlineMessage="You’re offline. Changing these needs a connection."
    >
      <ListGroup>
        <DiscoverableRow />
        <ListRow
          icon="account-eye-outline"
          title="See what others see"
          onPress={() => router.push(`/people/${id}`)}
        />
      </ListGroup>
      <CityGroup />
      <BlockedUsers />
    </Screen>
  );
}
