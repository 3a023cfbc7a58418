const DEFAULT_DRINKING_AGE = 18;

/** A country with regional rules is listed under its highest regional age. */
const COUNTRIES_BY_DRINKING_AGE: [age: number, countries: string[]][] = [
  [19, ["CA", "KR"]],
  [20, ["JP", "IS", "LT", "SE", "TH", "PY", "UZ", "BJ"]],
  [21, ["US", "AE", "ID", "MY", "KZ", "LK", "OM", "IQ", "CM", "PW", "WS", "SB", "NR", "MH"]],
  [25, ["IN"]],
];

export function getDrinkingAge(country: string): number {
  const entry = COUNTRIES_BY_DRINKING_AGE.find(([, countries]) => countries.includes(country));
  return entry?.[0] ?? DEFAULT_DRINKING_AGE;
}

/** Both dates are YYYY-MM-DD. In a common year, a 29 February birthday counts from 1 March. */
export function isOfDrinkingAge(birthDate: string, country: string, localDate: string): boolean {
  const firstLegalYear = Number(birthDate.slice(0, 4)) + getDrinkingAge(country);
  const currentYear = Number(localDate.slice(0, 4));
  if (currentYear !== firstLegalYear) return currentYear > firstLegalYear;
  return localDate.slice(5) >= birthDate.slice(5);
}
