import type { PropsWithChildren, ReactNode } from "react";
import { Onboarding } from "@/components/taste/Onboarding";
import { useUpdateUser, useUser } from "@/hooks/use-account";

/**
 * Shows onboarding in place of `children` until it is finished or skipped. The gate opens without
 * waiting for the server; if `tourDone` cannot be saved, onboarding returns at the next launch.
 */
export function OnboardingGate({ children }: PropsWithChildren): ReactNode {
  const { tourDone } = useUser();
  const { mutate: updateUser, isIdle } = useUpdateUser();
  if (tourDone || !isIdle) return children;
  return <Onboarding onFinish={() => updateUser({ tourDone: true })} />;
}
