import { format } from "node:util";

/** Background sync updates state between a test's steps, which React reports with this message. */
const ACT_WARNING = /not wrapped in act\(/;

// React captures a stack trace for every element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 15;

const warnings: string[] = [];

function recordWarning(...values: unknown[]) {
  const message = format(...values);
  if (!ACT_WARNING.test(message)) warnings.push(message);
}

console.warn = recordWarning;
console.error = recordWarning;

afterEach(() => {
  const messages = warnings.splice(0);
  if (messages.length > 0) throw new Error(`The test logged warnings:\n${messages.join("\n")}`);
});
