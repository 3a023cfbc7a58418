import { tokenizeText } from "@corkwell/domain/text";
import { describe, expect, it } from "vitest";
import { parseMessage } from "../../src/chat/parsing/parse-message";
import { DISHES, FOOD_COMPONENTS } from "../../src/knowledge/dishes";
import { CLASSIC_WINES } from "../../src/knowledge/dishes/classic-wines";
import { getFood, isFoodName } from "../../src/pairing/food-lookup";
import { resolveDish } from "../../src/pairing/resolve-dish";
import { MIN_SUITABLE_SCORE, scorePairing } from "../../src/pairing/score-pairing";
import { FAMILIAR_FOOD_NAMES } from "../../src/pairing/suggest-dishes";
import type { StyledIdentity } from "../../src/pairing/types";
import { identifyWine } from "../../src/wine/identify-wine";
import { findRegion, findStyle, getStyle } from "../../src/wine/lookup";

function parseDish(text: string) {
  return resolveDish(parseMessage(`What should I open with ${text}?`, "EUR").foodNames);
}

function createWine(styleId: string, region = ""): StyledIdentity {
  const style = getStyle(styleId);
  return { ...identifyWine({ name: "", region }), style, sweetness: style.sweetness };
}

function scoreStyle(dishText: string, styleId: string, region?: string) {
  return scorePairing(parseDish(dishText)!, createWine(styleId, region)).score;
}

describe("dish knowledge", () => {
  it("lists at least 900 dishes", () => {
    expect(DISHES.length).toBeGreaterThanOrEqual(900);
  });

  it("gives each name to one food", () => {
    const names = [...DISHES, ...FOOD_COMPONENTS].flatMap((food) => food.names);
    const keys = names.map((name) => tokenizeText(name).join(" "));

    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });

  it("refers only to known styles", () => {
    const styleIds = Object.values(CLASSIC_WINES).flatMap((wine) => [
      ...wine.styleIds,
      ...wine.similarStyleIds,
    ]);

    expect(styleIds.filter((id) => !findStyle(id))).toEqual([]);
  });

  it("refers only to known regions", () => {
    const regionNames = DISHES.flatMap(({ region }) => region ?? []);

    expect(regionNames.filter((name) => findRegion(name)?.name !== name)).toEqual([]);
  });

  it("suggests only known foods", () => {
    expect(FAMILIAR_FOOD_NAMES.filter((name) => !isFoodName(name))).toEqual([]);
  });

  it("recognizes every name of every dish in a sentence", () => {
    const unrecognizedNames = DISHES.flatMap((dish) =>
      dish.names.filter(
        (name) =>
          !parseMessage(`What goes with ${name}?`, "EUR")
            .foodNames.flat()
            .map(getFood)
            .includes(dish),
      ),
    );

    expect(unrecognizedNames).toEqual([]);
  });

  it("never rules out the first classic match of a dish", () => {
    const contradictedDishes = DISHES.filter(({ names, classics }) => {
      const wine = createWine(CLASSIC_WINES[classics[0]!].styleIds[0]!);
      return scorePairing(resolveDish([[names[0]]])!, wine).score < MIN_SUITABLE_SCORE;
    });

    expect(contradictedDishes.map(({ names }) => names[0])).toEqual([]);
  });
});

describe("resolveDish", () => {
  it.each([
    ["mushrom risoto", "mushroom risotto"],
    ["beef bourgignon", "beef bourguignon"],
    ["bibim bap", "bibimbap"],
    ["padthai", "pad thai"],
    ["PHỞ", "pho"],
  ])("reads %s as %s", (text, name) => {
    expect(parseDish(text)?.name).toBe(name);
  });

  it.each([
    ["prawn korma", "shellfish"],
    ["lentil shepherd's pie", "pulse"],
    ["swordfish steak", "meaty-fish"],
    ["mashed potatoes with hake", "white-fish"],
    ["plum tart", "dessert"],
    ["potato cakes", "starch"],
  ])("gives %s the base %s", (text, base) => {
    expect(parseDish(text)?.base).toBe(base);
  });

  it("takes the traits of an unlisted dish from its sauce and cooking method", () => {
    expect(parseDish("grilled monkfish in a cream sauce")?.traits).toEqual(["cream", "char"]);
  });

  it("finds a dish whose name is split by an ingredient", () => {
    expect(parseDish("Thai red prawn curry")?.traits).toContain("coconut");
  });

  it("ignores a negated food", () => {
    expect(parseDish("lamb, not fish")?.base).toBe("lamb");
  });

  it("returns null for seasonings alone", () => {
    expect(parseDish("blorfle with garlic")).toBeNull();
  });
});

describe("scorePairing", () => {
  it.each([
    ["weight", "oxtail", "priorat", "beaujolais-cru"],
    ["acidity", "tomatoes", "picpoul", "white-rhone"],
    ["tannin", "ribeye", "aglianico", "primitivo"],
    ["sweetness", "char siu", "off-dry-white", "muscadet"],
    ["heat", "vindaloo", "off-dry-white", "chardonnay"],
  ])("scores %s: with %s, %s beats %s", (_, dish, betterStyleId, worseStyleId) => {
    expect(scoreStyle(dish, betterStyleId)).toBeGreaterThan(scoreStyle(dish, worseStyleId));
  });

  it("prefers a wine from the dish's own region", () => {
    expect(scoreStyle("coq au vin", "pinot-noir", "Burgundy")).toBeGreaterThan(
      scoreStyle("coq au vin", "pinot-noir", "Oregon"),
    );
  });

  it.each([
    ["oysters", "barolo"],
    ["chocolate cake", "champagne"],
    ["vindaloo", "napa-cabernet"],
    ["steak", "sauternes"],
    ["short ribs", "muscadet"],
    ["asparagus", "rioja"],
  ])("excludes the match of %s and %s", (dish, styleId) => {
    expect(scoreStyle(dish, styleId)).toBe(0);
  });
});
