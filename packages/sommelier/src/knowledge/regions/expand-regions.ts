import { WINE_COLOURS, type WineColour } from "@corkwell/domain/wine";
import type { Region, RegionWine } from "../types";
import type { RegionDefinition, RegionEntry, RegionGroup } from "./types";

function resolveColours(
  { colours, wines, defaultColour }: RegionDefinition,
  parent: Region | undefined,
): Pick<Region, "colours" | "defaultColour"> {
  const ownColours = colours ?? (wines && WINE_COLOURS.filter((colour) => wines[colour]));
  if (!ownColours) {
    return {
      colours: parent?.colours ?? [],
      defaultColour: defaultColour ?? parent?.defaultColour ?? null,
    };
  }
  const onlyColour = ownColours.length === 1 ? ownColours[0] : null;
  return { colours: ownColours, defaultColour: defaultColour ?? onlyColour ?? null };
}

function resolveWine(
  definition: RegionDefinition,
  colour: WineColour,
  ancestors: readonly Region[],
): RegionWine | undefined {
  const wine = definition.wines?.[colour];
  if (!wine) return ancestors.find((ancestor) => ancestor.wines[colour])?.wines[colour];
  return "grapes" in wine
    ? { ...wine, areGrapesImplied: true }
    : { styleId: wine.styleId, grapes: wine.oneOf, areGrapesImplied: false };
}

/** `ancestors` starts with the parent. */
function expandEntry(entry: RegionEntry, country: string, ancestors: readonly Region[]): Region[] {
  const definition = typeof entry === "string" ? { name: entry } : entry;
  const [parent] = ancestors;
  const { colours, defaultColour } = resolveColours(definition, parent);
  const region: Region = {
    name: definition.name,
    aliases: definition.aliases ?? [],
    isAmbiguousName: definition.isAmbiguousName ?? false,
    country,
    parentName: parent?.name ?? null,
    colours,
    defaultColour,
    wines: Object.fromEntries(
      colours.map((colour) => [colour, resolveWine(definition, colour, ancestors)]),
    ),
    grapeStyleIds: { ...parent?.grapeStyleIds, ...definition.grapeStyleIds },
    qualityLevel: definition.qualityLevel ?? parent?.qualityLevel ?? null,
    description: definition.description ?? null,
  };
  const subregions = (definition.subregions ?? []).flatMap((subregion) =>
    expandEntry(subregion, country, [region, ...ancestors]),
  );
  return [region, ...subregions];
}

/** Flattens the region tree of one country and resolves the inherited fields. */
export function expandRegionGroup({ country, regions }: RegionGroup): Region[] {
  return regions.flatMap((entry) => expandEntry(entry, country, []));
}
