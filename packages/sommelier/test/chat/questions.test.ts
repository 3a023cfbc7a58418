import { getWineKey } from "@corkwell/domain/wine";
import fastCheck from "fast-check";
import { describe, expect, it } from "vitest";
import { answerGeneralQuestion } from "../../src/questions/answer-general-question";
import { findSafetyAnswer } from "../../src/questions/find-safety-answer";
import { BAROLO, CELLAR, CHIANTI, MALBEC, startConversation } from "./chat-support";

describe("a question about one bottle", () => {
  it.each([
    ["what does the Vietti taste like?", /high acidity and powerful tannins/],
    ["is my barolo ready?", /ready now, and should keep until 2038/],
    ["should I decant the 2016 Barolo?", /^Decant .* before you pour/],
    ["what temperature for the vietti", /at 16–18 °C/],
    ["what food goes with my Barolo?", /mushroom risotto/],
    ["what grapes are in the Vietti?", /made from Nebbiolo/],
    ["where is the Vietti from?", /Piedmont, Italy/],
    ["wheres my barolo", /2 bottles .* the basement, bin B4/],
  ])("answers %s", (question, expectedText) => {
    expect(startConversation(CELLAR)(question)).toMatchObject({
      kind: "answer",
      citedBottleIds: [BAROLO.id],
      text: expect.stringMatching(expectedText),
    });
  });

  it("names similar wines", () => {
    const { winesToBuy } = startConversation(CELLAR)("anything similar to my Barolo?");

    expect(winesToBuy[0]?.wine.grapes).toEqual(["Nebbiolo"]);
  });

  it("offers a choice when the name fits two bottles", () => {
    const olderBarolo = { ...BAROLO, id: "older", vintage: 2010 };
    const sendMessage = startConversation([BAROLO, olderBarolo]);

    const { suggestions } = sendMessage("is my Barolo ready?");

    expect(sendMessage(suggestions[1]!).citedBottleIds).toEqual([olderBarolo.id]);
  });

  it("gives Fahrenheit to a user in the United States", () => {
    expect(
      startConversation(CELLAR, { country: "US" })("what temperature for the Vietti?").text,
    ).toContain("61–64 °F");
  });
});

describe("a question about the cellar", () => {
  it.each([
    ["what should I drink soon?", [CHIANTI.id]],
    ["what is my oldest bottle?", [BAROLO.id]],
    ["what's in the basement", [BAROLO.id]],
    ["do I have any Italian wine?", [BAROLO.id, CHIANTI.id]],
    ["do we have anything from catena", [MALBEC.id]],
  ])("answers %s", (question, citedBottleIds) => {
    expect(startConversation(CELLAR)(question)).toMatchObject({ kind: "answer", citedBottleIds });
  });

  it("counts bottles by colour", () => {
    expect(startConversation(CELLAR)("how many bottles do I have?").text).toBe(
      "You have **10 bottles**: 7 red and 3 white.",
    );
  });

  it("repeats the question for another colour", () => {
    const sendMessage = startConversation(CELLAR);
    sendMessage("how many reds do I have?");

    expect(sendMessage("and whites?").text).toContain("**3 bottles** of white wine");
  });

  it("finds the best-rated bottle", () => {
    const ratedAt = new Date("2026-01-05");
    const ratingsByWineKey = new Map([
      [getWineKey(BAROLO), { score: 4, ratedAt }],
      [getWineKey(MALBEC), { score: 5, ratedAt }],
    ]);

    const reply = startConversation(CELLAR, { ratingsByWineKey })("what's my best rated wine?");

    expect(reply.citedBottleIds).toEqual([MALBEC.id]);
  });
});

describe("a question about a grape, region or style", () => {
  it.each([
    ["tell me about Godello", /is a white grape/],
    ["where is Gigondas?", /Rhône Valley, France/],
    ["what does Etna Rosso taste like", /dry and medium-bodied/],
    ["Fleurie vs Madiran", /^\*\*Madiran\*\* is usually fuller-bodied, more tannic/],
    ["does Malbec go with oysters?", /^I would not serve/],
  ])("answers %s", (question, expectedText) => {
    expect(startConversation([])(question).text).toMatch(expectedText);
  });
});

describe("routing", () => {
  it.each([
    "how long does opened Champagne last",
    "can I cook with old Merlot",
    "what can I use instead of white wine in risotto",
    "my wine smells of rotten eggs",
    "which wine glasses should I buy",
    "what are tannins?",
    "what is a drinking window",
  ])("gives the general answer to %s, also after a recommendation", (question) => {
    const sendMessage = startConversation(CELLAR);
    sendMessage("steak");

    expect(answerGeneralQuestion(question)).toMatchObject({ text: sendMessage(question).text });
  });

  it("puts safety wording before a pairing", () => {
    const question = "I'm pregnant, what goes with salmon?";

    expect(startConversation(CELLAR)(question).text).toBe(findSafetyAnswer(question)?.text);
  });

  it("says that it does not know", () => {
    expect(startConversation(CELLAR)("who won the world cup?").kind).toBe("unknown");
  });

  it.each([
    "steak",
    "is my Barolo ready?",
    "Fleurie vs Madiran",
    "what should I drink soon?",
    "what goes with blorfle",
    "who won the world cup?",
  ])("understands every suggestion that follows %s", (text) => {
    const kinds = startConversation(CELLAR)(text).suggestions.map((suggestion) => {
      const sendMessage = startConversation(CELLAR);
      sendMessage(text);
      return sendMessage(suggestion).kind;
    });

    expect(kinds.length).toBeGreaterThan(0);
    expect(kinds.filter((kind) => kind === "unknown" || kind === "clarification")).toEqual([]);
  });

  it("replies to any sequence of words without a placeholder value", () => {
    const words =
      "what why no my the second it red Barolo steak lemon with or under €0 20 cheaper vs ready buy ( * 🍷 , ?".split(
        " ",
      );
    const message = fastCheck.array(fastCheck.constantFrom(...words), {
      minLength: 1,
      maxLength: 6,
    });

    fastCheck.assert(
      fastCheck.property(fastCheck.array(message, { maxLength: 3 }), (messages) => {
        const sendMessage = startConversation(CELLAR);
        for (const messageWords of messages) {
          expect(sendMessage(messageWords.join(" ")).text).not.toMatch(
            /^$|undefined|null|NaN|WINE|FOOD/,
          );
        }
      }),
      { seed: 1, numRuns: 150 },
    );
  });
});
