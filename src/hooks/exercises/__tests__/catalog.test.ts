import { queryKeys } from "@/api/query-keys";
import { closeDatabase } from "@/db/account-database";
import { getExerciseCatalogOptions } from "@/hooks/exercises/catalog";
import { buildErrorResponse, buildPage, mockRoute } from "@test/mock-server";
import { openSignedInAccount, restartAccount } from "@test/outbox";

const ROUTE = "GET /exercise-catalog";
const NEXT_URL = "http://api.test/exercise-catalog?cursor=2";

let account;

function fetchCatalog() {
  return account.queryClient.query({
    ...getExerciseCatalogOptions(),
    staleTime: 0,
  });
}

function buildResponse(page, etag) {
  return Response.json(page, { headers: { ETag: etag } });
}

function mockTwoPages(secondPage) {
  const firstPage = { results: [{ id: "squat" }], next: NEXT_URL };
  mockRoute(ROUTE, ({ query }) =>
    query.cursor ? secondPage : buildResponse(firstPage, '"2"')
  );
}

async function readSentEtag() {
  const requests = mockRoute(ROUTE, buildPage([]));
  await fetchCatalog();
  return requests[0].headers.get("If-None-Match");
}

beforeEach(async () => {
  account = await openSignedInAccount("therapist");
  mockRoute(ROUTE, buildResponse(buildPage([{ id: "bridge" }]), '"1"'));
  await fetchCatalog();
});

afterEach(closeDatabase);

it("keeps the cached catalog on a 304", async () => {
  mockRoute(ROUTE, new Response(null, { status: 304 }));

  expect(await fetchCatalog()).toEqual([{ id: "bridge" }]);
});

it("loads every page of a changed catalog", async () => {
  mockTwoPages(buildPage([{ id: "lunge" }]));

  expect(await fetchCatalog()).toEqual([{ id: "squat" }, { id: "lunge" }]);
});

it("sends the stored ETag after a restart", async () => {
  account = await restartAccount(account);

  expect(await readSentEtag()).toBe('"1"');
});

it("sends no ETag without a cached catalog", async () => {
  account.queryClient.removeQueries({ queryKey: queryKeys.exerciseCatalog });

  expect(await readSentEtag()).toBeNull();
});

it("keeps the previous ETag when a later page fails", async () => {
  mockTwoPages(buildErrorResponse(404, "not_found"));
  await Promise.allSettled([fetchCatalog()]);

  expect(await readSentEtag()).toBe('"1"');
});
