import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { RatingScreen } from "@/components/openings/RatingScreen";
import { MissingRecordScreen } from "@/components/sync/MissingRecordScreen";
import { useOpening, useSyncOnFocus, useSyncState } from "@/hooks/use-cellar";
import { useLastDefined } from "@/hooks/use-last-defined";

export default function OpeningScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  // A refused opening leaves the cellar while its note may be half typed.
  const opening = useLastDefined(useOpening(id));
  const refusal = useSyncState(({ view }) =>
    view.refusals.find(
      ({ cause: { operation } }) => operation.type === "open_bottle" && operation.openingId === id,
    ),
  );
  useSyncOnFocus();

  if (!opening) return <MissingRecordScreen title="We can’t find this pour" />;
  return <RatingScreen key={opening.id} opening={opening} refusal={refusal} />;
}
