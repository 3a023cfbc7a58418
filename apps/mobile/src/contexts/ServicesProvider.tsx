import { createContext } from "react";
import { useRequiredContext } from "@/hooks/use-required-context";
import type { AppServices } from "@/lib/device/app-services";

const ServicesContext = createContext<AppServices | null>(null);

export const ServicesProvider = ServicesContext.Provider;

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, "ServicesProvider");
}
