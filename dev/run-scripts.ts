import { spawnSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { basename, join } from "node:path";

/** Runs each `<name><suffix>` of `directory` in its own process: all, or only `selectedNames`. */
export function runScripts(
  directory: string,
  suffix: string,
  selectedNames: string[],
  scriptArguments: string[] = [],
): void {
  const names = readdirSync(directory)
    .filter((fileName) => fileName.endsWith(suffix))
    .map((fileName) => basename(fileName, suffix));
  for (const name of selectedNames.length > 0 ? selectedNames : names) {
    if (!names.includes(name)) throw new Error(`"${name}" is not one of: ${names.join(", ")}`);
    console.log(`\n## ${name}`);
    const scriptPath = join(directory, `${name}${suffix}`);
    const { status } = spawnSync(
      process.execPath,
      ["--import", "tsx", scriptPath, ...scriptArguments],
      { stdio: "inherit" },
    );
    if (status !== 0) process.exitCode = 1;
  }
}
