import type { DailyPick } from "@corkwell/schemas/daily-picks";
import { router, type Href } from "expo-router";
import type { FilterParams } from "../cellar/filter-params";

/** Closes the screens above the tabs first; otherwise the router would push a second tab navigator. */
export function openTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

export function openCellarFilter(params: FilterParams): void {
  openTab({ pathname: "/", params });
}

export function askAboutPick({ wineName }: DailyPick): void {
  openTab({ pathname: "/sommelier", params: { question: `Tell me about ${wineName}` } });
}
