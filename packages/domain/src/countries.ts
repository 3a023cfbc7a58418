import { countries, type TCountryCode } from "countries-list";

const DEFAULT_CURRENCY = "USD";

export function isCountryCode(code: string): code is TCountryCode {
  return Object.hasOwn(countries, code);
}

/** Returns the English name for an ISO 3166 alpha-2 `code`, or `code` itself if it is unknown. */
export function getCountryName(code: string): string {
  return isCountryCode(code) ? countries[code].name : code;
}

export function getCountryCurrency(code: string): string {
  return (isCountryCode(code) && countries[code].currency[0]) || DEFAULT_CURRENCY;
}

export function listCountries(): { code: string; name: string }[] {
  // Hermes builds a new collator for every localeCompare call.
  const collator = new Intl.Collator("en");
  return Object.entries(countries)
    .map(([code, { name }]) => ({ code, name }))
    .sort((left, right) => collator.compare(left.name, right.name));
}
