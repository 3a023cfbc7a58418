import { convertCurrency } from "@corkwell/domain/money";
import { getWineKey } from "@corkwell/domain/wine";
import { describe, expect, it } from "vitest";
import { parseMessage } from "../../src/chat/parsing/parse-message";
import {
  BAROLO,
  CELLAR,
  CHABLIS,
  CHIANTI,
  createBottle,
  MALBEC,
  MEURSAULT,
  RIESLING,
  startConversation,
} from "./chat-support";

const PLAIN_MALBEC = createBottle({ ...MALBEC, id: "other-malbec", producer: "Norton" });

describe("parseMessage", () => {
  it.each([
    ["under 20 quid", { minEur: null, maxEur: convertCurrency(20, "GBP", "EUR") }],
    ["30-40€", { minEur: 30, maxEur: 40 }],
    ["€20–40", { minEur: 20, maxEur: 40 }],
    ["between 15 and 25", { minEur: 15, maxEur: 25 }],
    ["twenty euros max", { minEur: null, maxEur: 20 }],
    ["budget is 12,50", { minEur: null, maxEur: 12.5 }],
    ["I don't want to spend more than €30", { minEur: null, maxEur: 30 }],
    ["over €50", { minEur: 50, maxEur: null }],
    ["up to 12 people", null],
    ["3 pounds of mussels", null],
    ["a 2016 for 6", null],
  ])("reads the budget of %s", (text, budget) => {
    expect(parseMessage(text, "EUR").budget).toEqual(budget);
  });

  it("reads $ as the user's own dollar", () => {
    expect(parseMessage("under $30", "AUD").budget?.maxEur).toBe(convertCurrency(30, "AUD", "EUR"));
  });

  it("does not correct an English word to a food", () => {
    expect(parseMessage("a red for my mates", "EUR").foodNames).toEqual([]);
  });

  it.each([
    ["starter is scallops, main is beef wellington and then choc mousse", 3],
    ["menu: oysters, roast duck, stilton", 3],
    ["fish for me, steak for him", 2],
    ["main course is roast lamb, potatoes, green beans", 0],
    ["on the menu: cod, brown shrimp, new potatoes", 0],
    ["I sear the duck, then add cherries", 0],
  ])("splits %s into %i courses", (text, courseCount) => {
    expect(parseMessage(text, "EUR").courses).toHaveLength(courseCount);
  });

  it("reads the occasion and the guests", () => {
    expect(parseMessage("our aniversary, six of us", "EUR")).toMatchObject({
      occasionId: "anniversary",
      guestCount: 6,
    });
  });

  it.each(["pork with red cabbage", "pears poached in port", "what goes with sherry glazed ham"])(
    "finds no wish in the recipe %s",
    (text) => {
      expect(parseMessage(text, "EUR").wishes).toEqual([]);
    },
  );
});

