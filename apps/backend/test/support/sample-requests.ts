import { ADULT_PROFILE } from "../../dev/api-client";
import { LISBON, LISBON_CITY_ID, RED_PALATE } from "../discover/fixtures";
import { SAMPLE_CSV, SAMPLE_IMAGE, SAMPLE_PASSWORD } from "./sample-resources";
import { START_TIME } from "./test-clock";

export interface SampleRequest {
  params?: object;
  query?: object;
  body?: object;
  file?: Buffer;
}

const WINE = {
  name: "Cannubi",
  producer: "Brezza",
  vintage: 2016,
  region: "Barolo",
  country: "IT",
  colour: "red",
  grapes: ["Nebbiolo"],
};
const BOTTLE = {
  ...WINE,
  labelImageKey: "$image",
  quantity: 1,
  placeId: "$place",
  bin: "B4",
  volumeMl: 750,
  notes: "A gift",
  pricePaid: 24.5,
  currency: "EUR",
  windowFrom: 2024,
  windowTo: 2040,
  aiFilled: false,
};
const TASTING = {
  name: "Piedmont night",
  startsAt: START_TIME,
  placeId: "$place",
  blind: true,
  wines: [{ ...WINE, bottleId: "$bottle", labelImageKey: "$image" }],
};
const OPERATION = { operationId: "$newId", updatedAt: START_TIME };
const FIRST_PAGE = { query: { cursor: "" } };
const USER_TARGET = { targetType: "user", targetId: "$friend" };

/**
 * A valid request to every route, with all of its optional fields. A string that starts with "$"
 * names a resource of sample-resources.ts.
 */
