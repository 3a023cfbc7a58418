import { groupItems } from "@corkwell/domain/collections";
import { CONFIDENCE_THRESHOLD, type LabelScan } from "@corkwell/schemas/scan";
import { draftBottle } from "@corkwell/sommelier/label/draft-bottle";
import { createProducerIndex } from "@corkwell/sommelier/label/known-producers";
import { readLabel } from "@corkwell/sommelier/label/read-label";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { signUpDevClient, type ApiClient } from "../apps/backend/dev/api-client";
import { startBackendProcess } from "../apps/backend/dev/backend-process";
import { uploadImage } from "../apps/backend/dev/media-client";
import { createSourceTextRecognizer } from "../apps/backend/dev/source-text-recognizer";
import { printTable, summarizeDurations } from "../benchmarks/support/measure";
import { measureResidentMegabytes } from "../benchmarks/support/memory";
import { evaluateCameraSearch } from "./labels/camera-search";
import {
  checkDraft,
  isHeldOut,
  type LabelRow,
  type Outcome,
  type ScannedPhoto,
} from "./labels/label-rows";
import { readJsonLines } from "./support/json-lines";

const labelDirectory = join(process.argv[2]!, "evaluation", "labels");
const scanDurationsMs: number[] = [];
const singleThreadDurationsMs: number[] = [];
const singleThreadRecognizer = createSourceTextRecognizer({ workerCount: 1 });

async function scanPhoto(client: ApiClient, row: LabelRow): Promise<ScannedPhoto> {
  const image = await uploadImage(client, await readFile(join(labelDirectory, "images", row.file)));
  const startTime = performance.now();
  const { status, body } = await client.request<LabelScan>("POST", "/ai/scan", image);
  scanDurationsMs.push(performance.now() - startTime);
  if (status !== 200 && status !== 422) throw new Error(`Scan of ${row.file} returned ${status}`);
  return { row, ...image, scan: status === 200 ? body : null };
}

/** The backend has no switch for the producer list, so this runs the same code in this process. */
async function evaluateWithoutProducerList(
  client: ApiClient,
  { row, labelImageKey }: ScannedPhoto,
): Promise<Outcome[]> {
  const image = await client.fetchBody<Buffer>("GET", `/media/${labelImageKey}`);
  const startTime = performance.now();
  const lines = await singleThreadRecognizer.recognizeText(image);
  singleThreadDurationsMs.push(performance.now() - startTime);
  const currentYear = new Date().getFullYear();
  const scan = draftBottle(readLabel(lines, createProducerIndex([]), currentYear), currentYear);
  return checkDraft(row, scan?.draft)
    .filter(([field]) => field === "producer")
    .map(([, isTrue]) => ({ row, measure: "producer, without the producer list", isTrue }));
}

function evaluateScan({ row, scan }: ScannedPhoto): Outcome[] {
  if (row.kind === "negative") return [{ row, measure: "other photo refused", isTrue: !scan }];
  const results = checkDraft(row, scan?.draft);
  const confidentResults = results.filter(
    ([field]) => scan && scan.confidences[field] >= CONFIDENCE_THRESHOLD,
  );
  return [
    ...results.map(([measure, isTrue]) => ({ row, measure, isTrue })),
    ...confidentResults.map(([, isTrue]) => ({
      row,
      measure: "fields with confidence of 0.7 or more",
      isTrue,
    })),
    { row, measure: "wine label accepted", isTrue: scan !== null },
  ];
}

function formatShare(outcomes: Outcome[]): string {
  const trueCount = outcomes.filter(({ isTrue }) => isTrue).length;
  return `${Math.round((100 * trueCount) / Math.max(outcomes.length, 1))}% (${trueCount}/${outcomes.length})`;
}

function printOutcomes(title: string, outcomes: Outcome[]): void {
  const rows = [...groupItems(outcomes, ({ measure }) => measure)].map(([measure, group]) => ({
    measure,
    all: formatShare(group),
    development: formatShare(group.filter(({ row }) => !isHeldOut(row))),
    heldOut: formatShare(group.filter(({ row }) => isHeldOut(row))),
  }));
  printTable(title, rows);
}

const backend = await startBackendProcess();
try {
  const client = await signUpDevClient(backend.url);
  await client.purchasePlan("sommelier");
  const photos: ScannedPhoto[] = [];
  const outcomes: Outcome[] = [];
  for (const row of readJsonLines<LabelRow>(labelDirectory, "labels.jsonl")) {
    const photo = await scanPhoto(client, row);
    photos.push(photo);
    outcomes.push(...evaluateScan(photo), ...(await evaluateWithoutProducerList(client, photo)));
  }
  printOutcomes("Label scan", outcomes);
  printOutcomes("Camera search", await evaluateCameraSearch(client, photos));
  printTable("Time per photo", [
    { operation: "POST /ai/scan", ...summarizeDurations(scanDurationsMs) },
    { operation: "OCR alone, one thread", ...summarizeDurations(singleThreadDurationsMs) },
  ]);
  console.log(`\nBackend resident memory: ${measureResidentMegabytes(backend.processId)} MB`);
} finally {
  await singleThreadRecognizer.close();
  await backend.stop();
}
