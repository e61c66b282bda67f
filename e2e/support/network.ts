import { API_URL } from "./environment";

const API_PATTERN = `${API_URL}/**`;

/**
 * Fails every HTTP request to the API. Unlike `context.setOffline`, which is airplane mode,
 * this lets `page.reload()` restart the app.
 */
function blockServer(page) {
  return page.route(API_PATTERN, (route) => route.abort());
}

function unblockServer(page) {
  return page.unroute(API_PATTERN);
}

/** Leaves the requests that match `pathPattern`, such as "/programs*", unanswered. */
function stallRequests(page, pathPattern) {
  return page.route(API_URL + pathPattern, () => {});
}

function failRequests(page, pathPattern) {
  return page.route(API_URL + pathPattern, (route) =>
    route.fulfill({
      status: 500,
      json: { code: "server_error", message: "Injected failure." },
    })
  );
}

export { blockServer, failRequests, stallRequests, unblockServer };
