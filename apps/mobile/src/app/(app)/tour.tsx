import type { ReactNode } from "react";
import { Tour } from "@/components/tour/Tour";
import { navigateBack } from "@/lib/navigation";

export default function TourScreen(): ReactNode {
  return <Tour finishLabel="Done" onFinish={navigateBack} />;
}
