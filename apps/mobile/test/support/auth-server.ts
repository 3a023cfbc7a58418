import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer, type IncomingMessage } from "node:http";
import type { AddressInfo } from "node:net";
import { text as readText } from "node:stream/consumers";
import { createAccount } from "./account-fixtures";

export const PASSWORD = "correct password";

/** "timeout" never responds, "disconnect" closes the socket after processing, a number is a status. */
type Fault = "timeout" | "disconnect" | number;

function createErrorReply(status: number, code: string) {
  return { status, body: { error: { code, message: code } } };
}

/** An in-memory server with the backend's four /auth routes. Any other path returns the account. */
export async function startAuthServer() {
  const account = createAccount();
  const linkTokens = new Set<string>();
  const accessTokens = new Set<string>();
  /** Maps each valid refresh token to its predecessor, which is valid until this one is used. */
  const refreshTokens = new Map<string, string | undefined>();
  const faultsByPath = new Map<string, Fault[]>();
  const requestedPaths: string[] = [];

  function issueSession(previousRefreshToken?: string) {
    const session = { accessToken: randomUUID(), refreshToken: randomUUID(), user: account.user };
    accessTokens.add(session.accessToken);
    refreshTokens.set(session.refreshToken, previousRefreshToken);
    return { status: 200, body: session };
  }

  function createReply(request: IncomingMessage, body) {
    switch (request.url) {
      case "/auth/email-link":
        linkTokens.add(randomUUID());
        return { status: 202, body: {} };
      case "/auth/verify":
        return linkTokens.delete(body.token)
          ? issueSession()
          : createErrorReply(401, "invalid_link");
      case "/auth/password":
        return body.email === account.user.email && body.password === PASSWORD
          ? issueSession()
          : createErrorReply(401, "invalid_credentials");
      case "/auth/refresh":
        if (!refreshTokens.has(body.refreshToken)) return createErrorReply(401, "unauthenticated");
        refreshTokens.delete(refreshTokens.get(body.refreshToken));
        return issueSession(body.refreshToken);
      default:
        return accessTokens.has(request.headers.authorization?.replace("Bearer ", ""))
          ? { status: 200, body: account }
          : createErrorReply(401, "unauthenticated");
    }
  }

  const server = createServer(async (request, response) => {
    requestedPaths.push(request.url);
    const body = JSON.parse((await readText(request)) || "{}");
    const fault = faultsByPath.get(request.url)?.shift();
    if (fault === "timeout") return;
    const reply =
      typeof fault === "number"
        ? createErrorReply(fault, "injected_fault")
        : createReply(request, body);
    if (fault === "disconnect") response.destroy();
    else
      response
        .writeHead(reply.status, { "Content-Type": "application/json" })
        .end(JSON.stringify(reply.body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    account,
    getLinkToken: () => [...linkTokens].at(-1),
    countRequests: (path: string) =>
      requestedPaths.filter((requestedPath) => requestedPath === path).length,
    injectFaults: (path: string, faults: Fault[]) => void faultsByPath.set(path, faults),
    expireAccessTokens: () => accessTokens.clear(),
    revokeRefreshTokens: () => refreshTokens.clear(),
    stopServer() {
      server.close();
      server.closeAllConnections();
    },
  };
}
