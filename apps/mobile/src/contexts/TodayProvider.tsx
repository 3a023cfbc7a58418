import type { PropsWithChildren, ReactNode } from "react";

export function TodayProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
