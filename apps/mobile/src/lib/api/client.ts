import type { Session } from "@corkwell/schemas/accounts";
import type { LocalFile, UploadsService } from "../device/uploads";
import type { SessionStore } from "../session/session-store";
import { ApiError } from "./api-error";
import { refreshTokens } from "./auth";
import type { ApiRequest, Transport } from "./transport";

const UPLOAD_TIMEOUT_MS = 60_000;

export interface UploadRequest extends Pick<ApiRequest, "path" | "query" | "timeoutMs" | "signal"> {
  file: LocalFile;
}

/** Sends requests as one user. A 401 triggers one token refresh and one repeat of the request. */
export interface ApiClient extends Transport {
  /** Posts `file` as the multipart field "file". */
  upload<Response>(request: UploadRequest): Promise<Response>;
  getAccessToken(): string;
  /** Concurrent callers share one refresh. Only a 401 from the refresh ends the session. */
  refreshSession(): Promise<void>;
}

interface ApiClientOptions {
  userId: string;
  transport: Transport;
  sessionStore: SessionStore;
  uploads: UploadsService;
}

function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

export function createApiClient({
  userId,
  transport,
  sessionStore,
  uploads,
}: ApiClientOptions): ApiClient {
  let pendingRefresh: Promise<void> | null = null;

  /** Throws after a change of account, so that queued work never uses another user's token. */
  function getSession(): Session {
    const { session } = sessionStore.getState();
    if (session?.user.id === userId) return session;
    const message = `userId ${userId} has no session`;
    throw new ApiError({ kind: "http", status: 401, code: "unauthenticated", message });
  }

  async function rotateTokens(): Promise<void> {
    const { refreshToken } = getSession();
    const { saveSession, endSession } = sessionStore.getState();
    const isSessionUnchanged = (): boolean =>
      sessionStore.getState().session?.refreshToken === refreshToken;
    try {
      const session = await refreshTokens(transport, refreshToken);
      if (isSessionUnchanged()) await saveSession(session);
    } catch (error) {
      if (isUnauthorized(error) && isSessionUnchanged()) await endSession("expired");
      throw error;
    }
  }

  function refreshSession(): Promise<void> {
    pendingRefresh ??= rotateTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  function getAccessToken(): string {
    return getSession().accessToken;
  }

  function sendWithToken<Response>(request: ApiRequest, accessToken: string): Promise<Response> {
    const headers = { ...request.headers, Authorization: `Bearer ${accessToken}` };
    return transport.request({ ...request, headers });
  }

  async function sendRequest<Response>(request: ApiRequest): Promise<Response> {
    const accessToken = getAccessToken();
    try {
      return await sendWithToken(request, accessToken);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      if (getAccessToken() === accessToken) await refreshSession();
      return sendWithToken(request, getAccessToken());
    }
  }

  async function uploadFile<Response>({
    file,
    timeoutMs = UPLOAD_TIMEOUT_MS,
    ...request
  }: UploadRequest): Promise<Response> {
    const body = new FormData();
    body.append("file", await uploads.createFilePart(file));
    // Without this header axios declares a URL-encoded body, which Android refuses to send.
    const headers = { "Content-Type": "multipart/form-data" };
    return sendRequest({ ...request, method: "POST", body, headers, timeoutMs });
  }

  return {
    baseUrl: transport.baseUrl,
    request: sendRequest,
    upload: uploadFile,
    getAccessToken,
    refreshSession,
  };
}
