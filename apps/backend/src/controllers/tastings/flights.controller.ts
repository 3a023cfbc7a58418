import { GENERIC_AROMAS } from "@corkwell/domain/tastings/note-aromas";
import { getWineKey } from "@corkwell/domain/wine";
import type { WineSummary } from "@corkwell/schemas/common";
import { EMPTY_WINE, type FlightWineInput } from "@corkwell/schemas/tastings";
import { identifyWine } from "@corkwell/sommelier/wine/identify-wine";
import type { Database } from "../../database/connection";
import type { TastingWineRow } from "../../database/schema/tastings";
import { createNotFoundError } from "../../http/api-error";
import { assertOwnMedia, findBottleRow, pickWineSummary } from "../cellar/bottles.controller";

/** A bottle or image must belong to `householdId`, unless `previousWines` already refer to it. */
async function resolveWine(
  transaction: Database,
  householdId: string,
  { bottleId, ...fields }: FlightWineInput,
  previousWines: TastingWineRow[],
): Promise<WineSummary> {
  if (!previousWines.some(({ labelImageKey }) => labelImageKey === fields.labelImageKey)) {
    await assertOwnMedia(transaction, householdId, fields.labelImageKey);
  }
  if (!bottleId) return { ...EMPTY_WINE, ...fields };

  const source =
    previousWines.find((wine) => wine.bottleId === bottleId) ??
    (await findBottleRow(transaction, householdId, bottleId));
  if (!source) throw createNotFoundError("Bottle", bottleId);
  // A client sends null for a bottle photo whose upload finished after the bottle was chosen.
  const labelImageKey = fields.labelImageKey ?? source.labelImageKey;
  return { ...pickWineSummary(source), ...fields, labelImageKey };
}

/** Replaces all wines of a tasting. The stock of a referenced bottle is not changed. */
export async function replaceFlight(
  transaction: Database,
  householdId: string,
  tastingId: string,
  inputs: FlightWineInput[],
): Promise<void> {
  const previousWines = await transaction
    .deleteFrom("tastingWines")
    .where("tastingId", "=", tastingId)
    .returningAll()
    .execute();

  const rows = [];
  for (const [flightOrder, input] of inputs.entries()) {
    const wine = await resolveWine(transaction, householdId, input, previousWines);
    const { colour, style } = identifyWine(wine);
    rows.push({
      ...wine,
      tastingId,
      flightOrder,
      colour,
      bottleId: input.bottleId,
      wineKey: getWineKey(wine),
      aromas: [...(style?.aromas ?? GENERIC_AROMAS)],
    });
  }
  await transaction.insertInto("tastingWines").values(rows).execute();
}
