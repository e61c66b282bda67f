import { closeDatabase } from "@/db/account-database";
import {
  listCachedImageUrls,
  prefetchCaseload,
} from "@/hooks/sync/caseload-prefetch";
import {
  buildExercise,
  buildPatient,
  buildProgram,
  buildProgramItem,
} from "@test/factories";
import {
  buildAttachmentFields,
  buildMessage,
  buildThread,
} from "@test/message-factories";
import { buildErrorResponse, buildPage, mockRoute } from "@test/mock-server";
import { openSignedInAccount, restartAccount } from "@test/outbox";

const SAM = { id: "sam", sevenDayAdherence: 75, unreadCount: 0 };
const LAYLA = { id: "layla", sevenDayAdherence: 50, unreadCount: 0 };
const RECORD_PATHS = [
  "/patients/sam",
  "/programs",
  "/patients/sam/adherence",
  "/patients/sam/feedback",
];
const THREAD_PATH = "/patients/sam/messages";

let account;

/** Marks the cache as stale, as each socket connection does, and returns the requested paths. */
async function runPrefetch(
  summaries,
  threads = [],
  signal = new AbortController().signal
) {
  const fetchSpy = jest.spyOn(globalThis, "fetch").mockClear();
  await account.queryClient.invalidateQueries();
  await prefetchCaseload(account.queryClient, { summaries, threads }, signal);
  return fetchSpy.mock.calls.map(([{ url }]) => new URL(url).pathname);
}

beforeEach(async () => {
  account = await openSignedInAccount("therapist");
  mockRoute("GET /patients/{id}", buildPatient());
  mockRoute("GET /patients/{id}/{resource}", buildPage([]));
  mockRoute("GET /programs", buildPage([]));
});

afterEach(closeDatabase);

it("fetches the record and the thread of a new patient", async () => {
  expect(await runPrefetch([SAM])).toEqual([...RECORD_PATHS, THREAD_PATH]);
});

it("fetches nothing after a restart when nothing has changed", async () => {
  await runPrefetch([SAM]);
  account = await restartAccount(account);

  expect(await runPrefetch([SAM])).toEqual([]);
});

it("fetches only the record whose summary has changed", async () => {
  await runPrefetch([SAM, LAYLA]);

  expect(await runPrefetch([{ ...SAM, sevenDayAdherence: 80 }, LAYLA])).toEqual(
    RECORD_PATHS
  );
});

it("fetches only the thread after a new message", async () => {
  await runPrefetch([SAM]);

  expect(
    await runPrefetch(
      [{ ...SAM, unreadCount: 1 }],
      [buildThread({ patientId: "sam" })]
    )
  ).toEqual([THREAD_PATH]);
});

it("fetches a record again after one of its requests failed", async () => {
  mockRoute("GET /programs", buildErrorResponse(404, "not_found"));
  await runPrefetch([SAM]);

  expect(await runPrefetch([SAM])).toEqual(RECORD_PATHS);
});

it("starts no further patient once aborted", async () => {
  const abortController = new AbortController();
  mockRoute("GET /programs", () => {
    abortController.abort();
    return buildPage([]);
  });

  expect(await runPrefetch([SAM, LAYLA], [], abortController.signal)).toEqual([
    ...RECORD_PATHS,
    THREAD_PATH,
  ]);
});

it("drops the queries of a patient who has left the list", async () => {
  await runPrefetch([SAM]);

  await runPrefetch([]);

  expect(account.queryClient.getQueriesData({})).toEqual([]);
});

it.each(["active", "draft", "archived"])(
  "lists the images of a program with status %s",
  async (status) => {
    const exercise = buildExercise({
      thumbnailUrl: "thumbnail",
      imageUrls: ["start", "end"],
    });
    const items = [buildProgramItem({ exercise })];
    mockRoute("GET /programs", buildPage([buildProgram({ status, items })]));

    await runPrefetch([SAM]);

    expect(listCachedImageUrls(account.queryClient, "sam")).toEqual([
      "thumbnail",
      "start",
      "end",
    ]);
  }
);

it("lists the attachments of the thread", async () => {
  const message = buildMessage({
    ...buildAttachmentFields("key"),
    attachmentUrl: "attachment",
  });
  mockRoute("GET /programs", buildPage([]));
  mockRoute("GET /patients/{id}/messages", buildPage([message]));

  await runPrefetch([SAM]);

  expect(listCachedImageUrls(account.queryClient, "sam")).toEqual([
    "attachment",
  ]);
});
