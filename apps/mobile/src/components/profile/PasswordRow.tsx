import { router } from "expo-router";
import type { ReactNode } from "react";
import { ListRow } from "@/components/ui/ListRow";
import { useUser } from "@/hooks/use-account";

export function PasswordRow(): ReactNode {
  const { hasPassword } = useUser();
  return (
    <ListRow
      icon="lock-outline"
      title={hasPassword ? "Change password" : "Set a password"}
      onPress={() => router.navigate("/password")}
    />
  );
}
