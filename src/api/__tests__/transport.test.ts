import { mockRoute, throwNetworkError } from "@test/mock-server";

import { NetworkError } from "../errors";
import { sendRequest } from "../transport";

const REQUEST_URL = "https://api.muruna.test/me";
const JSON_HEADERS = { "Content-Type": "application/json" };

it("returns the status and body of a response", async () => {
  mockRoute("GET /me", Response.json({ code: "not_found" }, { status: 404 }));

  const response = await sendRequest(new Request(REQUEST_URL));

  expect([response.status, await response.json()]).toEqual([
    404,
    { code: "not_found" },
  ]);
});

it("returns a response without content", async () => {
  mockRoute(
    "GET /me",
    new Response(null, { status: 204, headers: JSON_HEADERS })
  );

  expect((await sendRequest(new Request(REQUEST_URL))).status).toBe(204);
});

it.each([
  ["the request fails", throwNetworkError],
  ["a proxy answers 502", () => new Response("Bad gateway", { status: 502 })],
  [
    "Android delivers part of the body",
    () => new Response('{"id":"a', { headers: JSON_HEADERS }),
  ],
  [
    "Android delivers none of the body",
    () => new Response("", { headers: JSON_HEADERS }),
  ],
])("throws NetworkError when %s", async (_description, respond) => {
  mockRoute("GET /me", respond);

  await expect(sendRequest(new Request(REQUEST_URL))).rejects.toThrow(
    NetworkError
  );
});

it("throws NetworkError when iOS fails to read the body", async () => {
  globalThis.fetch = async () => ({ status: 200, text: throwNetworkError });

  await expect(sendRequest(new Request(REQUEST_URL))).rejects.toThrow(
    NetworkError
  );
});

it("does not turn the caller's cancellation into a NetworkError", async () => {
  const controller = new AbortController();
  mockRoute("GET /me", () => {
    controller.abort();
    throw new Error("Aborted");
  });

  await expect(
    sendRequest(new Request(REQUEST_URL, { signal: controller.signal }))
  ).rejects.toThrow("Aborted");
});
