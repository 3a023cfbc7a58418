import { useLocalSearchParams } from "expo-router";
import { useMemo, type ReactNode } from "react";
import { NewBottleForm } from "@/components/bottle-form/NewBottleForm";
import { getBottleFormPrefill } from "@/lib/bottle-form/open-bottle-form";

export default function NewBottleScreen(): ReactNode {
  const { prefillId } = useLocalSearchParams<{ prefillId?: string }>();
  const prefill = useMemo(() => getBottleFormPrefill(prefillId), [prefillId]);
  return <NewBottleForm key={prefillId} prefill={prefill} />;
}
