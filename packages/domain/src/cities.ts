import cityData from "./cities.json";
import { getCountryName } from "./countries";
import { getDistanceMeters, isNearby, type Position } from "./geo";
import { memoizeByIdentity } from "./memoize";
import { normalizeText, tokenizeText } from "./text";

export interface City extends Position {
  /** GeoNames id. */
  id: number;
  name: string;
  /** The postal abbreviation of a US state, otherwise empty. */
  state: string;
  country: string;
}

type CityRow = [id: number, name: string, state: string, country: string, lat: number, lng: number];

/** Exceeds the latitude span of NEARBY_RADIUS_METERS. */
const NEARBY_LATITUDE_DEGREES = 0.25;

/** Additional search words by city name or country code. The source has one name for each. */
const SEARCH_ALIASES: Record<string, string> = {
  Antwerpen: "Antwerp",
  Århus: "Aarhus",
  Athens: "Athina",
  Brugge: "Bruges",
  Brussels: "Bruxelles",
  Copenhagen: "København",
  Florence: "Firenze",
  Genève: "Geneva",
  Genoa: "Genova",
  Gent: "Ghent",
  Göteborg: "Gothenburg",
  Köln: "Cologne",
  Kyiv: "Kiev",
  Lisbon: "Lisboa",
  Milan: "Milano",
  Munich: "München",
  Naples: "Napoli",
  "New York City": "NYC",
  Nürnberg: "Nuremberg",
  Porto: "Oporto",
  Prague: "Praha",
  Rome: "Roma",
  Sevilla: "Seville",
  "The Hague": "Den Haag",
  Turin: "Torino",
  Vienna: "Wien",
  Warsaw: "Warszawa",
  GB: "UK",
  US: "USA",
};

/** In descending order of population. */
export const CITIES: readonly City[] = (cityData.rows as CityRow[]).map(
  ([id, name, state, country, lat, lng]) => ({ id, name, state, country, lat, lng }),
);

export function findCity(cityId: number): City | null {
  return CITIES.find(({ id }) => id === cityId) ?? null;
}

/** Returns the nearest city first. */
export function listNearbyCities(origin: Position): City[] {
  return CITIES.filter(
    (city) =>
      Math.abs(city.lat - origin.lat) < NEARBY_LATITUDE_DEGREES &&
      isNearby(getDistanceMeters(origin, city)),
  ).sort((left, right) => getDistanceMeters(origin, left) - getDistanceMeters(origin, right));
}

/** Returns "Portugal" or "OR, United States". */
export function formatCityRegion({ state, country }: City): string {
  return [state, getCountryName(country)].filter(Boolean).join(", ");
}

/** Each word follows a space, so `includes(" " + prefix)` is a word prefix match. */
const getSearchText = memoizeByIdentity((city: City) => {
  const aliases = [SEARCH_ALIASES[city.name], SEARCH_ALIASES[city.country]];
  return ` ${normalizeText([city.name, formatCityRegion(city), ...aliases].join(" "))}`;
});

/** Matches on the name come first, then the cities of `homeCountry`, then the larger cities. */
export function searchCities(query: string, homeCountry: string): City[] {
  const prefixes = tokenizeText(query).map((token) => ` ${token}`);
  const getPriority = (city: City): number => {
    const isNameMatch = prefixes.length > 0 && getSearchText(city).startsWith(prefixes.join(""));
    return 2 * Number(isNameMatch) + Number(city.country === homeCountry);
  };
  return CITIES.filter((city) => prefixes.every((prefix) => getSearchText(city).includes(prefix)))
    .map((city, index) => ({ city, index, priority: getPriority(city) }))
    .sort((left, right) => right.priority - left.priority || left.index - right.index)
    .map(({ city }) => city);
}
