import { PinoTransport } from "@loglayer/transport-pino";
import { LogLayer } from "loglayer";
import { pino, type DestinationStream } from "pino";

export type Logger = LogLayer;

/** Omits all other properties: pg and SMTP errors carry credentials and row values in them. */
function serializeError(error: NodeJS.ErrnoException): Record<string, unknown> {
  const cause = error.cause instanceof Error ? serializeError(error.cause) : undefined;
  return { message: error.message, code: error.code, stack: error.stack, cause };
}

export function createLogger(
  level: string,
  destination: DestinationStream = pino.destination({ sync: false }),
): Logger {
  return new LogLayer({
    errorFieldName: "error",
    errorSerializer: serializeError,
    transport: new PinoTransport({ logger: pino({ level }, destination) }),
  });
}
