import type { WineColour } from "@corkwell/domain/wine";
import type { WineStyle } from "../knowledge/types";

export type Season = "winter" | "spring" | "summer" | "autumn";

const SEASONS: readonly Season[] = ["winter", "spring", "summer", "autumn"];

const SOUTHERN_COUNTRIES = new Set(
  "AR AU BR BW CL FK LS MG MU MZ NA NC NZ PY RE SZ UY ZA ZW".split(" "),
);
const TROPICAL_COUNTRIES = new Set(
  `AG AO AW BB BF BI BJ BN BO BS BZ CD CF CG CI CM CO CR CU CV CW DJ DM DO EC ER ET FJ FM GA GD GF
  GH GM GN GP GQ GT GU GW GY HN HT ID IN JM KE KH KI KN KY LA LC LK LR MH ML MM MQ MV MW MY NE NG NI
  NR PA PE PF PG PH PR PW RW SB SC SG SL SN SR SS ST SV TD TG TH TL TO TT TV TZ UG VC VE VN VU WS ZM`.split(
    /\s+/,
  ),
);

interface SeasonPreference {
  /** Points for each level of body above medium. */
  bodyPoints: number;
  colourPoints: Partial<Record<WineColour, number>>;
}

const SEASON_PREFERENCES: Record<Season, SeasonPreference> = {
  winter: { bodyPoints: 3, colourPoints: { red: 1, fortified: 3, rose: -4 } },
  spring: { bodyPoints: -1.5, colourPoints: { white: 2, rose: 2 } },
  summer: { bodyPoints: -3, colourPoints: { white: 1, rose: 4, sparkling: 2, fortified: -3 } },
  autumn: { bodyPoints: 1.5, colourPoints: { red: 2 } },
};

/** Returns the meteorological season, or null in a country without four seasons. */
export function getSeason(date: string, country: string): Season | null {
  if (TROPICAL_COUNTRIES.has(country)) return null;
  const month = Number(date.slice(5, 7)) + (SOUTHERN_COUNTRIES.has(country) ? 6 : 0);
  return SEASONS[Math.floor((month % 12) / 3)] ?? null;
}

export function getSeasonPoints(season: Season | null, { body, colour }: WineStyle): number {
  if (!season) return 0;
  const { bodyPoints, colourPoints } = SEASON_PREFERENCES[season];
  return (body - 3) * bodyPoints + (colourPoints[colour] ?? 0);
}

export function isInSeason(season: Season | null, style: WineStyle): season is Season {
  return getSeasonPoints(season, style) >= 3;
}
