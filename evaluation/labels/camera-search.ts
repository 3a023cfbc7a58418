import type { NewBottle } from "@corkwell/schemas/bottles";
import type { CellarMatch } from "@corkwell/schemas/scan";
import type { ApiClient } from "../../apps/backend/dev/api-client";
import { getExpectedVintage, type Outcome, type ScannedPhoto } from "./label-rows";

function createTypedFields({ row }: ScannedPhoto): Partial<NewBottle> {
  return {
    name: row.name ?? row.grapes[0] ?? row.region?.[0] ?? row.producer?.[0] ?? "Wine",
    producer: row.producer?.[0],
    vintage: getExpectedVintage(row),
    region: row.region?.[0],
    colour: row.colour ?? "red",
    grapes: row.grapes,
  };
}

function createScannedFields({ scan }: ScannedPhoto): Partial<NewBottle> {
  return Object.fromEntries(
    Object.entries(scan?.draft ?? {}).filter(([, value]) => value !== null),
  );
}

/** Searches for each wine as typed, then deleted, then as scanned from another of its photos. */
export async function evaluateCameraSearch(
  client: ApiClient,
  photos: ScannedPhoto[],
): Promise<Outcome[]> {
  const searchCellar = ({ labelImageKey }: ScannedPhoto): Promise<CellarMatch> =>
    client.fetchBody("POST", "/ai/camera-search", { labelImageKey });
  const firstPhotos = photos.filter(
    (photo) =>
      photo.row.kind !== "negative" &&
      photo === photos.find(({ row }) => row.wineId === photo.row.wineId),
  );
  const typedBottles = await Promise.all(
    firstPhotos.map((photo) => client.createBottle(createTypedFields(photo))),
  );
  const outcomes: Outcome[] = [];
  const addOutcome = ({ row }: ScannedPhoto, measure: string, isTrue: boolean): void =>
    void outcomes.push({ row, measure, isTrue });

  for (const [index, firstPhoto] of firstPhotos.entries()) {
    const winePhotos = photos.filter(({ row }) => row.wineId === firstPhoto.row.wineId);
    const typedId = typedBottles[index]!.id;
    for (const photo of winePhotos) {
      const { matchedBottleId, candidateBottleIds } = await searchCellar(photo);
      addOutcome(photo, "right bottle first", candidateBottleIds[0] === typedId);
      addOutcome(photo, "opened without a chooser", matchedBottleId === typedId);
      addOutcome(photo, "wrong bottle opened", ![null, typedId].includes(matchedBottleId));
    }

    await client.fetchBody("DELETE", `/bottles/${typedId}`);
    for (const photo of winePhotos) {
      addOutcome(
        photo,
        "bottle opened for an absent wine",
        (await searchCellar(photo)).matchedBottleId !== null,
      );
    }

    const scannedBottle = await client.createBottle(createScannedFields(firstPhoto));
    for (const photo of winePhotos.slice(1)) {
      addOutcome(
        photo,
        "scanned bottle opened from another photo",
        (await searchCellar(photo)).matchedBottleId === scannedBottle.id,
      );
    }
    await client.fetchBody("DELETE", `/bottles/${scannedBottle.id}`);
    await client.createBottle(createTypedFields(firstPhoto));
  }
  return outcomes;
}
