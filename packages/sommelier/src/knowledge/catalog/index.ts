import { ASIA_WINES } from "./asia";
import { CENTRAL_EUROPE_WINES } from "./central-europe";
import { EASTERN_EUROPE_WINES } from "./eastern-europe";
import { FRANCE_BORDEAUX_WINES } from "./france-bordeaux";
import { FRANCE_BURGUNDY_WINES } from "./france-burgundy";
import { FRANCE_CHAMPAGNE_WINES } from "./france-champagne";
import { FRANCE_EAST_WINES } from "./france-east";
import { FRANCE_LOIRE_WINES } from "./france-loire";
import { FRANCE_RHONE_WINES } from "./france-rhone";
import { FRANCE_SOUTH_WINES } from "./france-south";
import { GERMANY_WINES } from "./germany";
import { ITALY_WINES } from "./italy";
import { NORTH_AMERICA_WINES } from "./north-america";
import { NORTHERN_EUROPE_WINES } from "./northern-europe";
import { OCEANIA_WINES } from "./oceania";
import { PORTUGAL_WINES } from "./portugal";
import { SOUTH_AFRICA_WINES } from "./south-africa";
import { SOUTH_AMERICA_WINES } from "./south-america";
import { SPAIN_WINES } from "./spain";
import type { CatalogWine } from "./types";

export const CATALOG_WINES: readonly CatalogWine[] = [
  ...ASIA_WINES,
  ...CENTRAL_EUROPE_WINES,
  ...EASTERN_EUROPE_WINES,
  ...FRANCE_BORDEAUX_WINES,
  ...FRANCE_BURGUNDY_WINES,
  ...FRANCE_CHAMPAGNE_WINES,
  ...FRANCE_EAST_WINES,
  ...FRANCE_LOIRE_WINES,
  ...FRANCE_RHONE_WINES,
  ...FRANCE_SOUTH_WINES,
  ...GERMANY_WINES,
  ...ITALY_WINES,
  ...NORTH_AMERICA_WINES,
  ...NORTHERN_EUROPE_WINES,
  ...OCEANIA_WINES,
  ...PORTUGAL_WINES,
  ...SOUTH_AFRICA_WINES,
  ...SOUTH_AMERICA_WINES,
  ...SPAIN_WINES,
];
