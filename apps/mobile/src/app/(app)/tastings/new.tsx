import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { TastingForm } from "@/components/tastings/form/TastingForm";
import { createTasting } from "@/lib/api/tastings";
import { createEmptyFormValues } from "@/lib/tastings/tasting-form-values";

export default function NewTastingScreen(): ReactNode {
  // One id for every attempt, so that a retry after a lost response creates no duplicate.
  const [id] = useState(() => randomUUID());
  return (
    <TastingForm
      title="New tasting"
      submitLabel="Create tasting"
      createInitialValues={() => createEmptyFormValues(new Date())}
      saveTasting={(api, input) => createTasting(api, { ...input, id })}
      onSaved={(tasting) => router.replace(`/tastings/${tasting.id}`)}
    />
  );
}
