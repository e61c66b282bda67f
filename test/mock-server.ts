let routes = [];

async function handleRequest(request) {
  const url = new URL(request.url);
  const text = await request.text();
  const route = routes.findLast(({ pattern }) =>
    pattern.test(`${request.method} ${url.pathname}`)
  );
  if (!route) return buildErrorResponse(404, "not_found");

  const received = {
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    body: text ? JSON.parse(text) : undefined,
    authorization: request.headers.get("Authorization"),
    headers: request.headers,
  };
  route.requests.push(received);
  const result =
    typeof route.response === "function" ?
      await route.response(received)
    : route.response;
  if (result instanceof Response) return result.clone();
  return result === undefined ?
      new Response(null, { status: 204 })
    : Response.json(result);
}

/**
 * Answers `route`, such as "GET /patients/{id}", and returns the array of requests that it receives.
 * `response` is a JSON body, a Response, or a function of the request that returns either.
 * A function that throws is a network failure. The latest matching route wins; others give 404.
 */
function mockRoute(route, response?) {
  const pattern = new RegExp(`^${route.replace(/\{\w+\}/g, "[^/]+")}$`);
  const requests = [];
  routes.push({ pattern, response, requests });
  return requests;
}

function buildErrorResponse(status, code, fields?) {
  return Response.json({ code, message: code, fields }, { status });
}

function throwNetworkError() {
  throw new TypeError("Network request failed");
}

function buildPage(results) {
  return { results, next: null };
}

function resetMockServer() {
  routes = [];
  globalThis.fetch = handleRequest;
}

export {
  buildErrorResponse,
  buildPage,
  mockRoute,
  resetMockServer,
  throwNetworkError,
};
