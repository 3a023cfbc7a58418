import type { Relation } from "@corkwell/schemas/community";
import { useState, type ReactNode } from "react";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryList } from "@/components/ui/QueryList";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useUser } from "@/hooks/use-account";
import { useConnections } from "@/hooks/use-community";
import { RELATION_OPTIONS } from "@/lib/discover/discover-text";
import { UserCard } from "./UserRow";

const OWN_EMPTY_MESSAGES: Record<Relation, string> = {
  friends: "Follow each other to become friends. Then you can open and rate bottles together.",
  following: "Find people in Discover, or add someone with their friend code.",
  followers: "Share your friend code so that people you know can follow you.",
};

interface ConnectionTabsProps {
  userId: string;
  initialRelation?: Relation;
}

export function ConnectionTabs({
  userId,
  initialRelation = "friends",
}: ConnectionTabsProps): ReactNode {
  const [relation, setRelation] = useState(initialRelation);
  const query = useConnections(userId, relation);
  const isViewer = useUser().id === userId;
  return (
    <>
      <SegmentedControl
        options={RELATION_OPTIONS}
        value={relation}
        onChange={setRelation}
        className="mx-4 mb-2"
      />
      <QueryList
        key={relation}
        query={query}
        renderItem={(user) => <UserCard user={user} />}
        emptyState={
          <EmptyState
            icon="account-multiple-outline"
            title="No one here yet"
            message={
              isViewer ? OWN_EMPTY_MESSAGES[relation] : "Only discoverable people are listed."
            }
          />
        }
      />
    </>
  );
}
