/**
 * Measures answerGeneralQuestion on the model-labelled questions in evaluation/questions.
 * Set SHOW_MISMATCHES=1 to list the failures of the tuning sets. A holdout's are never listed.
 */
import {
  answerGeneralQuestion,
  type GeneralAnswer,
} from "@corkwell/sommelier/questions/answer-general-question";
import { printTable, summarizeDurations } from "../benchmarks/support/measure";
import { readJsonLines } from "./support/json-lines";

interface QuestionRow {
  question: string;
  /** Empty when the expected result is "unknown". */
  expectedTopics: string[];
}

type Outcome = "correct" | "unknownWithExpectedTopic" | "unknown" | "wrongTitled" | "wrongUntitled";

function classifyAnswer(answer: GeneralAnswer, expectedTopics: string[]): Outcome {
  if (answer.kind === "answer") {
    const isShown = (topic: string): boolean =>
      topic === answer.topic || answer.text.includes(topic);
    if (expectedTopics.some(isShown)) return "correct";
    return answer.text.includes(answer.topic) ? "wrongTitled" : "wrongUntitled";
  }
  if (expectedTopics.length === 0) return "correct";
  return answer.nearTopics.some((topic) => expectedTopics.includes(topic))
    ? "unknownWithExpectedTopic"
    : "unknown";
}

function evaluateDataset(datasetName: string): Record<string, string | number> {
  const rows = readJsonLines<QuestionRow>(import.meta.dirname, "questions", `${datasetName}.jsonl`);
  const outcomeCounts = {
    correct: 0,
    unknownWithExpectedTopic: 0,
    unknown: 0,
    wrongTitled: 0,
    wrongUntitled: 0,
  };
  const durationsMs: number[] = [];
  for (const { question, expectedTopics } of rows) {
    const startTime = performance.now();
    const answer = answerGeneralQuestion(question);
    durationsMs.push(performance.now() - startTime);
    const outcome = classifyAnswer(answer, expectedTopics);
    outcomeCounts[outcome] += 1;
    if (process.env.SHOW_MISMATCHES && outcome !== "correct" && !datasetName.includes("holdout")) {
      const topic = answer.kind === "answer" ? answer.topic : answer.nearTopics[0];
      console.log(`${datasetName}, ${outcome}: ${question} -> ${topic}`);
    }
  }
  return {
    datasetName,
    rowCount: rows.length,
    ...outcomeCounts,
    ...summarizeDurations(durationsMs),
  };
}

printTable(
  "Question retrieval",
  ["tuning", "situations", "out-of-scope", "holdout", "off-topic-holdout"].map(evaluateDataset),
);
