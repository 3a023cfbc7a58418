import { normalizeText } from "@corkwell/domain/text";
import { describe, expect, test } from "vitest";
import { EXPLANATIONS } from "../../src/knowledge/explanations";
import { answerGeneralQuestion } from "../../src/questions/answer-general-question";
import { correctSpelling } from "../../src/questions/correct-spelling";
import { formatTitledAnswers } from "../../src/questions/format-answer";
import { extractTerms } from "../../src/questions/search-terms";

describe("EXPLANATIONS", () => {
  test("has at least 950 answers", () => {
    expect(EXPLANATIONS.length).toBeGreaterThanOrEqual(950);
  });

  test("has at least two phrasings per answer", () => {
    expect(EXPLANATIONS.filter(({ questions }) => questions.length < 2)).toEqual([]);
  });

  test("has no duplicate phrasing", () => {
    const phrasings = EXPLANATIONS.flatMap(({ questions }) => questions.map(normalizeText));
    expect(phrasings.filter((phrasing, index) => phrasings.indexOf(phrasing) !== index)).toEqual(
      [],
    );
  });

  test("has 40 to 150 words per answer, detail included", () => {
    const wordCounts = EXPLANATIONS.map(
      ({ answer, detail = "" }) => `${answer} ${detail}`.split(" ").length,
    );
    expect(wordCounts.filter((wordCount) => wordCount < 40 || wordCount > 150)).toEqual([]);
  });

  test("starts no answer with yes or no, which a reversed phrasing would falsify", () => {
    expect(EXPLANATIONS.filter(({ answer }) => /^(Yes|No)[,.:]/.test(answer))).toEqual([]);
  });
});

describe("answerGeneralQuestion", () => {
  test.each([
    [
      "a paraphrase",
      "do twist-off bottles have to be kept horizontal too",
      "Do screw-cap bottles need to lie down?",
    ],
    ["a symptom", "my wine smells like a damp cellar and wet newspaper", "What does corked mean?"],
    ["a cue word", "is a vinturi any good", "Do wine aerators work?"],
    ["a typo", "explain terrior", "What is terroir?"],
    [
      "American spelling",
      "mold on top of the cork",
      "There is mould on top of the cork. Is the wine OK?",
    ],
    [
      "a long message",
      "My daughter has gone vegan and told me she can't drink most wine, which confused me. What's in there that comes from animals?",
      "Is wine vegan?",
    ],
  ])("matches %s", (_label, question, expectedTopic) => {
    expect(answerGeneralQuestion(question)).toMatchObject({ kind: "answer", topic: expectedTopic });
  });

  test.each([
    ["empty text", ""],
    ["punctuation only", "?!* 🍷"],
    ["a 2,000-character word", "w".repeat(2000)],
    ["an unrelated subject", "who won the world cup in 2018"],
    ["a weak match without wine context", "whats the weather tomorrow"],
    ["another drink", "how long does vodka last once opened"],
    ["a known question about another subject", "how many calories in a banana"],
    ["an uncovered wine question", "which wine did napoleon drink on his wedding day"],
  ])("returns unknown for %s", (_label, question) => {
    expect(answerGeneralQuestion(question).kind).toBe("unknown");
  });

  test("omits the topic title from a close match", () => {
    expect(answerGeneralQuestion("ok so what actually is a tannin").text).toMatch(/^Tannins are/);
  });

  test("starts an uncertain answer with its topic title", () => {
    const { text, topic } = answerGeneralQuestion(
      "this bottle weighs a ton, does that mean its good stuff",
    );
    expect(text.startsWith(`The closest I know:\n\n**${topic}** `)).toBe(true);
  });

  test("includes both answers of a near tie", () => {
    const { text } = answerGeneralQuestion("how long do port and sherry last once opened");
    expect(text.match(/\*\*How long does (Port|Sherry) last/g)).toHaveLength(2);
  });

  test("answers a message that holds two questions", () => {
    const { topic } = answerGeneralQuestion("what is a solera and what is a coravin");
    expect(topic).toMatch(/^What is a (solera|Coravin)/);
  });

  test("answers every topic title with its own explanation", () => {
    const titles = EXPLANATIONS.map(({ questions }) => questions[0]);
    expect(titles.map((title) => answerGeneralQuestion(title).topic)).toEqual(titles);
  });

  test("appends the detail as a second paragraph", () => {
    const { questions, answer, detail } = EXPLANATIONS.find(({ detail }) => detail);
    expect(answerGeneralQuestion(questions[0]).text).toBe(`${answer}\n\n${detail}`);
  });

  test("offers three answerable topics when nothing is near", () => {
    const { nearTopics } = answerGeneralQuestion("asdf qwerty");
    expect(nearTopics.map((topic) => answerGeneralQuestion(topic).confidence)).toEqual([1, 1, 1]);
  });
});

test("formatTitledAnswers drops whole sentences beyond 180 words", () => {
  const sentence = `Start${" word".repeat(49)}.`;
  const createExplanation = (title) => ({ questions: [title], answer: `${sentence} ${sentence}` });
  expect(formatTitledAnswers(["First?", "Second?"].map(createExplanation))).toBe(
    `The closest I know:\n\n**First?** ${sentence} ${sentence}\n\n**Second?** ${sentence}`,
  );
});

describe("extractTerms", () => {
  test("merges synonyms", () => {
    expect(extractTerms("screw tops")).toEqual(extractTerms("Stelvin"));
  });

  test("drops framing phrases", () => {
    expect(extractTerms("quick question, is it true corks rot")).toEqual(extractTerms("corks rot"));
  });

  test.each([
    ["corked", "cork"],
    ["cellaring", "cellar"],
    ["residue", "residual"],
    ["carbonated", "carbonic"],
  ])("distinguishes %s from %s", (firstWord, secondWord) => {
    expect(extractTerms(firstWord)).not.toEqual(extractTerms(secondWord));
  });
});

describe("correctSpelling", () => {
  test("corrects a transposition", () => {
    expect(correctSpelling("bottel", ["bottle"])).toBe("bottle");
  });

  test("does not substitute a letter of a short word", () => {
    expect(correctSpelling("chuck", ["check"])).toBe("chuck");
  });
});
