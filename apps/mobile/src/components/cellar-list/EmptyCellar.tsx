import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { openBottleForm } from "@/lib/bottle-form/open-bottle-form";

export function EmptyCellar(): ReactNode {
  return (
    <EmptyState
      icon="bottle-wine-outline"
      title="Start your cellar"
      message="Photograph a label. We’ll fill in the wine and when to drink it."
    >
      <Button icon="line-scan" label="Scan a label" onPress={() => router.push("/scan")} />
      <Button variant="tonal" icon="plus" label="Add manually" onPress={() => openBottleForm()} />
      <Button
        variant="text"
        label="Import from another app"
        onPress={() => router.push("/import")}
      />
    </EmptyState>
  );
}
