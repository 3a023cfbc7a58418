import type { PropsWithChildren, ReactNode } from "react";

export function CellarProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
