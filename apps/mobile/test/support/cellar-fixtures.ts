import { BOTTLE_DEFAULTS, type Bottle } from "@corkwell/schemas/bottles";
import type { Opening } from "@corkwell/schemas/openings";
import type { Place } from "@corkwell/schemas/places";
import { randomUUID } from "node:crypto";
import { HOUSEHOLD_ID, USER_ID } from "./account-fixtures";

const CREATED_AT = "2024-01-01T12:00:00.000Z";

export function createBottle(fields: Partial<Bottle> = {}): Bottle {
  return {
    ...BOTTLE_DEFAULTS,
    id: randomUUID(),
    householdId: HOUSEHOLD_ID,
    name: "Barolo",
    colour: "red",
    quantity: 1,
    currency: "EUR",
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...fields,
  };
}

export function createPlace(name: string): Place {
  return { id: randomUUID(), householdId: HOUSEHOLD_ID, name };
}

export function createOpening(bottle: Bottle, fields: Partial<Opening> = {}): Opening {
  return {
    id: randomUUID(),
    bottleId: bottle.id,
    wine: bottle,
    openedBy: USER_ID,
    participantIds: [USER_ID],
    participants: [{ id: USER_ID, displayName: "Maria" }],
    placeId: null,
    placeName: null,
    openedAt: CREATED_AT,
    undone: false,
    ratings: [],
    ...fields,
  };
}

/** Stubs the two change feeds. Writes fail as network errors, so they stay queued and visible. */
export function createCellarRoutes({
  bottles = [],
  places = [],
  openings = [],
  guestOpenings = [],
} = {}) {
  const page = { cursor: "cursor", hasMore: false, isFullSync: false };
  return {
    "GET /bottles": { ...page, bottles, places, deletedIds: [] },
    "GET /openings": { ...page, openings, guestOpenings },
  };
}
