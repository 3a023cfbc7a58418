import { expect, it } from "vitest";
import { getWindowStatus } from "../src/window-status";

it.each([
  [null, null, "unknown"],
  [2028, 2030, "too_young"],
  [2027, 2027, "ready"],
  [2020, 2026, "past"],
  [2020, null, "ready"],
  [null, 2030, "ready"],
])("rates the window %s to %s in 2027 as %s", (windowFrom, windowTo, expectedStatus) => {
  expect(getWindowStatus({ windowFrom, windowTo }, 2027)).toBe(expectedStatus);
});