describe("a recommendation", () => {
  it("says why, where the bottle is and how to serve it", () => {
    const { text } = startConversation([BAROLO])("mushrom risoto for our aniversary");

    expect(text).toMatch(
      /earthy side meets the mushrooms.*the basement, bin B4\. Decant it .* °C/s,
    );
  });

  it("shows the taste match of each cited wine", () => {
    const sendMessage = startConversation([MALBEC, CHIANTI], {
      scoreTaste: (_identity, wineKey) => (wineKey === getWineKey(MALBEC) ? 81 : 65),
    });

    expect(sendMessage("steak").citedBottles.map(({ matchScore }) => matchScore)).toEqual([81, 65]);
  });

  it("repeats no sentence across bottles of one style", () => {
    const bottles = [MALBEC, PLAIN_MALBEC, { ...MALBEC, id: "third", producer: "Zuccardi" }];

    const sentences = startConversation(bottles)("steak").text.split(/(?<=\.)\s+/);

    expect(sentences).toEqual([...new Set(sentences)]);
  });

  it("omits a too-young bottle while a ready one suits", () => {
    const bottles = [{ ...MALBEC, windowFrom: 2029 }, CHIANTI];

    expect(startConversation(bottles)("steak").citedBottleIds).toEqual([CHIANTI.id]);
  });

  it("adds no preposition to a place name that has one", () => {
    const placeNamesById = new Map([[BAROLO.placeId!, "Under the stairs"]]);

    expect(startConversation([BAROLO], { placeNamesById })("steak").text).toContain(
      "It's under the stairs, bin B4.",
    );
  });

  it("finds the one off-dry Riesling among 300 reds for chilli prawns", () => {
    const names = ["Barolo", "Morgon", "Rioja", "Pinot Noir", "Zinfandel"];
    const reds = Array.from({ length: 300 }, (_, index) =>
      createBottle({ producer: `Estate ${index}`, name: names[index % 5]!, colour: "red" }),
    );

    expect(startConversation([...reds, RIESLING])("chilli prawns").citedBottleIds[0]).toBe(
      RIESLING.id,
    );
  });

  it("cites a wine once although it has several rows and vintages", () => {
    const rows = [
      MALBEC,
      { ...MALBEC, id: "magnum", volumeMl: 1500 },
      { ...MALBEC, id: "older", vintage: 2021 },
    ];

    expect(startConversation(rows)("steak").citedBottleIds).toHaveLength(1);
  });

  it("does not send a prized bottle to a weekday pizza", () => {
    const reply = startConversation([{ ...CHIANTI, pricePaid: 120 }])("pizza on a Tuesday");

    expect(reply).toMatchObject({
      citedBottleIds: [],
      text: expect.stringContaining("too special"),
    });
  });

  it("does not send a too-young bottle to a weekday pizza", () => {
    const youngChianti = { ...CHIANTI, windowFrom: 2030, windowTo: 2035 };

    expect(startConversation([youngChianti])("weeknight pizza").citedBottleIds).toEqual([]);
  });

  it("warns about a too-young bottle when it is the only match", () => {
    const { text } = startConversation([{ ...BAROLO, windowFrom: 2030 }])("truffle pasta");

    expect(text).toContain("better from 2030");
  });

  it("prefers the finer bottle for a special occasion", () => {
    const bottles = [PLAIN_MALBEC, { ...MALBEC, pricePaid: 90 }];

    expect(startConversation(bottles)("birthday steak").citedBottleIds[0]).toBe(MALBEC.id);
  });

  it("prefers the bottle whose window is closing", () => {
    const bottles = [PLAIN_MALBEC, { ...MALBEC, windowTo: 2026 }];

    expect(startConversation(bottles)("steak").citedBottleIds[0]).toBe(MALBEC.id);
  });

  it("prefers a wine that the user rated highly, and says so", () => {
    const ratingsByWineKey = new Map([
      [getWineKey(MALBEC), { score: 4.5, ratedAt: new Date("2026-10-12") }],
    ]);

    const { text } = startConversation([PLAIN_MALBEC, MALBEC], { ratingsByWineKey })("steak");

    expect(text).toMatch(/open the \*\*Catena.*You gave it 4\.5 in October\./);
  });

  it("follows the user's taste", () => {
    const sendMessage = startConversation(CELLAR, {
      scoreTaste: ({ style }) => (style?.id === "chablis" ? 95 : 40),
    });

    expect(sendMessage("What should I open tonight?").citedBottleIds[0]).toBe(CHABLIS.id);
  });

  it.each([
    ["mushroom risotto, no reds", BAROLO],
    ["roast chicken, she hates oak", MEURSAULT],
    ["thai curry, anything but riesling", RIESLING],
    ["lasagne but no italian wine", CHIANTI],
    ["lasagne, no italian pls", CHIANTI],
  ])("honours the exclusion in %s", (text, excludedBottle) => {
    const reply = startConversation(CELLAR)(text);

    expect(reply.kind).toBe("recommendation");
    expect(reply.citedBottleIds).not.toContain(excludedBottle.id);
  });

  it("says how many bottles the guests need", () => {
    expect(startConversation([MALBEC])("steak for 8").text).toContain(
      "allow 4 bottles; you have 1",
    );
  });

  it("names wines to buy when nothing suits", () => {
    const reply = startConversation([BAROLO])("oysters");

    expect(reply.citedBottleIds).toEqual([]);
    expect(reply.text).toMatch(
      /^Your cellar has no wine that suits oysters\..*buy the .*usually €\d+–\d+/s,
    );
  });

  it("keeps wines to buy within the budget, in the user's currency", () => {
    const { winesToBuy } = startConversation(CELLAR, { currency: "GBP" })(
      "a red to buy for lamb under 20 quid",
    );

    expect(winesToBuy.map(({ priceBand }) => priceBand.currency)).toEqual(["GBP", "GBP", "GBP"]);
    expect(Math.max(...winesToBuy.map(({ priceBand }) => priceBand.max))).toBeLessThanOrEqual(20);
  });

  it("uses the taste profile's budget when none is stated", () => {
    const { winesToBuy } = startConversation([], { budgetMaxEur: 12 })("steak");

    expect(winesToBuy[0]?.priceBand.max).toBeLessThanOrEqual(12);
  });

  it("keeps markdown in a bottle's name as text", () => {
    const bottle = { ...MALBEC, producer: "", name: "**Malbec** [x](y)\n\n# <b>" };

    expect(startConversation([bottle])("steak").text).toContain(
      String.raw`**\*\*Malbec\*\* \[x\](y) # \<b\> 2022**`,
    );
  });

  it("asks what is in an unknown dish", () => {
    expect(startConversation(CELLAR)("What should I open with blorfle?").kind).toBe(
      "clarification",
    );
  });
});

