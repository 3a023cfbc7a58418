import type { Relation, UserSummary } from "@corkwell/schemas/community";
import type { ErrorMessages } from "../api/error-messages";

export const OFFLINE_MESSAGE = "You’re offline. Shops and people will update when you reconnect.";

export const RELATION_OPTIONS: readonly { value: Relation; label: string }[] = [
  { value: "friends", label: "Friends" },
  { value: "following", label: "Following" },
  { value: "followers", label: "Followers" },
];

export const FOLLOW_ERROR_MESSAGES: ErrorMessages = {
  follow_limit_reached: "Your following list is full. Unfollow some to make room.",
};

export function describeRelation({ isFollowing, isFollower }: UserSummary): string | undefined {
  if (!isFollower) return undefined;
  return isFollowing ? "Friend" : "Follows you";
}
