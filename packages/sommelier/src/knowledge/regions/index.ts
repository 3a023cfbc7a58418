import type { Region } from "../types";
import { AFRICA_REGIONS } from "./africa";
import { ASIA_REGIONS } from "./asia";
import { CENTRAL_EUROPE_REGIONS } from "./central-europe";
import { EASTERN_EUROPE_REGIONS } from "./eastern-europe";
import { expandRegionGroup } from "./expand-regions";
import { FRANCE_BORDEAUX_REGIONS } from "./france-bordeaux";
import { FRANCE_BURGUNDY_REGIONS } from "./france-burgundy";
import { FRANCE_NORTH_REGIONS } from "./france-north";
import { FRANCE_SOUTH_REGIONS } from "./france-south";
import { GERMANY_REGIONS } from "./germany";
import { ITALY_NORTH_REGIONS } from "./italy-north";
import { ITALY_SOUTH_REGIONS } from "./italy-south";
import { NORTH_AMERICA_REGIONS } from "./north-america";
import { OCEANIA_REGIONS } from "./oceania";
import { PORTUGAL_REGIONS } from "./portugal";
import { SOUTH_AMERICA_REGIONS } from "./south-america";
import { SPAIN_REGIONS } from "./spain";
import { UNITED_KINGDOM_REGIONS } from "./united-kingdom";

/** Each region precedes its subregions. */
export const REGIONS: readonly Region[] = [
  ...FRANCE_BORDEAUX_REGIONS,
  ...FRANCE_BURGUNDY_REGIONS,
  ...FRANCE_NORTH_REGIONS,
  ...FRANCE_SOUTH_REGIONS,
  ...ITALY_NORTH_REGIONS,
  ...ITALY_SOUTH_REGIONS,
  ...SPAIN_REGIONS,
  ...PORTUGAL_REGIONS,
  ...GERMANY_REGIONS,
  ...CENTRAL_EUROPE_REGIONS,
  ...UNITED_KINGDOM_REGIONS,
  ...EASTERN_EUROPE_REGIONS,
  ...ASIA_REGIONS,
  ...AFRICA_REGIONS,
  ...NORTH_AMERICA_REGIONS,
  ...SOUTH_AMERICA_REGIONS,
  ...OCEANIA_REGIONS,
].flatMap(expandRegionGroup);
