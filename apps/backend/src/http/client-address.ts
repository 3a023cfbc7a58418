import { getConnInfo } from "@hono/node-server/conninfo";
import type { Context } from "hono";
import ipaddr from "ipaddr.js";
import type { Config } from "../config";

/** Each trusted proxy appends one X-Forwarded-For entry. Earlier entries are client input. */
function getClientAddress(context: Context, config: Config): string {
  const peerAddress = getConnInfo(context).remote.address ?? "unknown";
  if (config.TRUSTED_PROXY_COUNT === 0) return peerAddress;
  const forwardedAddresses = context.req.header("X-Forwarded-For")?.split(",");
  return forwardedAddresses?.at(-config.TRUSTED_PROXY_COUNT)?.trim() ?? peerAddress;
}

/** Returns an IPv4 address, or the /64 of an IPv6 address, all of which one client can use. */
export function getClientNetwork(context: Context, config: Config): string {
  const addressText = getClientAddress(context, config);
  if (!ipaddr.isValid(addressText)) return addressText;
  const address = ipaddr.process(addressText);
  return String(
    address.kind() === "ipv4" ? address : ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`),
  );
}
