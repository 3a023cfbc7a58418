import { decodeText } from "@corkwell/spreadsheets/read-table";
import { getCenter } from "geolib";
import { z } from "zod";
import { OPEN_STREET_MAP_ID_PREFIX } from "../../database/schema/discover";
import { validateShopEntry, type ShopEntry } from "./shop-entries";

const DAY_NAMES = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];

const pointSchema = z
  .tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)], z.number())
  .transform(([lng, lat]) => ({ lat, lng }));
const lineSchema = z.array(pointSchema);

const featureSchema = z.object({
  id: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()),
  geometry: z.discriminatedUnion("type", [
    z.object({ type: z.literal("Point"), coordinates: pointSchema }),
    z.object({ type: z.literal("LineString"), coordinates: lineSchema }),
    z.object({ type: z.literal("Polygon"), coordinates: z.array(lineSchema) }),
    z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(z.array(lineSchema)) }),
  ]),
});
type Tags = z.infer<typeof featureSchema>["properties"];

const collectionSchema = z.object({ features: z.array(z.unknown()) });

function formatAddress(tags: Tags): string | undefined {
  const street = [tags["addr:street"], tags["addr:housenumber"]].filter(Boolean).join(" ");
  return [street, tags["addr:city"]].filter(Boolean).join(", ") || undefined;
}

/** Spells out the common abbreviations: "Mo-Fr 10:00-19:00; Su off". */
function formatOpeningHours({ opening_hours: openingHours }: Tags): string | undefined {
  if (typeof openingHours !== "string") return undefined;
  return openingHours
    .replace(/\b[A-Z][a-z]\b/g, (code) => DAY_NAMES.find((name) => name.startsWith(code)) ?? code)
    .replace(/\bPH\b/g, "Public holidays")
    .replace(/\boff\b/g, "closed")
    .replace(/,(?=\S)/g, ", ")
    .replaceAll("-", "–");
}

function readFeature(input: unknown, index: number): ShopEntry {
  const featureLabel = `Feature ${index + 1}`;
  const result = featureSchema.safeParse(input);
  if (!result.success) {
    const [issue] = result.error.issues;
    return { source: featureLabel, error: `${issue?.path.join(".")}: ${issue?.message}` };
  }

  const { id, properties: tags, geometry } = result.data;
  // A bare number is ignored: it is either a row counter or ambiguous between nodes and ways.
  const osmId = [tags["@id"], id]
    .map(String)
    .find((text) => /^(node|way|relation)\/\d+$/.test(text));
  const source = osmId ? `${featureLabel} (${osmId})` : featureLabel;
  if (tags.shop === "vacant" || (tags["disused:shop"] && !tags.shop)) {
    return { source, error: "The shop is tagged as vacant or disused" };
  }
  const center = getCenter([geometry.coordinates].flat(3));
  if (!center) return { source, error: "geometry.coordinates is empty" };
  return validateShopEntry(source, {
    externalId: osmId && `${OPEN_STREET_MAP_ID_PREFIX}${osmId}`,
    name: tags.name ?? tags.brand ?? "",
    lat: center.latitude,
    lng: center.longitude,
    address: formatAddress(tags),
    hoursText: formatOpeningHours(tags),
  });
}

/** Reads a FeatureCollection whose properties are OpenStreetMap tags. */
export function readShopGeoJson(bytes: Uint8Array): ShopEntry[] {
  const collection = collectionSchema.safeParse(JSON.parse(decodeText(bytes))).data;
  if (!collection) throw new Error("Expected a GeoJSON FeatureCollection with a features array");
  return collection.features.map(readFeature);
}
