import { readFileSync } from "node:fs";
import { join } from "node:path";

export function readJsonLines<Row>(...pathSegments: string[]): Row[] {
  const lines = readFileSync(join(...pathSegments), "utf8").split("\n");
  return lines.filter((line) => line.trim() !== "").map((line) => JSON.parse(line));
}
