import type { PropsWithChildren, ReactNode } from "react";
import { useUpdateUser, useUser } from "@/hooks/use-account";

type OnboardingModule = typeof import("@/components/taste/Onboarding");

/**
 * Shows onboarding in place of `children` until it is finished or skipped. The gate opens without
 * waiting for the server; if `tourDone` cannot be saved, onboarding returns at the next launch.
 */
export function OnboardingGate({ children }: PropsWithChildren): ReactNode {
  const { tourDone } = useUser();
  const { mutate: updateUser, isIdle } = useUpdateUser();
  if (tourDone || !isIdle) return children;

  // Required here because it imports the wine knowledge, which later launches do not evaluate.
  const { Onboarding }: OnboardingModule = require("@/components/taste/Onboarding");
  return <Onboarding onFinish={() => updateUser({ tourDone: true })} />;
}
