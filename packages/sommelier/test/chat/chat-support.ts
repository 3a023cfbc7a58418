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
