import type { Producer } from "../types";
import { ASIA_AND_NORTH_AFRICA_PRODUCERS } from "./asia-and-north-africa";
import { CENTRAL_EUROPE_PRODUCERS } from "./central-europe";
import { EASTERN_EUROPE_PRODUCERS } from "./eastern-europe";
import { FRANCE_BORDEAUX_PRODUCERS } from "./france-bordeaux";
import { FRANCE_BURGUNDY_PRODUCERS } from "./france-burgundy";
import { FRANCE_CHAMPAGNE_PRODUCERS } from "./france-champagne";
import { FRANCE_EAST_PRODUCERS } from "./france-east";
import { FRANCE_LOIRE_PRODUCERS } from "./france-loire";
import { FRANCE_RHONE_PRODUCERS } from "./france-rhone";
import { FRANCE_SOUTH_PRODUCERS } from "./france-south";
import { GERMANY_PRODUCERS } from "./germany";
import { INTERNATIONAL_BRANDS_PRODUCERS } from "./international-brands";
import { ITALY_PRODUCERS } from "./italy";
import { NORTH_AMERICA_PRODUCERS } from "./north-america";
import { NORTHERN_EUROPE_PRODUCERS } from "./northern-europe";
import { OCEANIA_PRODUCERS } from "./oceania";
import { PORTUGAL_PRODUCERS } from "./portugal";
import { SOUTH_AFRICA_PRODUCERS } from "./south-africa";
import { SOUTH_AMERICA_PRODUCERS } from "./south-america";
import { SPAIN_PRODUCERS } from "./spain";
import type { ProducerGroup } from "./types";

function expandProducerGroup({ country, region, producers }: ProducerGroup): Producer[] {
  return producers.map((entry) => {
    const [name, ...aliases] = typeof entry === "string" ? ([entry] as const) : entry;
    return { name, aliases, country, region };
  });
}

export const PRODUCERS: readonly Producer[] = [
  ...ASIA_AND_NORTH_AFRICA_PRODUCERS,
  ...CENTRAL_EUROPE_PRODUCERS,
  ...EASTERN_EUROPE_PRODUCERS,
  ...FRANCE_BORDEAUX_PRODUCERS,
  ...FRANCE_BURGUNDY_PRODUCERS,
  ...FRANCE_CHAMPAGNE_PRODUCERS,
  ...FRANCE_EAST_PRODUCERS,
  ...FRANCE_LOIRE_PRODUCERS,
  ...FRANCE_RHONE_PRODUCERS,
  ...FRANCE_SOUTH_PRODUCERS,
  ...GERMANY_PRODUCERS,
  ...INTERNATIONAL_BRANDS_PRODUCERS,
  ...ITALY_PRODUCERS,
  ...NORTH_AMERICA_PRODUCERS,
  ...NORTHERN_EUROPE_PRODUCERS,
  ...OCEANIA_PRODUCERS,
  ...PORTUGAL_PRODUCERS,
  ...SOUTH_AFRICA_PRODUCERS,
  ...SOUTH_AMERICA_PRODUCERS,
  ...SPAIN_PRODUCERS,
].flatMap(expandProducerGroup);
