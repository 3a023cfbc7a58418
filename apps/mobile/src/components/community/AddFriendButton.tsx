import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";

export function AddFriendButton({ className }: { className?: string }): ReactNode {
  return (
    <Button
      label="Add a friend"
      icon="account-plus-outline"
      onPress={() => router.push("/friends/add")}
      className={className}
    />
  );
}
