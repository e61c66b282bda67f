import fc from "fast-check";

import { closeDatabase } from "@/db/account-database";
import { getDevice, setDevice } from "@/device/services";
import { startOutboxDelivery } from "@/hooks/sync/outbox-delivery";
import { createFakeDevice } from "@test/fakes/device";
import {
  buildFeedbackPayload,
  buildMessagePayload,
} from "@test/message-factories";
import {
  mockRoute,
  resetMockServer,
  throwNetworkError,
} from "@test/mock-server";
import {
  buildStoredRecord,
  enqueuePayloads,
  listEntryIds,
  openSignedInAccount,
  restartAccount,
} from "@test/outbox";

const SEED = 20270108;
const RUN_COUNT = 200;
const ONE_WAY_LATENCY_MS = 100;

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    "queueFeedback",
    "queueMessage",
    "queueAttachment",
    "restart"
  ),
  // The next step happens before, during or after the requests and retries of this one.
  elapsedMs: fc.constantFrom(0, 50, 150, 250, 350, 5000),
});
const faultArbitrary = fc.constantFrom("none", "lostRequest", "lostResponse");

function waitForLatency() {
  return new Promise((resolve) => setTimeout(resolve, ONE_WAY_LATENCY_MS));
}

/** Applies `faults` to the first requests. Like the real server, it stores each id once. */
function startFaultyServer(faults) {
  const remainingFaults = [...faults];
  const recordsById = new Map();

  const injectFault = (handleRequest) => async (request) => {
    const fault = remainingFaults.shift();
    await waitForLatency();
    if (fault === "lostRequest") throwNetworkError();
    const response = handleRequest(request);
    await waitForLatency();
    if (fault === "lostResponse") throwNetworkError();
    return response;
  };

  function storeRecord(request) {
    if (!recordsById.has(request.body.id))
      recordsById.set(request.body.id, request.body);
    return buildStoredRecord(request);
  }

  resetMockServer();
  mockRoute("POST /feedback", injectFault(storeRecord));
  mockRoute("POST /patients/{id}/messages", injectFault(storeRecord));
  mockRoute(
    "POST /media",
    injectFault(({ body }) =>
      Response.json({ key: body.file }, { status: 201 })
    )
  );
  return recordsById;
}

/** Queues one entry and returns the record that the server must end up with. */
async function queueEntry(account, action, id) {
  if (action === "queueAttachment") {
    const attachment = { path: `outbox/${id}.jpg`, width: 800, height: 600 };
    const payload = buildMessagePayload(id, { attachment });
    await getDevice().fileStorage.writeText(attachment.path, `file-${id}`);
    enqueuePayloads(account, payload);
    return { ...payload.request, attachmentKey: `file-${id}` };
  }
  const payload =
    action === "queueFeedback" ?
      buildFeedbackPayload(id)
    : buildMessagePayload(id);
  enqueuePayloads(account, payload);
  return payload.request;
}

async function runScenario(steps, faults) {
  setDevice(createFakeDevice());
  const recordsById = startFaultyServer(faults);
  const expectedRecords = [];
  let account = await openSignedInAccount("user");
  let stopDelivery = startOutboxDelivery(account);

  for (const [index, { action, elapsedMs }] of steps.entries()) {
    if (action === "restart") {
      stopDelivery();
      account = await restartAccount(account);
      stopDelivery = startOutboxDelivery(account);
    } else {
      expectedRecords.push(await queueEntry(account, action, `entry-${index}`));
    }
    await jest.advanceTimersByTimeAsync(elapsedMs);
  }
  await jest.runAllTimersAsync();

  const remainingIds = listEntryIds(await restartAccount(account));
  await closeDatabase();
  return {
    storedRecords: [...recordsById.values()],
    expectedRecords,
    remainingIds,
  };
}

afterEach(() => jest.restoreAllMocks());

it("stores every entry exactly once and in order, despite lost requests, lost responses and restarts", async () => {
  jest.useFakeTimers();
  // A fixed backoff jitter lets the seed reproduce a failure.
  jest.spyOn(Math, "random").mockReturnValue(0.5);

  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 20, size: "max" }),
      fc.array(faultArbitrary, { maxLength: 30, size: "max" }),
      async (steps, faults) => {
        const { storedRecords, expectedRecords, remainingIds } =
          await runScenario(steps, faults);

        expect(storedRecords).toEqual(expectedRecords);
        expect(remainingIds).toEqual([]);
      }
    ),
    { seed: SEED, numRuns: RUN_COUNT }
  );
});
