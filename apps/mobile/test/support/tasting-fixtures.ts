import { EMPTY_WINE } from "@corkwell/schemas/tastings";
import { USER_ID } from "./account-fixtures";

export const TASTING_ID = "00000000-0000-4000-8000-000000000700";
export const GUEST_ID = "00000000-0000-4000-8000-000000000701";
export const WINE_IDS = [
  "00000000-0000-4000-8000-000000000710",
  "00000000-0000-4000-8000-000000000711",
];

const STARTS_AT = "2024-03-01T19:30:00.000Z";
const WINES = [
  { ...EMPTY_WINE, id: WINE_IDS[0], name: "Gavi", vintage: 2021, bottleId: null },
  { ...EMPTY_WINE, id: WINE_IDS[1], name: "Barolo", vintage: 2016, bottleId: null },
];

export function createTasting(fields = {}) {
  return {
    id: TASTING_ID,
    hostId: USER_ID,
    name: "Piedmont night",
    placeId: null,
    placeName: "Home",
    code: "K7M4QX",
    shareUrl: "https://corkwell.test/tastings/link?code=K7M4QX",
    status: "live",
    startsAt: STARTS_AT,
    blind: false,
    currentWineId: WINE_IDS[0],
    wineOfNightId: null,
    wineCount: WINES.length,
    wines: WINES.map((wine, order) => ({
      ...wine,
      tastingId: TASTING_ID,
      order,
      revealed: false,
      concealed: false,
      aromas: ["lemon", "almond"],
      scoredUserIds: [],
      ratings: [],
    })),
    members: [
      { userId: USER_ID, displayName: "Maria", joinedAt: STARTS_AT, connected: true },
      { userId: GUEST_ID, displayName: "Priya", joinedAt: STARTS_AT, connected: false },
    ],
    invitees: [],
    sequence: 0,
    ...fields,
  };
}

export function createListItem(fields = {}) {
  const counts = { memberCount: 2, currentWineOrder: 0 };
  return {
    ...createTasting(),
    ...counts,
    hostName: "Priya",
    invited: false,
    previewWines: WINES,
    wineOfNight: null,
    ...fields,
  };
}

export function createRecap(fields = {}, wineOfNightFields = {}) {
  const result = { scoreCount: 2, missed: false, poured: true };
  return {
    tastingId: TASTING_ID,
    name: "Piedmont night",
    placeId: null,
    placeName: "Home",
    startsAt: STARTS_AT,
    tasterCount: 2,
    wineOfNightId: WINE_IDS[1],
    tiedWineIds: [],
    favouriteWineId: WINE_IDS[1],
    summary: "Your favourite was Barolo at 5.0.",
    wines: [
      { ...WINES[0], ...result, myScore: 3, myNote: "", groupAverage: 3.5 },
      {
        ...WINES[1],
        ...result,
        myScore: 5,
        myNote: "Tar and roses",
        groupAverage: 4.5,
        ...wineOfNightFields,
      },
    ],
    ...fields,
  };
}
