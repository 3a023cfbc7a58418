import { BOTTLE_DEFAULTS } from "@corkwell/schemas/bottles";
import { randomUUID } from "node:crypto";
import { createAccount, HOUSEHOLD_ID } from "./account-fixtures";

const CREATED_AT = "2024-03-01T12:00:00.000Z";
const TIMESTAMPS = { createdAt: CREATED_AT, updatedAt: CREATED_AT };

export const CONVERSATION = { id: randomUUID(), title: "Mushroom risotto", ...TIMESTAMPS };

export const BAROLO = {
  ...BOTTLE_DEFAULTS,
  ...TIMESTAMPS,
  id: randomUUID(),
  householdId: HOUSEHOLD_ID,
  name: "Barolo",
  producer: "Vietti",
  vintage: 2016,
  colour: "red",
  quantity: 2,
  bin: "B4",
  currency: "EUR",
};

export const WINE_TO_BUY = {
  catalogId: "langhe-nebbiolo",
  wine: { ...BAROLO, name: "Langhe Nebbiolo", vintage: null },
  reason: "Same grape",
  priceBand: { min: 18, max: 28, currency: "EUR" },
  paragraphIndex: 0,
};

export function createMessage(fields) {
  const lists = { citedBottleIds: [], citedBottles: [], winesToBuy: [], suggestions: [] };
  return { id: randomUUID(), role: "assistant", text: "Open the Barolo.", ...lists, ...fields };
}

/** Returns a handler for POST /ai/chat whose reply has `messageFields`. */
export function createChatHandler(messageFields = {}) {
  return ({ body }) => ({
    conversationId: CONVERSATION.id,
    userMessage: createMessage({ role: "user", text: body.text }),
    message: createMessage(messageFields),
    usage: createAccount({ usage: { aiTurnCount: 1 } }).usage,
  });
}

export const CELLAR_ROUTES = {
  "GET /bottles": { bottles: [BAROLO], deletedIds: [], places: [], cursor: "1", hasMore: false },
  "GET /openings": { openings: [], guestOpenings: [], cursor: "1", hasMore: false },
};
