import { router } from "expo-router";
import type { ReactNode } from "react";
import { AgeGate } from "@/components/auth/AgeGate";
import { useAuthFlow } from "@/contexts/AuthFlowProvider";

export default function AgeGateScreen(): ReactNode {
  const { updateAuthFlow } = useAuthFlow();
  return (
    <AgeGate
      onPass={(ageDeclaration) => {
        updateAuthFlow({ ageDeclaration });
        router.navigate("/sign-up");
      }}
    />
  );
}
