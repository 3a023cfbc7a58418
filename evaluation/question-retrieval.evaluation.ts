/**
 * Measures answerGeneralQuestion on the model-labelled questions in evaluation/questions.
 * Set SHOW_MISMATCHES=1 to list every question with an unexpected result.
 */
import { readFileSync } from "node:fs";
import path from "node:path";

import {
  answerGeneralQuestion,
  type GeneralAnswer,
} from "@corkwell/sommelier/questions/answer-general-question";

interface QuestionRow {
  question: string;
  /** Empty when the expected result is "unknown". */
  expectedTopics: string[];
}

type Outcome = "correct" | "unknownWithExpectedTopic" | "unknown" | "wrongAnswer";

function readRows(datasetName: string): QuestionRow[] {
  return readFileSync(path.join(import.meta.dirname, "questions", `${datasetName}.jsonl`), "utf8")
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line) as QuestionRow);
}

function classifyAnswer(answer: GeneralAnswer, expectedTopics: string[]): Outcome {
  if (answer.kind === "answer")
    return expectedTopics.includes(answer.topic) ? "correct" : "wrongAnswer";
  if (expectedTopics.length === 0) return "correct";
  return answer.nearTopics.some((topic) => expectedTopics.includes(topic))
    ? "unknownWithExpectedTopic"
    : "unknown";
}

function evaluateDataset(datasetName: string): Record<string, string | number> {
  const rows = readRows(datasetName);
  const outcomeCounts = { correct: 0, unknownWithExpectedTopic: 0, unknown: 0, wrongAnswer: 0 };
  for (const { question, expectedTopics } of rows) {
    const answer = answerGeneralQuestion(question);
    const outcome = classifyAnswer(answer, expectedTopics);
    outcomeCounts[outcome] += 1;
    if (process.env.SHOW_MISMATCHES && outcome !== "correct") {
      const topic = answer.kind === "answer" ? answer.topic : answer.nearTopics[0];
      console.log(`${datasetName}, ${outcome}: ${question} -> ${topic}`);
    }
  }
  return { datasetName, rowCount: rows.length, ...outcomeCounts };
}

console.table(["tuning", "out-of-scope", "holdout"].map(evaluateDataset));
