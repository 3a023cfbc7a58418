import { rankBy, sumBy } from "@corkwell/sommelier/label/scoring";
import type { TextLine } from "@corkwell/sommelier/label/text-line";
import type { LineReading } from "./ctc-decoder";
import { containsPoint, reverseBand, type LineBand } from "./line-geometry";
import type { DetectionTask, ReadingTask } from "./ocr.worker";
import { resizeRaster, rotateRaster, type Raster } from "./raster";

/** The two model calls. Concurrent calls run on different workers. */
export interface OcrModels {
  detectBands(task: DetectionTask): Promise<LineBand[]>;
  readBand(task: ReadingTask): Promise<LineReading>;
}

interface BandReading extends LineReading {
  band: LineBand;
}

/** Longer side of the detector input. The coarse pass keeps large and script lines whole. */
const FINE_DETECTION_SIDE = 640;
const COARSE_DETECTION_SIDE = 352;
/** Fraction of the longer side below which the coarse pass is less accurate than the fine one. */
const MIN_HEADLINE_HEIGHT = 0.04;
const DETECTOR_STRIDE = 32;
/** Reading time is proportional to a band's aspect ratio, so this sum bounds the time per pass. */
const MAX_TOTAL_ASPECT_RATIO = 140;
const MIN_ASPECT_RATIO = 1.25;
const MIN_CONFIDENCE = 0.5;
const RELIABLE_CONFIDENCE = 0.9;
/** Below this mean confidence the photo may be upside down. */
const MIN_UPRIGHT_CONFIDENCE = 0.8;
const ORIENTATION_PROBE_COUNT = 3;

function isVertical(band: LineBand): boolean {
  return Math.abs(Math.cos(band.angle)) < 0.5;
}

/** Estimates the count of correctly read characters; a reading at `MIN_CONFIDENCE` has none. */
function scoreReading({ text, confidence }: LineReading): number {
  const characterCount = text.replace(/[^\p{L}\p{N}]/gu, "").length;
  return (characterCount * Math.max(confidence - MIN_CONFIDENCE, 0)) / (1 - MIN_CONFIDENCE);
}

function getAspectRatio(band: LineBand): number {
  return band.length / band.thickness;
}

/**
 * Keeps the tallest bands that fit within `MAX_TOTAL_ASPECT_RATIO`. The slowest to read come
 * first, so that the workers finish together.
 */
function selectBands(bands: LineBand[]): LineBand[] {
  let totalAspectRatio = 0;
  return bands
    .filter((band) => getAspectRatio(band) >= MIN_ASPECT_RATIO)
    .sort((first, second) => second.thickness - first.thickness)
    .filter((band) => (totalAspectRatio += getAspectRatio(band)) <= MAX_TOTAL_ASPECT_RATIO)
    .sort((first, second) => getAspectRatio(second) - getAspectRatio(first));
}

async function detectBands(models: OcrModels, raster: Raster, side: number): Promise<LineBand[]> {
  const scale = side / Math.max(raster.width, raster.height);
  const scaleLength = (length: number): number =>
    Math.max(Math.round((length * scale) / DETECTOR_STRIDE), 1) * DETECTOR_STRIDE;
  const bands = await models.detectBands({
    raster: await resizeRaster(raster, scaleLength(raster.width), scaleLength(raster.height)),
    imageWidth: raster.width,
    imageHeight: raster.height,
  });
  return selectBands(bands);
}

function readBands(models: OcrModels, raster: Raster, bands: LineBand[]): Promise<BandReading[]> {
  return Promise.all(
    bands.map(async (band) => ({ band, ...(await models.readBand({ raster, band })) })),
  );
}

/** Vertical text runs up or down, so it is read both ways. */
async function readLine(models: OcrModels, raster: Raster, band: LineBand): Promise<BandReading> {
  const variants = isVertical(band) ? [band, reverseBand(band)] : [band];
  const readings = await readBands(models, raster, variants);
  return readings.reduce((best, reading) =>
    scoreReading(reading) > scoreReading(best) ? reading : best,
  );
}

function overlapsBand(first: LineBand, second: LineBand): boolean {
  return containsPoint(first, second.center) || containsPoint(second, first.center);
}