describe("a menu", () => {
  it("gets a bottle for each course", () => {
    expect(startConversation([MALBEC, CHABLIS])("oysters then steak").citedBottleIds).toEqual([
      CHABLIS.id,
      MALBEC.id,
    ]);
  });

  it("gets a wine to buy for a course that no bottle suits", () => {
    const { winesToBuy } = startConversation([MALBEC])("steak followed by tarte tatin");

    expect(winesToBuy).toMatchObject([{ paragraphIndex: 1, wine: { colour: "dessert" } }]);
  });

  it("explains a bottle by its own course", () => {
    const sendMessage = startConversation([MALBEC, CHABLIS]);
    sendMessage("oysters then steak");

    expect(sendMessage("Why the second?").text).toContain("classic match for steak");
  });
});

describe("a follow-up", () => {
  function sendFollowUp(firstText: string, followUpText: string) {
    const sendMessage = startConversation(CELLAR);
    return { first: sendMessage(firstText), reply: sendMessage(followUpText) };
  }

  it("completes an unknown dish", () => {
    const { reply } = sendFollowUp(
      "What goes with blorfle?",
      "it's mostly prawns and lots of chilli",
    );

    expect(reply.citedBottleIds[0]).toBe(RIESLING.id);
  });

  it("finds something cheaper", () => {
    expect(sendFollowUp("steak", "something cheaper").reply.citedBottleIds).toEqual([CHIANTI.id]);
  });

  it("changes the colour and keeps the dish", () => {
    const { reply } = sendFollowUp("mushroom risotto", "a white instead");

    expect(reply.text).toMatch(/^With the mushroom risotto, open the \*\*Roulot Meursault/);
  });

  it("explains the choice", () => {
    const { reply } = sendFollowUp("steak", "why that one?");

    expect(reply.text).toMatch(/Catena Malbec.*classic match for steak\. Its tannins/);
  });

  it("says how to serve the second bottle", () => {
    const { first, reply } = sendFollowUp("steak", "how do I serve the second?");

    expect(reply).toMatchObject({
      citedBottleIds: [first.citedBottleIds[1]],
      text: expect.stringContaining("°C"),
    });
  });

  it.each([
    ["steak for 6", "how many bottles do I need?", "allow 3 bottles"],
    ["steak", "I'll go with the Barolo", "bin B4"],
    ["is the Barolo ready?", "and the Chablis?", "Chablis 2023** is ready"],
    ["how long does wine keep once open?", "what about Port?", "tawny"],
    ["do I need a decanter?", "how long for?", "minutes"],
    ["tell me about Sauternes", "what cheese goes with it?", "Roquefort"],
  ])("after %s answers %s", (firstText, followUpText, expectedText) => {
    expect(sendFollowUp(firstText, followUpText).reply).toMatchObject({
      kind: "answer",
      text: expect.stringContaining(expectedText),
    });
  });

  it("offers other bottles", () => {
    const { first, reply } = sendFollowUp("What should I open tonight?", "something else");

    expect(new Set([...first.citedBottleIds, ...reply.citedBottleIds]).size).toBe(6);
  });

  it("keeps an exclusion for the next dish", () => {
    expect(
      sendFollowUp("oysters, no reds", "and with mushroom risotto?").reply.citedBottleIds[0],
    ).toBe(MEURSAULT.id);
  });
});
