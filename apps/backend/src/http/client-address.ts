import { getConnInfo } from "@hono/node-server/conninfo";
import type { Context } from "hono";
import type { Config } from "../config";

/** Each trusted proxy appends one X-Forwarded-For entry. Earlier entries are client input. */
export function getClientAddress(context: Context, config: Config): string {
  const peerAddress = getConnInfo(context).remote.address ?? "unknown";
  if (config.TRUSTED_PROXY_COUNT === 0) return peerAddress;
  const forwardedAddresses = context.req.header("X-Forwarded-For")?.split(",");
  return forwardedAddresses?.at(-config.TRUSTED_PROXY_COUNT)?.trim() ?? peerAddress;
}
