import type { WineColour } from "@corkwell/domain/wine";
import { subHours } from "date-fns/subHours";
import { randomUUID } from "node:crypto";
import { createBottle } from "../../src/controllers/cellar/bottles.controller";
import { storeMedia } from "../../src/controllers/labels/media.controller";
import { openBottle, rateOpening } from "../../src/controllers/cellar/openings.controller";
import { savePlace } from "../../src/controllers/cellar/places.controller";
import type { Services } from "../../src/services/services";
import { DEMO_LABELS, renderDemoPhoto } from "./demo-label-photos";
import type { DemoUsers } from "./users.seed";

// prettier-ignore
type DemoBottle = [producer: string, name: string, vintage: number | null, region: string, country: string, colour: WineColour, grapes: string[], quantity: number, placeName: string, bin: string, pricePaid: number, windowFrom: number, windowTo: number];

// prettier-ignore
const DEMO_BOTTLES: DemoBottle[] = [
  ["Vietti", "Barolo Castiglione", 2016, "Barolo", "IT", "red", ["Nebbiolo"], 3, "Basement", "B4", 52, 2024, 2038],
  ["La Rioja Alta", "Viña Ardanza Reserva", 2015, "Rioja", "ES", "red", ["Tempranillo", "Garnacha"], 7, "Basement", "A1", 29, 2021, 2032],
  ["Dr. Loosen", "Riesling Kabinett", 2021, "Mosel", "DE", "white", ["Riesling"], 4, "Fridge", "", 16, 2022, 2033],
  ["Pol Roger", "Brut Réserve", null, "Champagne", "FR", "sparkling", ["Pinot Noir", "Chardonnay", "Pinot Meunier"], 1, "Fridge", "", 48, 2024, 2027],
  ["Domaine Tempier", "Bandol Rosé", 2023, "Bandol", "FR", "rose", ["Mourvèdre", "Grenache", "Cinsault"], 2, "Kitchen", "", 34, 2024, 2029],
  ["Catena", "Malbec", 2021, "Mendoza", "AR", "red", ["Malbec"], 5, "Kitchen", "", 15, 2022, 2028],
  ["Ridge", "Geyserville", 2019, "Alexander Valley", "US", "red", ["Zinfandel", "Carignan"], 3, "Basement", "C2", 55, 2023, 2034],
  ["Château Léoville Barton", "Saint-Julien", 2020, "Saint-Julien", "FR", "red", ["Cabernet Sauvignon", "Merlot"], 12, "Basement", "D1", 88, 2030, 2055],
  ["Joh. Jos. Prüm", "Wehlener Sonnenuhr Spätlese", 2022, "Mosel", "DE", "white", ["Riesling"], 6, "Basement", "C1", 42, 2028, 2047],
  ["William Fèvre", "Chablis", 2022, "Chablis", "FR", "white", ["Chardonnay"], 4, "Fridge", "", 24, 2023, 2028],
  ["Louis Jadot", "Mâcon-Villages", 2020, "Mâcon-Villages", "FR", "white", ["Chardonnay"], 2, "Kitchen", "", 14, 2021, 2025],
  ["Produttori del Barbaresco", "Barbaresco", 2021, "Barbaresco", "IT", "red", ["Nebbiolo"], 6, "Basement", "B3", 36, 2028, 2040],
  ["Il Poggione", "Brunello di Montalcino", 2019, "Brunello di Montalcino", "IT", "red", ["Sangiovese"], 6, "Basement", "B1", 45, 2029, 2042],
  ["Jean Foillard", "Morgon Côte du Py", 2022, "Morgon", "FR", "red", ["Gamay"], 4, "Kitchen", "", 33, 2024, 2032],
  ["Soalheiro", "Alvarinho", 2024, "Vinho Verde", "PT", "white", ["Alvarinho"], 5, "Fridge", "", 12, 2025, 2027],
  ["Taylor's", "Vintage Port", 2017, "Porto", "PT", "fortified", ["Touriga Nacional", "Touriga Franca"], 3, "Basement", "D4", 95, 2032, 2067],
  ["Château Suduiraut", "Sauternes", 2015, "Sauternes", "FR", "dessert", ["Sémillon"], 2, "Basement", "D3", 58, 2021, 2050],
  ["Cloudy Bay", "Sauvignon Blanc", 2023, "Marlborough", "NZ", "white", ["Sauvignon Blanc"], 1, "Fridge", "", 26, 2023, 2027],
];

type DemoRating = [rater: keyof DemoUsers, score: number | null, note: string];

/** A null score leaves the pour waiting for that user's rating. */
// prettier-ignore
const DEMO_OPENINGS: [producer: string, ageInDays: number, ratings: DemoRating[]][] = [
  ["Cloudy Bay", 150, [["maria", 3, "Loud gooseberry. Fine on a hot day."], ["tom", 4.5, "More of this, please."]]],
  ["Vietti", 88, [["maria", 4.5, "Roses and tar. Better after an hour."], ["jonas", 4, "Firm, but lovely with the ragù."]]],
  ["Catena", 47, [["maria", 3, "A bit sweet and heavy for me."], ["jonas", 4, "Just right with the steak."]]],
  ["Dr. Loosen", 26, [["maria", 4, "Lime and slate. Tamed the curry."], ["priya", 4.5, "So light on its feet."]]],
  ["La Rioja Alta", 14, [["maria", 4.5, "Cedar, dried cherry, silk."], ["jonas", 4.5, "Buy more."]]],
  ["Jean Foillard", 0.5, [["maria", null, ""], ["jonas", 4.5, "Crunchy cherries. Gone too soon."]]],
];

export async function seedCellar(services: Services, users: DemoUsers): Promise<void> {
  const getPastTimestamp = (ageInDays: number): string =>
    subHours(services.clock.getNow(), ageInDays * 24).toISOString();

  const placeIds = new Map<string, string>();
  for (const name of ["Basement", "Fridge", "Home", "Kitchen"]) {
    placeIds.set(name, (await savePlace(services, users.maria, randomUUID(), { name })).id);
  }

  const bottleIds = new Map<string, string>();
  for (const [index, demoBottle] of DEMO_BOTTLES.entries()) {
    // prettier-ignore
    const [producer, name, vintage, region, country, colour, grapes, quantity, placeName, bin, pricePaid, windowFrom, windowTo] = demoBottle;
    const wine = { producer, name, vintage, region, country, colour, grapes, windowFrom, windowTo };
    const stock = { quantity, placeId: placeIds.get(placeName), bin, pricePaid };
    const label = DEMO_LABELS[producer];
    const photo = label && (await storeMedia(services, users.maria, await renderDemoPhoto(label)));
    const bottle = await createBottle(services, users.maria, {
      id: randomUUID(),
      ...wine,
      ...stock,
      ...photo,
      createdAt: getPastTimestamp(160 + index * 9),
    });
    bottleIds.set(producer, bottle.id);
  }

  for (const [producer, ageInDays, ratings] of DEMO_OPENINGS) {
    const openedAt = getPastTimestamp(ageInDays);
    const opening = await openBottle(services, users.maria, {
      id: randomUUID(),
      bottleId: bottleIds.get(producer)!,
      participantIds: ratings.map(([rater]) => users[rater].userId),
      placeId: placeIds.get("Home"),
      openedAt,
    });
    for (const [rater, score, note] of ratings) {
      if (score !== null)
        await rateOpening(services, users[rater], opening.id, { score, note, updatedAt: openedAt });
    }
  }
}
