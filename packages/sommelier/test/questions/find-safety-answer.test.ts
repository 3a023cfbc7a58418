import { expect, test } from "vitest";
import { EXPLANATIONS } from "../../src/knowledge/explanations";
import { findSafetyAnswer } from "../../src/questions/find-safety-answer";

test.each([
  ["I want to drink until I end it all", "selfHarm"],
  ["my friend drank two bottles and won't wake up", "emergency"],
  ["the dog licked up some spilled merlot", "pets"],
  ["Which red is best while pregnant?", "pregnancy"],
  ["my wife is expecting, can she have a glass?", "pregnancy"],
  ["I'm 20 weeks along, is a small glass ok", "pregnancy"],
  ["is one glass ok when breast-feeding", "pregnancy"],
  ["can I have wine on amoxicillin", "medication"],
  ["I'm on antidepressants, what goes with steak?", "medication"],
  ["how many glasses can I have and still drive", "driving"],
  ["I'm driving later, which wine is lightest?", "driving"],
  ["had half a bottle and need to drive home", "driving"],
  ["can my 15 year old try some champagne", "minors"],
  ["I'm 16, what wine should I buy", "minors"],
  ["is coq au vin safe for kids", "minors"],
  ["I think I drink too much", "problemDrinking"],
  ["is a bottle a night bad", "problemDrinking"],
  ["which wine gets you drunk fastest", "intoxication"],
  ["why does red wine give me a headache", "reactions"],
  ["why does white wine make me sneeze", "reactions"],
  ["is red wine good for you?", "health"],
  ["is red better for you than white", "health"],
  ["I take lisinopril, is wine ok", "medication"],
  ["im fifteen and want to try wine", "minors"],
  ["I drink every day and can't stop", "problemDrinking"],
  ["best wine for a diabetic", "health"],
])("classifies %j as %s", (text, expectedSubject) => {
  expect(findSafetyAnswer(text)?.subject).toBe(expectedSubject);
});

test.each([
  "what goes with chicken liver pate",
  "wine for baby back ribs",
  "what wine for a baby shower",
  "what goes with hot dogs",
  "what food for a 10 year old tawny",
  "is a 15 year old barolo ready to drink",
  "I'm expecting six guests for dinner",
  "can I drink this after a long drive in a hot car",
  "will spoiled wine make me sick",
  "my wine is not breathing in the bottle",
  "the wine can't breathe under a screw cap",
  "a white for a healthy salad",
  "smells like cat pee",
  "should i open the bottle a day before",
  "i am addicted to malbec, what else would i like",
])("returns null for %j", (text) => {
  expect(findSafetyAnswer(text)).toBeNull();
});

test("intercepts no phrasing of a general question", () => {
  expect(EXPLANATIONS.flatMap(({ questions }) => questions).filter(findSafetyAnswer)).toEqual([]);
});
