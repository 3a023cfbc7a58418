import { findMaxBy, sumBy } from "./scoring";
import type { TextLine } from "./text-line";

/** A line in the label's own frame, in which the bottle's tilt has been removed. */
export interface LabelLine extends TextLine {
  /** Type size as a fraction of the label's largest. */
  prominence: number;
  /** True if the line lies beside the label, so it probably is on a neighbouring bottle. */
  isPeripheral: boolean;
}

/** Horizontal offset from the image's centre at which a line's weight falls to 1/e. */
const CENTRALITY_RADIUS = 0.25;
/** Lines are vertical neighbours up to this distance between centres, in line heights. */
const MAX_NEIGHBOUR_DISTANCE = 1.9;

function getArea(line: TextLine): number {
  return line.width * line.height * line.confidence;
}

/** `height` alone overrates script and small print, so the width of a character counts equally. */
function estimateTypeSize({ text, width, height }: TextLine): number {
  return Math.sqrt(height * Math.min(width / (text.length + 2), height));
}

/** Returns the median angle of the roughly horizontal lines, weighted by width. */
function findTilt(lines: readonly TextLine[]): number {
  const sortedLines = lines
    .filter(({ angle }) => Math.abs(angle) < Math.PI / 3)
    .sort((first, second) => first.angle - second.angle);
  let remainingWidth = sumBy(sortedLines, ({ width }) => width) / 2;
  return sortedLines.find(({ width }) => (remainingWidth -= width) <= 0)?.angle ?? 0;
}

function removeTilt(line: TextLine, tilt: number): TextLine {
  return {
    ...line,
    centerX: line.centerX * Math.cos(tilt) + line.centerY * Math.sin(tilt),
    centerY: line.centerY * Math.cos(tilt) - line.centerX * Math.sin(tilt),
    angle: line.angle - tilt,
  };
}

function overlapsHorizontally(first: TextLine, second: TextLine): boolean {
  return Math.abs(first.centerX - second.centerX) < (first.width + second.width) / 2;
}

export function isSameRow(first: TextLine, second: TextLine): boolean {
  return Math.abs(first.centerY - second.centerY) < 0.6 * Math.min(first.height, second.height);
}

export function areNeighbours(first: TextLine, second: TextLine): boolean {
  const maxDistance = (MAX_NEIGHBOUR_DISTANCE * (first.height + second.height)) / 2;
  return Math.abs(first.centerY - second.centerY) < maxDistance;
}

function sortInReadingOrder(lines: LabelLine[]): LabelLine[] {
  const rows: LabelLine[][] = [];
  for (const line of lines.toSorted((first, second) => first.centerY - second.centerY)) {
    const row = rows.at(-1);
    if (row?.some((other) => isSameRow(line, other))) row.push(line);
    else rows.push([line]);
  }
  return rows.flatMap((row) => row.sort((first, second) => first.centerX - second.centerX));
}

/** Returns the lines of the most central column of text in reading order, then all others. */
export function arrangeLines(textLines: readonly TextLine[]): LabelLine[] {
  const tilt = findTilt(textLines);
  const lines = textLines.map((line) => removeTilt(line, tilt));
  const column =
    findMaxBy(
      lines.map((anchor) =>
        lines.filter((line) => Math.abs(line.centerX - anchor.centerX) <= line.width / 2),
      ),
      (columnLines) =>
        sumBy(
          columnLines,
          (line) => Math.sqrt(getArea(line)) * Math.exp(-((line.centerX / CENTRALITY_RADIUS) ** 2)),
        ),
    ) ?? [];
  const wordLines = column.filter(({ text }) => /\p{L}{3}/u.test(text));
  const maxTypeSize = Math.max(
    0,
    ...wordLines.map((line) => estimateTypeSize(line) * line.confidence),
  );

  const labelLines = lines.map((line) => ({
    ...line,
    prominence: Math.min(estimateTypeSize(line) / maxTypeSize, 1),
    isPeripheral: !column.some((columnLine) => overlapsHorizontally(line, columnLine)),
  }));
  return [
    ...sortInReadingOrder(labelLines.filter((line) => !line.isPeripheral)),
    ...sortInReadingOrder(labelLines.filter((line) => line.isPeripheral)),
  ];
}
