import { memoizeByText } from "@corkwell/domain/memoize";
import type { WineColour } from "@corkwell/domain/wine";
import { COUNTRIES } from "../knowledge/countries";
import { STYLE_RULES } from "../knowledge/style-rules";
import type {
  Grape,
  QualityLevel,
  Region,
  StyleRule,
  StyleSource,
  WineStyle,
} from "../knowledge/types";
import type { WineEvidence } from "./collect-evidence";
import { findStatedSweetness } from "./infer-colour";
import { getRegionPath, getStyle } from "./lookup";
import { findGrapeMentions } from "./mentions";

export interface StyleSelection {
  style: WineStyle;
  source: StyleSource;
}

/** Regional styles that describe a blend, and therefore not a varietal wine of the first grape. */
const BLEND_STYLE_IDS = new Set(["red", "red-blend", "bordeaux-blend", "gsm-blend"]);

const listStyleRules = memoizeByText((baseStyleId) =>
  STYLE_RULES.filter((rule) => rule.baseStyleIds.includes(baseStyleId)),
);

const getCountryStyleIds = memoizeByText(
  (countryCode) => COUNTRIES.find(({ code }) => code === countryCode)?.grapeStyleIds ?? {},
);

const findSynonymStyleId = memoizeByText((grapeName) => {
  const [mention] = findGrapeMentions(grapeName);
  return mention?.value.synonymStyleIds?.[mention.phrase] ?? null;
});

/** Returns `region` or its nearest ancestor that makes `colour` and does not exclude `grape`. */
export function findProducingRegion(
  region: Region | null,
  colour: WineColour,
  grape?: Grape,
): Region | null {
  if (!region) return null;
  const producingRegion = getRegionPath(region).find(({ wines: { [colour]: wine } }) =>
    grape && wine?.areGrapesImplied ? wine.grapes.includes(grape.name) : wine !== undefined,
  );
  return producingRegion ?? null;
}

/** Returns the region's style if it describes a wine made from `grape`. */
function findRegionStyleId(
  region: Region | null,
  colour: WineColour,
  grape?: Grape,
): string | null {
  const wine = findProducingRegion(region, colour, grape)?.wines[colour];
  if (!wine) return null;
  if (!grape || wine.areGrapesImplied) return wine.styleId;
  return wine.grapes[0] === grape.name && !BLEND_STYLE_IDS.has(wine.styleId) ? wine.styleId : null;
}

function selectBaseStyle(evidence: WineEvidence, colour: WineColour): StyleSelection {
  const { terms, namedWine, region, statedRegion, country, mainGrapeSpelling } = evidence;
  const [grape] = evidence.grapes;
  const regionSource = statedRegion ? "region" : "producer";

  function matchColour(source: StyleSource, styleId?: string | null): StyleSelection | null {
    const style = styleId ? getStyle(styleId) : null;
    return style?.colour === colour ? { style, source } : null;
  }

  function matchGrape({ name, styleId }: Grape): StyleSelection | null {
    return (
      matchColour("grape", region?.grapeStyleIds[name]) ??
      matchColour("grape", getCountryStyleIds(country ?? "")[name]) ??
      matchColour("grape", findSynonymStyleId(mainGrapeSpelling)) ??
      matchColour("grape", styleId)
    );
  }

  return (
    matchColour("term", terms.find((term) => matchColour("term", term.styleId))?.styleId) ??
    matchColour("producer", namedWine?.styleId) ??
    matchColour(regionSource, findRegionStyleId(region, colour, grape)) ??
    (grape && matchGrape(grape)) ??
    matchColour(regionSource, findRegionStyleId(region, colour)) ?? {
      style: getStyle(colour),
      source: "colour",
    }
  );
}

function matchesRule(
  rule: StyleRule,
  evidence: WineEvidence,
  colour: WineColour,
  qualityLevel: QualityLevel,
): boolean {
  const { terms, grapes, vintage } = evidence;
  if (rule.termName && !terms.some(({ name }) => name === rule.termName)) return false;
  if (rule.grapeName && !grapes.some(({ name }) => name === rule.grapeName)) return false;
  if (rule.qualityLevel && rule.qualityLevel !== qualityLevel) return false;
  if (rule.requiresVintage && vintage === null) return false;
  if (!rule.sweetnessRange) return true;
  const [minimum, maximum] = rule.sweetnessRange;
  const sweetness = findStatedSweetness(terms, colour);
  return sweetness !== null && sweetness >= minimum && sweetness <= maximum;
}

/** Returns the most specific style of `colour` that `evidence` supports. */
export function selectStyle(
  evidence: WineEvidence,
  colour: WineColour,
  qualityLevel: QualityLevel,
): StyleSelection {
  const selection = selectBaseStyle(evidence, colour);
  const rule = listStyleRules(selection.style.id).find((candidate) =>
    matchesRule(candidate, evidence, colour, qualityLevel),
  );
  if (!rule) return selection;
  const source = selection.source === "colour" ? "term" : selection.source;
  return { style: getStyle(rule.styleId), source };
}
