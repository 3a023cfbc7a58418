import { useServices } from "@/contexts/ServicesProvider";

export function useLegalPages(): (page: "privacy" | "terms") => void {
  const { browser, transport } = useServices();
  return (page) => void browser.openUrl(`${transport.baseUrl}/legal/${page}`);
}
