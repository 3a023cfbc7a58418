import { format } from "node:util";

// React captures a stack trace for every element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 15;

const warnings: string[] = [];

function recordWarning(...values: unknown[]) {
  warnings.push(format(...values));
}

console.warn = recordWarning;
console.error = recordWarning;

afterEach(() => {
  const messages = warnings.splice(0);
  if (messages.length > 0) throw new Error(`The test logged warnings:\n${messages.join("\n")}`);
});
