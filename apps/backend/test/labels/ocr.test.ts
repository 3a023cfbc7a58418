import sharp from "sharp";
import { afterAll, describe, expect, it, onTestFinished } from "vitest";
import { renderLabelPhoto } from "../../dev/render-label";
import { createSourceTextRecognizer } from "../../dev/source-text-recognizer";
import { groupIntoBands } from "../../src/services/ai/ocr/line-grouping";
import { RecognizerBusyError } from "../../src/services/ai/ocr/text-recognizer";

function createBlankImage(width = 64) {
  return sharp({ create: { width, height: 64, channels: 3, background: "white" } })
    .jpeg()
    .toBuffer();
}

describe("PP-OCRv4 recognizer", () => {
  const recognizer = createSourceTextRecognizer();
  afterAll(() => recognizer.close());

  it.each([0, 25, 90, 180, 270])("reads a label turned by %i degrees", async (degrees) => {
    const image = await sharp(await renderLabelPhoto())
      .rotate(degrees)
      .toBuffer();

    const lines = await recognizer.recognizeText(image);

    expect(lines.map(({ text }) => text).join(" ")).toMatch(/VERNAUDON.*CHABLIS.*2020/);
  });

  it("finds no text in an image of one column", async () => {
    expect(await recognizer.recognizeText(await createBlankImage(1))).toEqual([]);
  });
});

describe("worker pool", () => {
  function createRecognizer() {
    const workerUrl = new URL("../support/crashing-ocr.worker.js", import.meta.url);
    const recognizer = createSourceTextRecognizer({ workerUrl, maxPendingImageCount: 1 });
    onTestFinished(() => recognizer.close());
    return recognizer;
  }

  it("replaces a crashed worker", async () => {
    const recognizer = createRecognizer();
    await expect(recognizer.recognizeText(await createBlankImage(1))).rejects.toThrow("exited");

    expect(await recognizer.recognizeText(await createBlankImage())).toEqual([]);
  });

  it("refuses an image while the queue is full", async () => {
    const recognizer = createRecognizer();
    const image = await createBlankImage();

    const results = await Promise.allSettled(
      [image, image].map((copy) => recognizer.recognizeText(copy)),
    );

    expect(results).toMatchObject([{ value: [] }, { reason: expect.any(RecognizerBusyError) }]);
  });

  it("starts no task for an aborted request", async () => {
    const recognition = createRecognizer().recognizeText(
      await createBlankImage(),
      AbortSignal.abort(),
    );

    await expect(recognition).rejects.toThrow("aborted");
  });
});

describe("groupIntoBands", () => {
  function createArc(startX, endX, top = 0) {
    return Array.from({ length: (endX - startX) * 8 }, (_, index) => {
      const x = startX + Math.floor(index / 8);
      return { x, y: top + 0.003 * x * x + (index % 8) };
    });
  }

  it("joins the words of a curved line into one band", () => {
    const bands = groupIntoBands([createArc(-100, -8), createArc(8, 100)], 1);

    expect(bands).toMatchObject([{ curvature: expect.closeTo(0.003, 4) }]);
  });

  it("keeps stacked lines apart", () => {
    expect(groupIntoBands([createArc(-50, 50), createArc(-50, 50, 20)], 1)).toHaveLength(2);
  });
});
