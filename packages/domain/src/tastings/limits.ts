export const MAX_TASTING_MEMBER_COUNT = 50;
export const MAX_FLIGHT_WINE_COUNT = 30;
export const MAX_TASTING_NAME_LENGTH = 80;
export const TASTING_CODE_LENGTH = 6;

/** A live tasting gets a new host after its host has been disconnected for this long. */
export const HOST_ABSENCE_TIMEOUT_MS = 10 * 60 * 1000;
