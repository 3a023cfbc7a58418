import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const DEVELOPMENT_PATH = /(^|\/)(dev|test)\//;

function listBundledSources(outputDirectory: string): string[] {
  return readdirSync(outputDirectory, { recursive: true, encoding: "utf8" })
    .filter((path) => path.endsWith(".map"))
    .flatMap(
      (path): string[] => JSON.parse(readFileSync(join(outputDirectory, path), "utf8")).sources,
    )
    .filter((source) => !source.includes("node_modules/"));
}

for (const outputDirectory of process.argv.slice(2)) {
  const sources = listBundledSources(outputDirectory);
  if (sources.length === 0) throw new Error(`${outputDirectory} has no source maps`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_PATH.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `${outputDirectory} contains development code: ${developmentSources.join(", ")}`,
    );
  }
  console.log(`${outputDirectory}: ${sources.length} sources, none from dev/ or test/`);
}
