/** Two place names of one household conflict when their keys are equal. */
export function getPlaceNameKey(name: string): string {
  return name.normalize("NFC").trim().replace(/\s+/g, " ").toLowerCase();
}
