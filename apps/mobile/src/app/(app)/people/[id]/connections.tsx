import { relationSchema } from "@corkwell/schemas/community";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ConnectionTabs } from "@/components/community/ConnectionTabs";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useUserProfile } from "@/hooks/use-community";
import { OFFLINE_MESSAGE } from "@/lib/discover/discover-text";

export default function ConnectionsScreen(): ReactNode {
  const { id, relation } = useLocalSearchParams<{ id: string; relation?: string }>();
  const profile = useUserProfile(id).data;
  return (
    <Screen
      scroll={false}
      offlineMessage={OFFLINE_MESSAGE}
      header={<StackHeader title={profile?.displayName} />}
    >
      <ConnectionTabs userId={id} initialRelation={relationSchema.safeParse(relation).data} />
    </Screen>
  );
}
