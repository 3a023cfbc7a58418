import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";

export default function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="link-variant-off"
        title="That link leads nowhere"
        message="It may be incomplete, or meant for a newer version of Corkwell."
      >
        <Button label="Go to my cellar" onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </Screen>
  );
}
