import { setIsServerReachable } from "./connection";
import { ApiError, NetworkError } from "./errors";
import type { Schemas } from "./types";

const REQUEST_TIMEOUT_MS = 30_000;
const NO_CONTENT_STATUS = 204;
const UNAVAILABLE_STATUSES = [502, 503, 504];

type ApiResult<Data> = {
  data?: Data;
  error?: Schemas["Error"];
  response: Response;
};

/** Rejects when the connection drops at any point, whereas `fetch` resolves on the headers. */
async function fetchWholeResponse(
  request: Request,
  signal: AbortSignal
): Promise<Response> {
  const response = await fetch(request, { signal });
  const { status, headers } = response;
  const body = await response.text();
  // On Android, expo/fetch resolves with the part of the body that arrived; parsing that throws.
  if (
    status !== NO_CONTENT_STATUS &&
    headers.get("Content-Type")?.startsWith("application/json")
  )
    JSON.parse(body);
  return new Response(body || null, { status, headers });
}

/** Sends `request` with a timeout, and records whether the server was reachable. */
async function sendRequest(request: Request): Promise<Response> {
  const signal = AbortSignal.any([
    request.signal,
    AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  ]);
  let response: Response;
  try {
    response = await fetchWholeResponse(request, signal);
  } catch (error) {
    if (request.signal.aborted) throw error;
    setIsServerReachable(false);
    throw new NetworkError({ cause: error });
  }

  const isServerReachable = !UNAVAILABLE_STATUSES.includes(response.status);
  setIsServerReachable(isServerReachable);
  if (!isServerReachable) throw new NetworkError();
  return response;
}

/** Returns the response body of `pendingResult`, or throws its `ApiError`. */
async function readData<Data>(
  pendingResult: Promise<ApiResult<Data>>
): Promise<Data> {
  const { data, error, response } = await pendingResult;
  if (!response.ok) throw new ApiError(response.status, error);
  // openapi-fetch leaves `data` undefined only when the operation has no body.
  return data as Data;
}

export { readData, sendRequest };
