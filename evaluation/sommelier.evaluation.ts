/** Set EVALUATION_DETAILS=failures to print the failed replies, or =all to print every reply. */
import type { NewBottle } from "@corkwell/schemas/bottles";
import type { ChatResponse, MessageKind } from "@corkwell/schemas/chat";
import { join } from "node:path";
import { signUpDevClient, type ApiClient } from "../apps/backend/dev/api-client";
import { startBackendProcess } from "../apps/backend/dev/backend-process";
import { printTable } from "../benchmarks/support/measure";
import { isPassingAnswer, type KeywordQuestionRow } from "./support/required-keywords";
import { readJsonLines } from "./support/json-lines";

const dataDirectory = join(process.argv[2]!, "evaluation", "sommelier");
const conversationDirectory = join(import.meta.dirname, "conversations");
const pairingDirectory = join(import.meta.dirname, "pairings");

type CellarRow = Partial<NewBottle> & { styleId?: string; placeName?: string };
interface PairingRow {
  dish: string;
  recommendedStyleIds: string[];
  avoidedStyleIds: string[];
}
interface ConversationRow {
  turns: { text: string; expectedKind: MessageKind; expectedText?: string }[];
}
interface Measure {
  measure: string;
  count: number;
  total: number;
}
interface Household {
  client: ApiClient;
  styleIdsByBottleId: Map<string, string>;
}

async function createHousehold(backendUrl: string, cellarDirectory: string): Promise<Household> {
  const client = await signUpDevClient(backendUrl);
  await client.purchasePlan("sommelier");
  const styleIdsByBottleId = new Map<string, string>();
  const placeIdsByName = new Map<string | undefined, string>();
  for (const { styleId = "", placeName, ...fields } of readJsonLines<CellarRow>(
    cellarDirectory,
    "cellar.jsonl",
  )) {
    if (placeName && !placeIdsByName.has(placeName)) {
      placeIdsByName.set(placeName, (await client.createPlace(placeName)).id);
    }
    const bottle = await client.createBottle({ ...fields, placeId: placeIdsByName.get(placeName) });
    styleIdsByBottleId.set(bottle.id, styleId);
  }
  return { client, styleIdsByBottleId };
}

function sendMessage(
  client: ApiClient,
  text: string,
  conversationId?: string,
): Promise<ChatResponse> {
  return client.fetchBody("POST", "/ai/chat", { text, conversationId });
}

function printDetail(hasPassed: boolean, question: string, reply: string): void {
  const level = process.env.EVALUATION_DETAILS;
  if (level === "all" || (level === "failures" && !hasPassed)) {
    console.log(`${hasPassed ? "pass" : "FAIL"}: ${question}\n  ${reply.replace(/\n+/g, " ")}`);
  }
}

async function evaluatePairings(
  { client, styleIdsByBottleId }: Household,
  directory: string,
  fileName: string,
): Promise<Measure[]> {
  const rows = readJsonLines<PairingRow>(directory, fileName);
  const hits = {
    measure: `${fileName}: recommended style among the first three`,
    count: 0,
    total: rows.length,
  };
  const violations = { measure: `${fileName}: avoided style cited`, count: 0, total: rows.length };
  for (const { dish, recommendedStyleIds, avoidedStyleIds } of rows) {
    const { message } = await sendMessage(client, `What should I open with ${dish}?`);
    const citedStyleIds = message.citedBottleIds.map((id) => styleIdsByBottleId.get(id)!);
    const isHit = citedStyleIds.slice(0, 3).some((id) => recommendedStyleIds.includes(id));
    const isViolation = citedStyleIds.some((id) => avoidedStyleIds.includes(id));
    hits.count += Number(isHit);
    violations.count += Number(isViolation);
    printDetail(
      isHit && !isViolation,
      dish,
      `cited [${citedStyleIds}], recommended [${recommendedStyleIds}], avoided [${avoidedStyleIds}]`,
    );
  }
  return [hits, violations];
}

async function evaluateQuestions({ client }: Household): Promise<Measure> {
  const rows = readJsonLines<KeywordQuestionRow>(dataDirectory, "questions.jsonl");
  let count = 0;
  for (const { question, requiredKeywordGroups } of rows) {
    const { message } = await sendMessage(client, question);
    const hasPassed = isPassingAnswer(message.text, requiredKeywordGroups);
    count += Number(hasPassed);
    printDetail(hasPassed, question, `[${message.kind}] ${message.text}`);
  }
  return { measure: "Questions passed", count, total: rows.length };
}

async function evaluateConversations({ client }: Household, fileName: string): Promise<Measure> {
  const result = {
    measure: `${fileName}: turns with the expected kind and text`,
    count: 0,
    total: 0,
  };
  for (const { turns } of readJsonLines<ConversationRow>(conversationDirectory, fileName)) {
    let conversationId: string | undefined;
    for (const { text, expectedKind, expectedText = "" } of turns) {
      const { message } = await sendMessage(client, text, conversationId);
      conversationId = message.conversationId;
      const hasPassed =
        message.kind === expectedKind &&
        message.text.toLowerCase().includes(expectedText.toLowerCase());
      result.count += Number(hasPassed);
      result.total += 1;
      printDetail(hasPassed, text, `[${message.kind}] ${message.text}`);
    }
  }
  return result;
}

const backend = await startBackendProcess();
try {
  const household = await createHousehold(backend.url, dataDirectory);
  const pairingHousehold = await createHousehold(backend.url, pairingDirectory);
  const conversationHousehold = await createHousehold(backend.url, conversationDirectory);
  const measures = [
    ...(await evaluatePairings(household, dataDirectory, "pairings.jsonl")),
    await evaluateQuestions(household),
    ...(await evaluatePairings(pairingHousehold, pairingDirectory, "tuning.jsonl")),
    ...(await evaluatePairings(pairingHousehold, pairingDirectory, "holdout.jsonl")),
    await evaluateConversations(conversationHousehold, "conversations.jsonl"),
    await evaluateConversations(conversationHousehold, "informal.jsonl"),
  ];
  printTable(
    "Sommelier",
    measures.map((row) => ({ ...row, percent: Math.round((100 * row.count) / row.total) })),
  );
} finally {
  await backend.stop();
}
