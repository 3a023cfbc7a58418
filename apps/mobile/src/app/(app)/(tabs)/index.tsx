import type { ReactNode } from "react";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/TabHeader";

export default function CellarScreen(): ReactNode {
  return <Screen header={<TabHeader title="Cellar" />} />;
}
