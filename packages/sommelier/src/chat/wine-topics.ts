import type { Grape, Region, WineIdentity } from "../knowledge/types";
import { identifyWine } from "../wine/identify-wine";
import { findGrape, findRegion, findStyle } from "../wine/lookup";
import { CATALOG_ENTRIES, type CatalogEntry } from "./catalog-entries";
import type {
  CellarWine,
  ChatContext,
  ChatState,
  Paragraph,
  WineCriterion,
  WineReference,
} from "./types";
import { formatCriterion } from "./wine-criteria";
import { formatBoldName } from "./wording";

/** What a question is about: a cellar bottle, a catalog wine, or a grape, region or style. */
export interface WineTopic {
  reference: WineReference;
  /** Markdown for the middle of a sentence, such as "the **Vietti Barolo 2016**". */
  label: string;
  identity: WineIdentity;
  description: string | null;
  wineKey?: string;
  priceEur?: number;
  cellarWine?: CellarWine;
  catalogEntry?: CatalogEntry;
  /** Set if the topic is a grape or a region as a whole. */
  grape?: Grape;
  region?: Region;
}

export function createBottleTopic(cellarWine: CellarWine): WineTopic {
  const { bottle, identity, wineKey, priceEur } = cellarWine;
  const catalogWine = CATALOG_ENTRIES.find((entry) => entry.wineKey === wineKey)?.wine;
  return {
    reference: { bottleId: bottle.id },
    label: `the ${formatBoldName(bottle)}`,
    description: catalogWine?.description ?? identity.style?.description ?? null,
    identity,
    wineKey,
    priceEur,
    cellarWine,
  };
}

export function createCatalogTopic(catalogEntry: CatalogEntry): WineTopic {
  const { wine, identity, wineKey, priceEur } = catalogEntry;
  return {
    reference: { catalogId: wine.id },
    label: `the ${formatBoldName(wine)}`,
    description: wine.description,
    identity,
    wineKey,
    priceEur,
    catalogEntry,
  };
}

/** Returns null unless `criteria` name a grape, a region or a style. */
export function createSubjectTopic(criteria: readonly WineCriterion[]): WineTopic | null {
  const getValue = (kind: WineCriterion["kind"]): string =>
    criteria.find((criterion) => criterion.kind === kind)?.value ?? "";
  const grape = findGrape(getValue("grape"));
  const region = findRegion(getValue("region"));
  const style = findStyle(getValue("style"));
  if (!grape && !region && !style) return null;

  const subject = criteria.filter(({ kind }) => kind !== "trait");
  const name = subject.map(formatCriterion).join(" ");
  const colour =
    criteria.find((criterion) => criterion.kind === "colour")?.value ??
    style?.colour ??
    identifyWine({ name }).colour ??
    region?.colours[0];
  const inferredIdentity = identifyWine({ name, colour, country: getValue("country") });
  const identity = style
    ? { ...inferredIdentity, style, sweetness: style.sweetness }
    : inferredIdentity;
  const topic = {
    reference: { subject },
    label: `**${name}**`,
    identity,
    description: identity.style?.description ?? null,
  };
  if (subject.length > 1) return topic;
  if (grape) return { ...topic, grape, description: grape.description };
  return region
    ? { ...topic, region, description: region.description ?? topic.description }
    : topic;
}

/** Returns null if the wine has since left the cellar or the catalog. */
export function resolveReference(
  reference: WineReference,
  { cellar, emptyBottle }: ChatContext,
): WineTopic | null {
  if ("subject" in reference) return createSubjectTopic(reference.subject);
  if ("catalogId" in reference) {
    const entry = CATALOG_ENTRIES.find(({ wine }) => wine.id === reference.catalogId);
    return entry ? createCatalogTopic(entry) : null;
  }
  const { bottleId } = reference;
  const wine =
    emptyBottle?.bottle.id === bottleId
      ? emptyBottle
      : cellar.find(({ bottle }) => bottle.id === bottleId);
  return wine ? createBottleTopic(wine) : null;
}

export function createTopicCards(topics: readonly WineTopic[]): Omit<Paragraph, "text"> {
  return {
    bottles: topics.flatMap(({ cellarWine }) => (cellarWine ? { wine: cellarWine } : [])),
    winesToBuy: topics.flatMap(({ catalogEntry: entry }) =>
      entry ? { wine: entry.wine, reason: entry.identity.style.name } : [],
    ),
  };
}

/** Returns the state in which "the second" and "it" refer to the cards of `paragraphs`. */
export function getListingChanges(paragraphs: readonly Paragraph[]): Partial<ChatState> {
  const listedWines = paragraphs.flatMap(({ bottles = [], winesToBuy = [] }) => [
    ...bottles.map(({ wine }) => ({ bottleId: wine.bottle.id })),
    ...winesToBuy.map(({ wine }) => ({ catalogId: wine.id })),
  ]);
  return { listedWines, focusedWine: listedWines[0] ?? null };
}
