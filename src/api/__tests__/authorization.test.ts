import { replaceTokens } from "@/api/authorization";
import { getApi } from "@/api/client";
import { NetworkError } from "@/api/errors";
import { getTokens, saveTokens } from "@/api/tokens";
import { readData } from "@/api/transport";
import { authActions } from "@/context/auth-store";
import { signIn } from "@test/account";
import {
  buildPatientUser,
  buildTherapistUser,
  buildTokens,
  THERAPIST_ID,
} from "@test/factories";
import {
  buildErrorResponse,
  mockRoute,
  throwNetworkError,
} from "@test/mock-server";

const refreshedTokens = buildTokens(THERAPIST_ID);

function fetchUnreadCount() {
  return readData(getApi().GET("/unread-count"));
}

function acceptOnlyRefreshedToken({ authorization }) {
  return authorization === `Bearer ${refreshedTokens.access}` ?
      { unreadCount: 2 }
    : buildErrorResponse(401, "token_invalid");
}

beforeEach(async () => {
  await signIn(buildTherapistUser());
  mockRoute("GET /unread-count", acceptOnlyRefreshedToken);
});

it("repeats a request with a refreshed token after a 401", async () => {
  mockRoute("POST /auth/refresh", refreshedTokens);

  await expect(fetchUnreadCount()).resolves.toEqual({ unreadCount: 2 });
});

it("sends the body again when it repeats a request", async () => {
  mockRoute("POST /auth/refresh", refreshedTokens);
  const requests = mockRoute("PATCH /me", acceptOnlyRefreshedToken);

  await getApi().PATCH("/me", { body: { language: "ar" } });

  expect(requests.map(({ body }) => body)).toEqual([
    { language: "ar" },
    { language: "ar" },
  ]);
});

it("shares one refresh between parallel requests", async () => {
  const refreshRequests = mockRoute("POST /auth/refresh", refreshedTokens);

  await Promise.all([
    fetchUnreadCount(),
    fetchUnreadCount(),
    fetchUnreadCount(),
  ]);

  expect(refreshRequests).toHaveLength(1);
});

it("refreshes an expired token before the request", async () => {
  await saveTokens(buildTokens(THERAPIST_ID, { lifetimeSeconds: -1 }));
  mockRoute("POST /auth/refresh", refreshedTokens);
  const requests = mockRoute("GET /unread-count", acceptOnlyRefreshedToken);

  await fetchUnreadCount();

  expect(requests).toHaveLength(1);
});

it("signs out when the refresh is refused", async () => {
  mockRoute("POST /auth/refresh", buildErrorResponse(401, "token_invalid"));

  await expect(fetchUnreadCount()).rejects.toMatchObject({ status: 401 });

  expect(getTokens()).toBeNull();
});

it.each([
  ["a network error", throwNetworkError],
  ["a server error", () => buildErrorResponse(500, "server_error")],
  [
    "a 401 from a proxy",
    () => new Response("Log in to the Wi-Fi", { status: 401 }),
  ],
])(
  "stays signed in when the refresh meets %s",
  async (_description, response) => {
    mockRoute("POST /auth/refresh", response);

    await expect(fetchUnreadCount()).rejects.toThrow();

    expect(getTokens()).not.toBeNull();
  }
);

it("reports a gateway error as an unreachable server", async () => {
  mockRoute("GET /unread-count", new Response("Bad Gateway", { status: 502 }));

  await expect(fetchUnreadCount()).rejects.toBeInstanceOf(NetworkError);
});

it("never repeats a request as the next user", async () => {
  const requests = mockRoute("GET /unread-count", async () => {
    await authActions.signOut("requested");
    await signIn(buildPatientUser());
    return buildErrorResponse(401, "token_invalid");
  });

  await expect(fetchUnreadCount()).rejects.toMatchObject({
    code: "not_authenticated",
  });

  expect(requests).toHaveLength(1);
});

it("rejects a response that arrives after its user has signed out", async () => {
  mockRoute("GET /unread-count", async () => {
    await authActions.signOut("requested");
    await signIn(buildPatientUser());
    return { unreadCount: 2 };
  });

  await expect(fetchUnreadCount()).rejects.toMatchObject({
    code: "not_authenticated",
  });
});

it("uses the replacement tokens for a request that a password change revoked", async () => {
  mockRoute("POST /auth/refresh", buildTokens(THERAPIST_ID));
  let pendingRequest;

  await replaceTokens(async () => {
    mockRoute("POST /auth/refresh", buildErrorResponse(401, "token_invalid"));
    pendingRequest = fetchUnreadCount();
    await new Promise((resolve) => setTimeout(resolve));
    return refreshedTokens;
  });

  await expect(pendingRequest).resolves.toEqual({ unreadCount: 2 });
});
