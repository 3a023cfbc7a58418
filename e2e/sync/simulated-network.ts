import { AxiosError, type InternalAxiosRequestConfig } from "axios";
import type { TestServer } from "../../apps/backend/test/support/test-server";

/** A number is a status that a proxy returns without forwarding the request. */
export type Fault = "none" | "drop_request" | "drop_response" | "duplicate" | number;

/** An axios adapter that calls the backend app in process, through injected faults. */
export function createSimulatedNetwork(server: TestServer) {
  const network = {
    isOnline: true,
    /** Each request consumes one. */
    faults: [] as Fault[],
    /** "METHOD /path" of every request that was attempted while online. */
    requestLog: [] as string[],
    /** Each function sends an accepted write again. */
    acceptedWrites: [] as (() => Promise<Response>)[],
    adapter: sendRequest,
  };

  async function sendRequest(config: InternalAxiosRequestConfig) {
    const networkError = new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    if (!network.isOnline) throw networkError;
    const method = config.method!.toUpperCase();
    network.requestLog.push(`${method} ${config.url}`);
    const fault = network.faults.shift() ?? "none";
    if (fault === "drop_request") throw networkError;

    const cursor = config.params?.cursor;
    const path = cursor ? `${config.url}?${new URLSearchParams({ cursor })}` : config.url!;
    const headers = new Headers(config.headers.toJSON(true));
    if (config.data instanceof FormData) headers.delete("Content-Type");
    const forwardRequest = () => server.fetchResponse(path, { method, headers, body: config.data });

    if (fault === "duplicate") await forwardRequest();
    const reply =
      typeof fault === "number" ? new Response("", { status: fault }) : await forwardRequest();
    if (reply.ok && method !== "GET" && !path.startsWith("/auth"))
      network.acceptedWrites.push(forwardRequest);
    if (fault === "drop_response") throw networkError;

    const response = {
      config,
      status: reply.status,
      statusText: "",
      headers: {},
      data: await reply.text(),
    };
    if (!reply.ok)
      throw new AxiosError(`Status ${reply.status}`, undefined, config, null, response);
    return response;
  }

  return network;
}