/** Runs on the worker that would otherwise be idle during the fine detection. */
async function readHeadlines(models: OcrModels, raster: Raster): Promise<BandReading[]> {
  const minThickness = MIN_HEADLINE_HEIGHT * Math.max(raster.width, raster.height);
  const bands = await detectBands(models, raster, COARSE_DETECTION_SIDE);
  return readBands(
    models,
    raster,
    bands.filter((band) => band.thickness >= minThickness && !isVertical(band)),
  );
}

/** Returns a headline that is the same line as `band` and needs no second reading. */
function findReliableReading(band: LineBand, headlines: BandReading[]): BandReading | undefined {
  return headlines.find(
    (headline) =>
      headline.characterConfidences.every((confidence) => confidence >= RELIABLE_CONFIDENCE) &&
      headline.text !== "" &&
      containsPoint(band, headline.band.center) &&
      containsPoint(headline.band, band.center) &&
      headline.band.length >= band.length - band.thickness / 3,
  );
}

/** Replaces the readings under each headline with that headline, if it was read better. */
function mergeReadings(fineReadings: BandReading[], headlines: BandReading[]): BandReading[] {
  let readings = fineReadings;
  for (const headline of headlines) {
    const overlaps = readings.filter((reading) => overlapsBand(headline.band, reading.band));
    if (scoreReading(headline) > sumBy(overlaps, scoreReading)) {
      readings = [...readings.filter((reading) => !overlaps.includes(reading)), headline];
    }
  }
  return readings;
}

/** Reads the largest bands in both directions; returns the clockwise turn that makes them upright. */
async function findUprightRotation(
  models: OcrModels,
  raster: Raster,
  bands: LineBand[],
): Promise<number> {
  const probes = rankBy(bands, (band) => band.length * band.thickness).slice(
    0,
    ORIENTATION_PROBE_COUNT,
  );
  const readings = await readBands(models, raster, [...probes, ...probes.map(reverseBand)]);
  const scoreRotation = (degrees: number): number =>
    sumBy(
      readings,
      (reading) => scoreReading(reading) * Math.cos(reading.band.angle + (degrees * Math.PI) / 180),
    );
  return [0, 90, 180, 270].reduce((best, degrees) =>
    scoreRotation(degrees) > scoreRotation(best) ? degrees : best,
  );
}

function isSideways(bands: LineBand[]): boolean {
  return sumBy(bands, (band) => (isVertical(band) ? band.length : -band.length)) > 0;
}

function isMostlyUnreliable(readings: BandReading[]): boolean {
  return (
    sumBy(
      readings,
      ({ band, confidence }) =>
        band.length * band.thickness * (confidence - MIN_UPRIGHT_CONFIDENCE),
    ) < 0
  );
}

function toTextLine({ band, ...reading }: BandReading, raster: Raster): TextLine {
  const longerSide = Math.max(raster.width, raster.height);
  return {
    ...reading,
    centerX: (band.center.x - raster.width / 2) / longerSide,
    centerY: (band.center.y - raster.height / 2) / longerSide,
    width: band.length / longerSide,
    height: band.thickness / longerSide,
    angle: band.angle,
  };
}

/** Returns the lines of `raster`, positioned in the orientation in which they are upright. */
export async function recognizeLines(
  models: OcrModels,
  raster: Raster,
  isKnownUpright = false,
): Promise<TextLine[]> {
  const [fineBands, headlines] = await Promise.all([
    detectBands(models, raster, FINE_DETECTION_SIDE),
    readHeadlines(models, raster),
  ]);
  const recognizeUpright = async (): Promise<TextLine[] | null> => {
    const rotation = isKnownUpright ? 0 : await findUprightRotation(models, raster, fineBands);
    return rotation ? recognizeLines(models, await rotateRaster(raster, rotation), true) : null;
  };

  const sidewaysLines = isSideways(fineBands) && (await recognizeUpright());
  if (sidewaysLines) return sidewaysLines;

  const fineReadings = await Promise.all(
    fineBands.map((band) => findReliableReading(band, headlines) ?? readLine(models, raster, band)),
  );
  const readings = mergeReadings(fineReadings, headlines);
  const invertedLines = isMostlyUnreliable(readings) && (await recognizeUpright());
  if (invertedLines) return invertedLines;

  return readings
    .filter((reading) => scoreReading(reading) > 0)
    .map((reading) => toTextLine(reading, raster))
    .sort((first, second) => first.centerY - second.centerY);
}
