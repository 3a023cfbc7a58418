import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EditBottleForm } from "@/components/bottle-form/EditBottleForm";
import { MissingRecordScreen } from "@/components/sync/MissingRecordScreen";
import { useBottle, useSyncState } from "@/hooks/use-cellar";
import { useLastDefined } from "@/hooks/use-last-defined";

export default function EditBottleScreen(): ReactNode {
  const { id, refusalId } = useLocalSearchParams<{ id: string; refusalId?: string }>();
  // If another member deletes the bottle meanwhile, the form keeps what has been typed.
  const bottle = useLastDefined(useBottle(id));
  const refusal = useSyncState(({ view }) =>
    view.refusals.find(({ cause }) => cause.id === refusalId),
  );

  if (!bottle) return <MissingRecordScreen title="This wine isn’t in your cellar" />;
  return <EditBottleForm key={bottle.id} bottle={bottle} refusal={refusal} />;
}
