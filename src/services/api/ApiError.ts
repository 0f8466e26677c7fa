import type { AxiosError } from "axios";

export type ApiErrorKind = "network" | "timeout" | "response";

export interface ApiErrorDetails {
  kind: ApiErrorKind;
  status?: number | null;
  code?: string | null;
  attr?: string | null;
  retryAfterSec?: number | null;
}

/** The server's error body. A proxy's error page has no `errors`. */
interface ErrorBody {
  errors?: { code: string; attr: string | null }[];
}

const SESSION_ENDED_CODE = "session_ended";

/** The rejection of every API method. It holds no URL, header or body, so it is safe to report. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  /** The HTTP status; null unless `kind` is "response". */
  readonly status: number | null;
  /** The code of the first error in the response. */
  readonly code: string | null;
  /** The request field that `code` refers to. */
  readonly attr: string | null;
  readonly retryAfterSec: number | null;

  constructor({
    kind,
    status = null,
    code = null,
    attr = null,
    retryAfterSec = null,
  }: ApiErrorDetails) {
    super(`API request failed: kind=${kind} status=${status} code=${code} attr=${attr}`);
    this.name = "ApiError";
    this.kind = kind;
    this.status = status;
    this.code = code;
    this.attr = attr;
    this.retryAfterSec = retryAfterSec;
  }

  /** Whether the same request may succeed later: no response, 408, 429 or 5xx. */
  get isTransient(): boolean {
    return this.status === null || this.status === 408 || this.status === 429 || this.status >= 500;
  }

  /** Whether the request's session ended before its response was delivered. */
  get isSessionEnded(): boolean {
    return this.code === SESSION_ENDED_CODE;
  }
}

export function createSessionEndedError(): ApiError {
  return new ApiError({ kind: "response", status: 401, code: SESSION_ENDED_CODE });
}

export function convertAxiosError({ code, response }: AxiosError<ErrorBody | null>): ApiError {
  if (!response) {
    return new ApiError({ kind: code === "ETIMEDOUT" ? "timeout" : "network" });
  }
  const firstError = response.data?.errors?.[0];
  return new ApiError({
    kind: "response",
    status: response.status,
    code: firstError?.code,
    attr: firstError?.attr,
    retryAfterSec: Number(response.headers["retry-after"]) || null,
  });
}
