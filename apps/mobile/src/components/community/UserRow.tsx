import type { UserSummary } from "@corkwell/schemas/community";
import type { PropsWithChildren, ReactNode } from "react";
import { FollowButton } from "@/components/discover/FollowButton";
import { DirectoryRow } from "@/components/discover/DirectoryRow";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { useUser } from "@/hooks/use-account";
import { describeRelation } from "@/lib/discover/discover-text";

interface UserRowProps extends PropsWithChildren {
  user: UserSummary;
  detail?: string;
}

export function FollowUserButton({
  user,
  isProminent,
}: {
  user: UserSummary;
  isProminent?: boolean;
}): ReactNode {
  return (
    <FollowButton
      targetType="user"
      targetId={user.id}
      name={user.displayName}
      isFollowing={user.isFollowing}
      isFollower={user.isFollower}
      isProminent={isProminent}
    />
  );
}

/** `children` are drawn after the Follow button. */
export function UserRow({
  user,
  detail = describeRelation(user),
  children,
}: UserRowProps): ReactNode {
  const isViewer = useUser().id === user.id;
  return (
    <DirectoryRow
      href={`/people/${user.id}`}
      leading={<Avatar name={user.displayName} size={44} />}
      title={user.displayName}
      detail={isViewer ? "You" : detail}
    >
      {!isViewer && <FollowUserButton user={user} />}
      {children}
    </DirectoryRow>
  );
}

export function UserCard({ user }: { user: UserSummary }): ReactNode {
  return (
    <Card className="p-3">
      <UserRow user={user} />
    </Card>
  );
}
