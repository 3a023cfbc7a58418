import { BOTTLE_DEFAULTS, type Bottle } from "@corkwell/schemas/bottles";
import { randomUUID } from "node:crypto";
import { createCellarWine } from "../../src/chat/cellar-wine";
import { replyToMessage } from "../../src/chat/reply-to-message";
import { INITIAL_CHAT_STATE, type ChatContext } from "../../src/chat/types";

export const BASEMENT_ID = randomUUID();
const TIMESTAMP = "2026-03-01T12:00:00.000Z";

export function createBottle(fields: Partial<Bottle> & Pick<Bottle, "name" | "colour">): Bottle {
  return {
    ...BOTTLE_DEFAULTS,
    id: randomUUID(),
    householdId: randomUUID(),
    quantity: 1,
    currency: "EUR",
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

/** Returns a function that sends a message and carries the conversation's state. It is 2026. */
export function startConversation(bottles: Bottle[], overrides: Partial<ChatContext> = {}) {
  const context: ChatContext = {
    cellar: bottles.map(createCellarWine),
    placeNamesById: new Map([[BASEMENT_ID, "Basement"]]),
    ratingsByWineKey: new Map(),
    currency: "EUR",
    country: "PT",
    budgetMaxEur: null,
    currentYear: 2026,
    scoreTaste: () => 65,
    ...overrides,
  };
  let state = INITIAL_CHAT_STATE;
  return (text: string) => {
    const reply = replyToMessage(text, state, context);
    state = JSON.parse(JSON.stringify(reply.state));
    const citedBottleIds = reply.content.citedBottles.map(({ bottleId }) => bottleId);
    return { ...reply.content, citedBottleIds };
  };
}

export const BAROLO = createBottle({
  producer: "Vietti",
  name: "Barolo Castiglione",
  vintage: 2016,
  colour: "red",
  quantity: 2,
  pricePaid: 52,
  windowFrom: 2024,
  windowTo: 2038,
  placeId: BASEMENT_ID,
  bin: "B4",
});
export const CHIANTI = createBottle({
  producer: "Fèlsina",
  name: "Chianti Classico",
  vintage: 2020,
  colour: "red",
  quantity: 4,
  pricePaid: 19,
  windowFrom: 2022,
  windowTo: 2026,
});
export const MALBEC = createBottle({
  producer: "Catena",
  name: "Malbec",
  vintage: 2022,
  region: "Mendoza",
  colour: "red",
  pricePaid: 30,
  windowFrom: 2023,
  windowTo: 2030,
});
export const CHABLIS = createBottle({
  producer: "William Fèvre",
  name: "Chablis",
  vintage: 2023,
  colour: "white",
  pricePaid: 24,
  windowFrom: 2024,
  windowTo: 2030,
});
export const MEURSAULT = createBottle({
  producer: "Roulot",
  name: "Meursault",
  vintage: 2020,
  colour: "white",
  pricePaid: 90,
  windowFrom: 2024,
  windowTo: 2034,
});
export const RIESLING = createBottle({
  producer: "Dr. Loosen",
  name: "Riesling Kabinett",
  vintage: 2021,
  region: "Mosel",
  colour: "white",
  pricePaid: 15,
  windowFrom: 2022,
  windowTo: 2033,
});
export const CELLAR = [BAROLO, CHIANTI, MALBEC, CHABLIS, MEURSAULT, RIESLING];
