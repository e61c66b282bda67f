import createClient, { type Client } from "openapi-fetch";

import { getDevice } from "@/device/services";

import { sendWithAccessToken } from "./authorization";
import type { paths } from "./schema";
import { sendRequest } from "./transport";

function sendAuthorizedRequest(request: Request): Promise<Response> {
  return sendWithAccessToken((accessToken) => {
    // A body can be read once, and a 401 repeats the request.
    const attempt = request.clone();
    attempt.headers.set("Authorization", `Bearer ${accessToken}`);
    return sendRequest(attempt);
  });
}

/** Returns the client for the signed-in user. Pass its results to `readData`. */
function getApi(): Client<paths> {
  return createClient<paths>({
    baseUrl: getDevice().apiUrl,
    fetch: sendAuthorizedRequest,
  });
}

export { getApi };
