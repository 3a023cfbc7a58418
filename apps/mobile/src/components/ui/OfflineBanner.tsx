import type { ReactNode } from "react";
import { useIsOnline } from "@/hooks/use-is-online";
import { Notice } from "./Notice";

export function OfflineBanner({ message = "You’re offline." }: { message?: string }): ReactNode {
  const isOnline = useIsOnline();
  return !isOnline && <Notice icon="cloud-off-outline" message={message} className="mx-4 mb-2" />;
}
