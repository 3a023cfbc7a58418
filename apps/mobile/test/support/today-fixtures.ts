import { BOTTLE_DEFAULTS, type Bottle } from "@corkwell/schemas/bottles";
import type { DailyPick } from "@corkwell/schemas/daily-picks";
import { addHours } from "date-fns/addHours";
import { randomUUID } from "node:crypto";
import { HOUSEHOLD_ID, USER_ID } from "./account-fixtures";

export function createDailyPick(fields: Partial<DailyPick> = {}): DailyPick {
  return {
    userId: USER_ID,
    date: "2024-01-08",
    expiresAt: addHours(new Date(), 1).toISOString(),
    wineName: "Benanti Etna Rosso",
    region: "Sicily",
    score: 92,
    reason: "A pale red from a volcano. You asked for light reds.",
    description: "A pale red from a volcano.",
    wine: {
      name: "Etna Rosso",
      producer: "Benanti",
      vintage: null,
      region: "Sicily",
      country: "IT",
      colour: "red",
      grapes: [],
    },
    parts: [
      { key: "base", label: "Starting point", detail: "Every wine begins here", points: 50 },
      { key: "style", label: "Style", detail: "You picked light reds", points: 42 },
    ],
    priceNote: "Usually €18–26.",
    seasonNote: null,
    isStretch: false,
    ...fields,
  };
}

/** In `year`, 2 bottles of Chablis are in their last year and 3 of Barolo are too young. */
export function createStock(year: number): Bottle[] {
  const createdAt = "2024-01-01T12:00:00.000Z";
  const fields = {
    ...BOTTLE_DEFAULTS,
    householdId: HOUSEHOLD_ID,
    vintage: 2020,
    createdAt,
    updatedAt: createdAt,
  };
  return [
    {
      ...fields,
      id: randomUUID(),
      name: "Chablis",
      colour: "white",
      quantity: 2,
      windowTo: year,
      pricePaid: 20,
      currency: "EUR",
    },
    {
      ...fields,
      id: randomUUID(),
      name: "Barolo",
      colour: "red",
      quantity: 3,
      windowFrom: year + 1,
      pricePaid: 50,
      currency: "GBP",
    },
  ];
}
