import createClient, { type Client } from "openapi-fetch";

import { getDevice } from "@/device/services";

import type { paths } from "./schema";
import { sendRequest } from "./transport";

/** Returns the client for routes that take no access token. */
function getPublicApi(): Client<paths> {
  return createClient<paths>({
    baseUrl: getDevice().apiUrl,
    fetch: sendRequest,
  });
}

export { getPublicApi };
