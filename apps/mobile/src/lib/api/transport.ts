import axios, { isAxiosError, type AxiosAdapter } from "axios";
import { ApiError, convertAxiosError, hasErrorCode } from "./api-error";

const DEFAULT_TIMEOUT_MS = 10_000;
const AI_TIMEOUT_MS = 30_000;
const IDEMPOTENT_METHODS = ["GET", "PUT", "DELETE"];

export interface ApiRequest {
  method?: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  /** Null and undefined values are omitted. */
  query?: Record<string, string | number | boolean | null | undefined>;
  body?: unknown;
  headers?: Record<string, string>;
  timeoutMs?: number;
  /** Whether a timeout is retried once. Defaults to true for idempotent methods. */
  isRepeatable?: boolean;
  responseType?: "json" | "text";
  signal?: AbortSignal;
}

/** Sends requests without authentication. Every request failure is an `ApiError`. */
export interface Transport {
  baseUrl: string;
  request<Response = void>(request: ApiRequest): Promise<Response>;
}

function isAiRequest({ path }: ApiRequest): boolean {
  return path.startsWith("/ai/");
}

function canRetry(request: ApiRequest): boolean {
  if (isAiRequest(request)) return false;
  return request.isRepeatable ?? IDEMPOTENT_METHODS.includes(request.method ?? "GET");
}

export function createTransport(apiUrl: string, adapter?: AxiosAdapter): Transport {
  const baseUrl = apiUrl.replace(/\/$/, "");
  const httpClient = axios.create({
    baseURL: baseUrl,
    adapter,
    allowAbsoluteUrls: false,
  });

  async function sendRequest<Response>(request: ApiRequest): Promise<Response> {
    const timeoutMs =
      request.timeoutMs ?? (isAiRequest(request) ? AI_TIMEOUT_MS : DEFAULT_TIMEOUT_MS);
    // Not axios's `timeout`: React Native on Android reports its expiry as a network error.
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    try {
      const response = await httpClient.request<Response>({
        method: request.method,
        url: request.path,
        params: request.query,
        data: request.body,
        headers: request.headers,
        responseType: request.responseType,
        signal: request.signal ? AbortSignal.any([request.signal, timeoutSignal]) : timeoutSignal,
      });
      return response.data;
    } catch (error) {
      if (timeoutSignal.aborted) {
        throw new ApiError({
          kind: "timeout",
          message: `${request.path} exceeded ${timeoutMs} ms`,
        });
      }
      throw isAxiosError(error) ? convertAxiosError(error) : error;
    }
  }

  return {
    baseUrl,
    async request(request) {
      try {
        return await sendRequest(request);
      } catch (error) {
        if (hasErrorCode(error, "timeout") && canRetry(request)) return sendRequest(request);
        throw error;
      }
    },
  };
}
