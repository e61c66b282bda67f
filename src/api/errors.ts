import { i18n } from "@/i18n";
import { errors } from "@/i18n/en/errors";

import type { Schemas } from "./types";

/** The server gave no answer. The request may or may not have been carried out. */
class NetworkError extends Error {
  override name = "NetworkError";

  constructor(options?: ErrorOptions) {
    super("The server is unreachable", options);
  }
}

/** The server answered with an error status. */
class ApiError extends Error {
  override name = "ApiError";
  readonly status: number;
  readonly code: string;
  readonly fields: NonNullable<Schemas["Error"]["fields"]>;

  /** `body` lacks its properties when a proxy answered instead of the API. */
  constructor(status: number, body?: Partial<Schemas["Error"]>) {
    super(`Request failed with status ${status} and code ${body?.code}`);
    this.status = status;
    this.code = body?.code ?? "unexpected";
    this.fields = body?.fields ?? {};
  }
}

/** Whether `error` is a failed request, as opposed to a defect of the app. */
function isRequestError(error: unknown): boolean {
  return error instanceof ApiError || error instanceof NetworkError;
}

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Whether the server refused the request itself, so that repeating it cannot succeed. */
function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

/** Returns the most specific code of `error`: its first field error, if it has one. */
function getErrorCode(error: unknown): string {
  if (error instanceof NetworkError) return "network";
  if (!(error instanceof ApiError)) return "unexpected";
  return Object.values(error.fields)[0]?.[0] ?? error.code;
}

function isTranslatedCode(code: string): code is keyof typeof errors.codes {
  return code in errors.codes;
}

function translateErrorCode(code: string): string {
  return i18n.t(`errors.codes.${isTranslatedCode(code) ? code : "unexpected"}`);
}

function getErrorMessage(error: unknown): string {
  return translateErrorCode(getErrorCode(error));
}

export {
  ApiError,
  getErrorCode,
  getErrorMessage,
  hasErrorCode,
  isRefusal,
  isRequestError,
  NetworkError,
  translateErrorCode,
};
