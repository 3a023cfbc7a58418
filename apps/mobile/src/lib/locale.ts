import { isCountryCode } from "@corkwell/domain/countries";
import { getCalendars, getLocales } from "expo-localization";

export function getDeviceTimeZone(): string {
  return getCalendars()[0]?.timeZone ?? "UTC";
}

/** Returns an empty string when the device's region is not a country. */
export function getDeviceCountry(): string {
  const regionCode = getLocales()[0]?.regionCode ?? "";
  return isCountryCode(regionCode) ? regionCode : "";
}
