export interface WineVisibility {
  wineOrder: number;
  currentWineOrder: number;
  /** Order of the wine that was current when the member joined. Null if they joined before the start. */
  firstWineOrder: number | null;
}

/** A late member sees neither the wines poured before they joined nor the wines still to come. */
export function isWineVisible(visibility: WineVisibility): boolean {
  const { wineOrder, currentWineOrder, firstWineOrder } = visibility;
  return firstWineOrder === null || (wineOrder >= firstWineOrder && wineOrder <= currentWineOrder);
}

/** A blind tasting withholds a wine's identity until the wine is revealed or the tasting ends. */
export function isWineConcealed(
  tasting: { blind: boolean; status: string },
  wine: { revealed: boolean },
): boolean {
  return tasting.blind && tasting.status !== "ended" && !wine.revealed;
}
