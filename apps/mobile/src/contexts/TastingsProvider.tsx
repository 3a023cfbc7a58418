import type { PropsWithChildren, ReactNode } from "react";

export function TastingsProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