export const SAMPLE_REQUESTS: Record<string, SampleRequest> = {
  "GET /health": {},
  "GET /openapi.json": {},
  "GET /legal/privacy": {},
  "GET /legal/terms": {},

  "POST /auth/email-link": { body: { email: "alex@corkwell.test", purpose: "sign-in" } },
  "GET /auth/link": { query: { token: "token", purpose: "password-reset" } },
  "POST /auth/verify": {
    body: { token: "$linkToken", profile: ADULT_PROFILE, password: SAMPLE_PASSWORD },
  },
  "POST /auth/password": { body: { email: "$email", password: SAMPLE_PASSWORD } },
  "POST /auth/refresh": { body: { refreshToken: "$refreshToken" } },
  "POST /auth/sign-out": {},

  "GET /me": {},
  "PATCH /me": {
    body: {
      displayName: "Rui",
      currency: "GBP",
      timeZone: "Europe/London",
      discoverable: true,
      tourDone: true,
    },
  },
  "DELETE /me": {},
  "PUT /me/password": { body: { password: SAMPLE_PASSWORD, currentPassword: "" } },
  "GET /me/companions": {},
  "GET /me/data": {},
  "GET /me/city": {},
  "PUT /me/city": { body: { cityId: LISBON_CITY_ID } },
  "GET /me/shops": {},
  "GET /me/taste-profile": {},
  "PUT /me/taste-profile": { body: RED_PALATE },

  "POST /household/preview": { body: { inviteCode: "$inviteCode" } },
  "POST /household/join": { body: { inviteCode: "$inviteCode" } },
  "POST /household/leave": {},
  "DELETE /household/members/:id": { params: { id: "$member" } },
  "GET /billing/status": {},
  "POST /billing/trial": { body: { plan: "decanter", period: "yearly" } },
  "POST /billing/purchases": { body: { store: "apple", receipt: "$receipt" } },
  "POST /billing/apple/notifications": { body: { signedPayload: "$receipt" } },

  "GET /places": {},
  "PUT /places/:id": { params: { id: "$place" }, body: { name: "Fridge", ...OPERATION } },
  "DELETE /places/:id": { params: { id: "$place" } },
  "GET /bottles": FIRST_PAGE,
  "POST /bottles": { body: { ...BOTTLE, id: "$newId", createdAt: START_TIME } },
  "GET /bottles/:id": { params: { id: "$bottle" } },
  "PATCH /bottles/:id": { params: { id: "$bottle" }, body: { ...BOTTLE, ...OPERATION } },
  "DELETE /bottles/:id": { params: { id: "$bottle" } },
  "POST /bottles/:id/additions": {
    params: { id: "$bottle" },
    body: { operationId: "$newId", quantity: 1, addedAt: START_TIME },
  },
  "POST /bottles/:id/moves": {
    params: { id: "$bottle" },
    body: {
      operationId: "$newId",
      targetBottleId: "$secondBottle",
      quantity: 1,
      placeId: "$place",
      bin: "B4",
      movedAt: START_TIME,
    },
  },
  "POST /bottles/import": {
    query: {
      dryRun: false,
      importId: "$newId",
      columns: "name,vintage,quantity",
      sheetName: "Cellar",
      listLimit: 10,
    },
    file: SAMPLE_CSV,
  },
  "GET /bottles/export": {},
  "GET /imports/latest": {},
  "POST /imports/:id/undo": { params: { id: "$import" } },

  "GET /openings": FIRST_PAGE,
  "POST /openings": {
    body: {
      id: "$newId",
      bottleId: "$bottle",
      participantIds: ["$friend"],
      placeId: "$place",
      openedAt: START_TIME,
    },
  },
  "GET /openings/:id": { params: { id: "$opening" } },
  "POST /openings/:id/undo": { params: { id: "$opening" }, body: { undoneAt: START_TIME } },
  "PUT /openings/:id/rating": {
    params: { id: "$opening" },
    body: { score: 4.5, note: "Roses", ...OPERATION },
  },

  "POST /media": { file: SAMPLE_IMAGE },
  "GET /media/:key": { params: { key: "$image" }, query: { size: "thumbnail" } },
  "POST /ai/scan": { body: { labelImageKey: "$image" } },
  "POST /ai/camera-search": { body: { labelImageKey: "$image" } },
  "POST /ai/chat": {
    body: { text: "When should I drink it?", conversationId: "$conversation", bottleId: "$bottle" },
  },
  "GET /conversations": FIRST_PAGE,
  "GET /conversations/:id": { params: { id: "$conversation" } },
  "DELETE /conversations/:id": { params: { id: "$conversation" } },

  "GET /ai/daily-pick": {},
  "GET /daily-picks": FIRST_PAGE,
  "GET /daily-picks/:date/similar-bottle": { params: { date: "$pickDate" } },
  "GET /wishlist": {},
  "POST /wishlist": {
    body: { id: "$newId", wine: WINE, source: "shop", sourceName: "Adega", savedAt: START_TIME },
  },
  "DELETE /wishlist/:id": { params: { id: "$wishlistItem" } },

  "GET /tastings": FIRST_PAGE,
  "POST /tastings": { body: { ...TASTING, id: "$newId" } },
  "GET /tastings/link": { query: { code: "ABC234" } },
  "POST /tastings/join": { body: { code: "$tastingCode" } },
  "GET /tastings/:id": { params: { id: "$tasting" } },
  "PUT /tastings/:id": { params: { id: "$tasting" }, body: TASTING },
  "DELETE /tastings/:id": { params: { id: "$tasting" } },
  "POST /tastings/:id/start": { params: { id: "$tasting" } },
  "POST /tastings/:id/invitations": { params: { id: "$tasting" }, body: { userIds: ["$friend"] } },
  "DELETE /tastings/:id/members/:userId": { params: { id: "$tasting", userId: "$guest" } },
  "GET /tastings/:id/recap": { params: { id: "$endedTasting" } },
  "GET /tastings/:id/insights": { params: { id: "$endedTasting" } },

  "GET /users": { query: { query: "Alex" } },
  "GET /users/:id": { params: { id: "$user" } },
  "GET /users/:id/cellar": { params: { id: "$user" }, ...FIRST_PAGE },
  "GET /users/:id/connections": {
    params: { id: "$user" },
    query: { relation: "friends", cursor: "" },
  },
  "GET /feed": { query: { scope: "following", userId: "$user", cursor: "" } },
  "PUT /follows/:targetType/:targetId": { params: USER_TARGET },
  "DELETE /follows/:targetType/:targetId": { params: USER_TARGET },
  "POST /follows/friend-code": { body: { friendCode: "$friendCode" } },
  "GET /blocks": {},
  "PUT /blocks/:id": { params: { id: "$friend" } },
  "DELETE /blocks/:id": { params: { id: "$friend" } },
  "POST /reports": { body: { ...USER_TARGET, reason: "spam", details: "Advertises a shop" } },

  "POST /shops/nearby": { body: { ...LISBON, cursor: "" } },
  "POST /shops/featuring": { body: { ...LISBON, wine: WINE } },
  "GET /shops/:id": { params: { id: "$shop" } },
  "POST /suggestions": { body: LISBON },
  "PUT /suggestions/dismissals/:targetType/:targetId": { params: USER_TARGET },
  "DELETE /suggestions/dismissals/:targetType/:targetId": { params: USER_TARGET },
};
