import { randomInt } from "node:crypto";
import { describe, expect, it } from "vitest";
import { generateJoinCode } from "../../src/join-codes";
import { hasAroma, toggleAroma } from "../../src/tastings/note-aromas";
import { parseTastingCode } from "../../src/tastings/tasting-code";

describe("generateJoinCode", () => {
  it("uses no look-alike characters", () => {
    expect(generateJoinCode(2000, randomInt)).toMatch(/^[^0O1IL2Z5S8BUV]{2000}$/);
  });
});

describe("parseTastingCode", () => {
  it.each([
    "k7m4qx",
    " K7M-4QX ",
    "k7m 4qx",
    "https://corkwell.example/tastings/link?code=K7M4QX",
    "corkwell://tastings/join?code=k7m4qx",
    "Join me: https://corkwell.example/tastings/link?code=K7M4QX. See you!",
  ])("extracts the code from %j", (text) => {
    expect(parseTastingCode(text)).toBe("K7M4QX");
  });

  it.each(["", "K7M4Q", "K7M4QXA", "https://example.com/?code=K7M4QX"])("rejects %j", (text) => {
    expect(parseTastingCode(text)).toBeNull();
  });
});

describe("hasAroma", () => {
  it("matches a plural", () => {
    expect(hasAroma("Cherry and dried roses", "Rose")).toBe(true);
  });

  it("does not match part of a word", () => {
    expect(hasAroma("Rosemary", "Rose")).toBe(false);
  });
});

describe("toggleAroma", () => {
  it.each([
    ["", "cherry", "Cherry"],
    ["Cherry, ", "Rose", "Cherry, rose"],
    ["Long finish.", "rose", "Long finish.\nRose"],
    ["Long finish.\nRose", "rose", "Long finish."],
    ["Cherry, rose, tar", "Rose", "Cherry, tar"],
    ["Cherry and dried roses", "Rose", "Cherry and dried roses"],
  ])("maps note %j and aroma %j to %j", (note, aroma, expectedNote) => {
    expect(toggleAroma(note, aroma)).toBe(expectedNote);
  });
});
