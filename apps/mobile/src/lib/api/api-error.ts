import { errorResponseSchema } from "@corkwell/schemas/common";
import { AxiosError } from "axios";

export type ApiErrorKind = "http" | "network" | "timeout" | "cancelled";

interface ApiErrorDetails {
  kind: ApiErrorKind;
  message: string;
  status?: number;
  code?: string;
  fields?: Record<string, string>;
}

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  /** Null when no response arrived. */
  readonly status: number | null;
  /** The backend's error code, or `kind` when the response has none. */
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor({ kind, message, status, code, fields }: ApiErrorDetails) {
    super(message);
    this.name = "ApiError";
    this.kind = kind;
    this.status = status ?? null;
    this.code = code ?? kind;
    this.fields = fields ?? {};
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function convertAxiosError({ response, code, message }: AxiosError): ApiError {
  if (response) {
    const errorBody = errorResponseSchema.safeParse(response.data).data?.error;
    return new ApiError({ kind: "http", status: response.status, message, ...errorBody });
  }
  if (code === AxiosError.ERR_CANCELED) return new ApiError({ kind: "cancelled", message });
  return new ApiError({ kind: "network", message });
}
