/**
 * Checks the replies of replyToMessage for the model-labelled keywords in evaluation/questions.
 * Set SHOW_MISMATCHES=1 to list the failures of the tuning sets. A holdout's are never listed.
 */
import { buildChatIndexes, replyToMessage } from "@corkwell/sommelier/chat/reply-to-message";
import { INITIAL_CHAT_STATE, type ChatContext } from "@corkwell/sommelier/chat/types";
import { printTable } from "../benchmarks/support/measure";
import { readJsonLines } from "./support/json-lines";
import { isPassingAnswer, type KeywordQuestionRow } from "./support/required-keywords";

const EMPTY_CELLAR_CONTEXT: ChatContext = {
  cellar: [],
  placeNamesById: new Map(),
  ratingsByWineKey: new Map(),
  currency: "EUR",
  country: "GB",
  budgetMaxEur: null,
  currentYear: 2026,
  scoreTaste: () => 65,
};

function evaluateDataset(datasetName: string): Record<string, string | number> {
  const fileName = `${datasetName}.jsonl`;
  const rows = readJsonLines<KeywordQuestionRow>(import.meta.dirname, "questions", fileName);
  const outcomeCounts = { passed: 0, factsMissing: 0, unknown: 0 };
  for (const { question, requiredKeywordGroups } of rows) {
    const { kind, text } = replyToMessage(
      question,
      INITIAL_CHAT_STATE,
      EMPTY_CELLAR_CONTEXT,
    ).content;
    const hasPassed = isPassingAnswer(text, requiredKeywordGroups);
    const failure = kind === "unknown" ? "unknown" : "factsMissing";
    outcomeCounts[hasPassed ? "passed" : failure] += 1;
    if (process.env.SHOW_MISMATCHES && !hasPassed && !datasetName.includes("holdout")) {
      console.log(`${question} -> [${kind}] ${text.slice(0, 90).replace(/\n+/g, " ")}`);
    }
  }
  const percent = Math.round((100 * outcomeCounts.passed) / rows.length);
  return { datasetName, rowCount: rows.length, ...outcomeCounts, percent };
}

buildChatIndexes();
printTable(
  "Question facts",
  ["facts-tuning", "long-tail-tuning", "facts-holdout", "long-tail-holdout"].map(evaluateDataset),
);
