import type { ReactNode } from "react";
import { ListRow } from "@/components/ui/ListRow";
import { useSignOut } from "@/hooks/use-sign-out";

export function SignOutRow(): ReactNode {
  const { confirmSignOut } = useSignOut();
  return <ListRow icon="logout" title="Sign out" destructive onPress={confirmSignOut} />;
}
