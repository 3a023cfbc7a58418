import { Hono } from "hono";
import { expect, it } from "vitest";
import type { Config } from "../src/config";
import { getClientNetwork } from "../src/http/client-address";

it.each([
  ["ignores the header without a proxy", 0, "198.51.100.1", "192.0.2.1"],
  [
    "ignores the entries before the trusted proxies' own",
    1,
    "203.0.113.9, 198.51.100.1",
    "198.51.100.1",
  ],
  ["skips the address of an inner proxy", 2, "203.0.113.9, 198.51.100.1", "203.0.113.9"],
  ["reduces an IPv6 address to its /64", 1, "2001:db8:1:2:3:4:5:6", "2001:db8:1:2::"],
])("%s", async (_, proxyCount, forwardedFor, expectedNetwork) => {
  const config = { TRUSTED_PROXY_COUNT: proxyCount } as Config;
  const app = new Hono().get("/", (context) => context.text(getClientNetwork(context, config)));
  const bindings = { incoming: { socket: { remoteAddress: "::ffff:192.0.2.1" } } };

  const response = await app.request(
    "/",
    { headers: { "X-Forwarded-For": forwardedFor } },
    bindings,
  );

  expect(await response.text()).toBe(expectedNetwork);
});
