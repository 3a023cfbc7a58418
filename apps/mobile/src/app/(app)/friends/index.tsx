import type { ReactNode } from "react";
import { AddFriendButton } from "@/components/community/AddFriendButton";
import { ConnectionTabs } from "@/components/community/ConnectionTabs";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useUser } from "@/hooks/use-account";
import { OFFLINE_MESSAGE } from "@/lib/discover/discover-text";

export default function FriendsScreen(): ReactNode {
  const { id } = useUser();
  return (
    <Screen
      scroll={false}
      offlineMessage={OFFLINE_MESSAGE}
      header={<StackHeader title="Friends" />}
      footer={<AddFriendButton className="flex-1" />}
    >
      <ConnectionTabs userId={id} />
    </Screen>
  );
}
