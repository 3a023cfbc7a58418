import { bottleFieldsSchema, type Bottle } from "@corkwell/schemas/bottles";
import { differenceInHours } from "date-fns/differenceInHours";
import { format } from "date-fns/format";
import { router } from "expo-router";
import { openBottleForm } from "@/lib/bottle-form/open-bottle-form";
import { isAwaitingRating } from "@/lib/cellar/openings";
import { joinDetails } from "@/lib/cellar/wine-text";
import type { OperationOfType, RatingValues } from "@/lib/sync/operations";
import { findTypedRating, getTypedFields, type Refusal } from "@/lib/sync/refusals";
import { useUser } from "./use-account";
import { useCellarActions, useCellarSync, useSyncState } from "./use-cellar";
import { useCompanions } from "./use-companions";

/** Two opens of a last bottle this close in time are taken to record the same pour. */
const SAME_POUR_HOURS = 24;

export interface RefusalFix {
  label: string;
  applyFix(): Promise<void> | void;
}

/** Returns a way to save what was typed for `refusal`, or null if it can only be retried. */
export function useRefusalFix(refusal: Refusal): RefusalFix | null {
  const { retryEntries, discardEntries } = useCellarSync();
  const actions = useCellarActions();
  const view = useSyncState((state) => state.view);
  const userId = useUser().id;
  const companions = useCompanions().data ?? [];
  const { cause, entries } = refusal;
  const { operation } = cause;

  function retryWithCompanions(open: OperationOfType<"open_bottle">): Promise<void> {
    const allowedIds = [userId, ...companions.map(({ id }) => id)];
    const participants = open.participants.filter(({ id }) => allowedIds.includes(id));
    return retryEntries([{ ...cause, operation: { ...open, participants } }, ...entries.slice(1)]);
  }

  /** The form has saved the typed fields. Photos, opens and ratings now go to its new bottle. */
  async function transferEntries(previousId: string, bottleId: string): Promise<void> {
    await retryEntries(
      entries.flatMap((entry) => {
        if ("fields" in entry.operation) return [];
        if (!("bottleId" in entry.operation) || entry.operation.bottleId !== previousId)
          return [entry];
        return [{ ...entry, operation: { ...entry.operation, bottleId } }];
      }),
    );
    await discardEntries(entries.filter((entry) => "fields" in entry.operation));
  }

  function findRatingFix(bottle: Bottle, rating: RatingValues): RefusalFix | null {
    const sharedOpening = view.openings.find(
      (opening) =>
        opening.bottleId === bottle.id &&
        isAwaitingRating(opening, userId) &&
        Math.abs(differenceInHours(opening.openedAt, cause.createdAt)) < SAME_POUR_HOURS,
    );
    if (sharedOpening) {
      return {
        label: "Add my rating to that pour",
        async applyFix() {
          await actions.rateOpening(sharedOpening.id, rating);
          await discardEntries(entries);
        },
      };
    }
    const ratingText = joinDetails(
      format(cause.createdAt, "d MMM yyyy"),
      rating.score !== null && `${rating.score} out of 5`,
      rating.note,
    );
    const notes = bottleFieldsSchema.shape.notes.safeParse(`${bottle.notes}\n\n${ratingText}`).data;
    if (notes === undefined) return null;
    return {
      label: "Keep my note with this wine",
      async applyFix() {
        await actions.updateBottle(bottle, { notes });
        await discardEntries(entries);
      },
    };
  }

  if (operation.type === "open_bottle" && cause.errorCode === "participant_not_allowed") {
    return { label: "Open without them", applyFix: () => retryWithCompanions(operation) };
  }
  if ("fields" in operation) {
    const { bottleId } = operation;
    return {
      label: "Edit and save again",
      applyFix: view.bottlesById.has(bottleId)
        ? () => router.push(`/bottles/${bottleId}/edit?refusalId=${cause.id}`)
        : () =>
            openBottleForm({
              fields: { name: cause.subjectName, ...getTypedFields(refusal) },
              onSaved: (savedId) => transferEntries(bottleId, savedId),
            }),
    };
  }

  const rating = findTypedRating(refusal);
  const opening = "openingId" in operation ? view.openingsById.get(operation.openingId) : undefined;
  const bottle = view.bottlesById.get(
    "bottleId" in operation ? operation.bottleId : (opening?.bottleId ?? ""),
  );
  return rating && bottle ? findRatingFix(bottle, rating) : null;
}
