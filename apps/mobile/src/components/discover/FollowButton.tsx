import type { FollowTarget } from "@corkwell/schemas/community";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { useConfirm } from "@/contexts/ConfirmProvider";
import { useServices } from "@/contexts/ServicesProvider";
import { useFollowMutation } from "@/hooks/use-community-mutations";

interface FollowButtonProps extends FollowTarget {
  name: string;
  isFollowing: boolean;
  /** True if the target follows the user. */
  isFollower?: boolean;
  /** Draws the main action of a screen instead of a row's button. */
  isProminent?: boolean;
}

export function FollowButton({
  name,
  isFollowing,
  isFollower = false,
  isProminent = false,
  ...target
}: FollowButtonProps): ReactNode {
  const { haptics } = useServices();
  const confirm = useConfirm();
  const mutation = useFollowMutation(target);
  const appearsFollowed = mutation.isPending ? mutation.variables : isFollowing;

  function confirmFriendshipEnd(): Promise<boolean> {
    return confirm({
      title: `Unfollow ${name}?`,
      message: "You’ll no longer be friends, so you can’t open bottles together.",
      confirmLabel: "Unfollow",
    });
  }

  async function toggleFollow(): Promise<void> {
    if (mutation.isPending) return;
    if (isFollowing && isFollower && !(await confirmFriendshipEnd())) return;
    haptics.playTick();
    mutation.mutate(!isFollowing);
  }

  const followLabel = isFollower && isProminent ? "Follow back" : "Follow";
  const followVariant = isProminent ? "primary" : "tonal";
  const label = appearsFollowed ? "Following" : followLabel;
  const icon = appearsFollowed ? "check" : "plus";
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${name}`}
      variant={appearsFollowed ? "outlined" : followVariant}
      size={isProminent ? "regular" : "small"}
      icon={isProminent ? icon : undefined}
      onPress={toggleFollow}
      className={isProminent ? "flex-1" : "px-3.5"}
    />
  );
}
