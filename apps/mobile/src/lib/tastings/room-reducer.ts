import type { RoomCommand, RoomEvent } from "@corkwell/schemas/tasting-events";
import type { Tasting, TastingRating, TastingWine } from "@corkwell/schemas/tastings";
import { isRatingCommand } from "./command-queue";

type WineEvent = Extract<RoomEvent, { type: "reveal" | "next" }>;
type RatingEvent = Extract<RoomEvent, { type: "score" | "note" }>;

/** Returns `tasting` after `event`. `edit`, `cancel` and unknown event types change nothing. */
export function applyRoomEvent(tasting: Tasting, event: RoomEvent): Tasting {
  switch (event.type) {
    case "score":
    case "note":
      return {
        ...tasting,
        wines: tasting.wines.map((wine) =>
          wine.id === event.tastingWineId ? applyRatingEvent(wine, event) : wine,
        ),
      };
    case "reveal":
      return upsertWine(tasting, event);
    case "next":
      return { ...upsertWine(tasting, event), currentWineId: event.tastingWineId };
    case "start":
      return { ...tasting, status: "live", currentWineId: event.tastingWineId };
    case "end":
      return {
        ...tasting,
        status: "ended",
        currentWineId: null,
        wineOfNightId: event.wineOfNightId,
      };
    case "host_changed":
      return { ...tasting, hostId: event.hostId };
    case "member_joined":
      return {
        ...tasting,
        members: [...tasting.members, event.member],
        invitees: tasting.invitees.filter(({ id }) => id !== event.member.userId),
      };
    case "member_left":
      return removeMember(tasting, event.userId);
    case "presence":
      return {
        ...tasting,
        members: tasting.members.map((member) =>
          member.userId === event.userId ? { ...member, connected: event.connected } : member,
        ),
      };
    default:
      return tasting;
  }
}

/** Returns `tasting` with the scores and notes among the commands of `userId` applied. */
export function applyOwnCommands(
  tasting: Tasting,
  commands: readonly RoomCommand[],
  userId: string,
): Tasting {
  return commands
    .filter(isRatingCommand)
    .reduce((state, command) => applyRoomEvent(state, { ...command, userId }), tasting);
}

export function getUserRating(wine: TastingWine, userId: string): TastingRating {
  return (
    wine.ratings.find((rating) => rating.userId === userId) ?? { userId, score: null, note: "" }
  );
}

function applyRatingEvent(wine: TastingWine, event: RatingEvent): TastingWine {
  const rating = getUserRating(wine, event.userId);
  const otherRatings = wine.ratings.filter(({ userId }) => userId !== event.userId);
  if (event.type === "note") {
    return { ...wine, ratings: [...otherRatings, { ...rating, note: event.note }] };
  }
  const scoredUserIds = [...new Set([...wine.scoredUserIds, event.userId])];
  if (event.score === undefined) return { ...wine, scoredUserIds };
  return { ...wine, scoredUserIds, ratings: [...otherRatings, { ...rating, score: event.score }] };
}

/** A late guest first learns of each further wine from its `next` event. */
function upsertWine(tasting: Tasting, { wine, ratings }: WineEvent): Tasting {
  const knownWine = tasting.wines.find(({ id }) => id === wine.id);
  if (knownWine && !wine.revealed) return tasting;

  const scoredUserIds = ratings.filter(({ score }) => score !== null).map(({ userId }) => userId);
  const wines = [
    ...tasting.wines.filter(({ id }) => id !== wine.id),
    { ...wine, bottleId: knownWine?.bottleId ?? null, ratings, scoredUserIds },
  ];
  return { ...tasting, wines: wines.sort((first, second) => first.order - second.order) };
}

function removeMember(tasting: Tasting, removedUserId: string): Tasting {
  return {
    ...tasting,
    members: tasting.members.filter(({ userId }) => userId !== removedUserId),
    invitees: tasting.invitees.filter(({ id }) => id !== removedUserId),
    wines: tasting.wines.map((wine) => ({
      ...wine,
      scoredUserIds: wine.scoredUserIds.filter((userId) => userId !== removedUserId),
      ratings: wine.ratings.filter(({ userId }) => userId !== removedUserId),
    })),
  };
}
