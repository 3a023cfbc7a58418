import { runScripts } from "../dev/run-scripts";

const [dataDirectory, ...selectedNames] = process.argv.slice(2);
if (!dataDirectory) {
  console.error("Usage: npm run evaluate -- <data directory> [evaluation name ...]");
  process.exit(2);
}
runScripts(import.meta.dirname, ".evaluation.ts", selectedNames, [dataDirectory]);
