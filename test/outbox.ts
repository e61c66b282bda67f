import { deleteTokens, saveTokens } from "@/api/tokens";
import { closeAccount, openAccount } from "@/context/account-data";
import { getOutbox } from "@/context/outbox-store";
import { closeDatabase } from "@/db/account-database";
import { startOutboxDelivery } from "@/hooks/sync/outbox-delivery";

import { buildTokens, PATIENT_ID } from "./factories";
import { buildAttachmentFields, buildMessage } from "./message-factories";

async function openSignedInAccount(userId) {
  await saveTokens(buildTokens(userId));
  return openAccount(userId);
}

async function forceSignOut(account) {
  await deleteTokens();
  await closeAccount(account);
}

/** Drops the account from memory without any cleanup, as a killed process does, and opens it again. */
async function restartAccount(account) {
  account.stopPersisting();
  await closeDatabase();
  return openAccount(account.userId);
}

function enqueuePayloads(account, ...payloads) {
  for (const payload of payloads)
    getOutbox(account).actions.insertEntry(payload);
}

function listEntryIds(account) {
  return getOutbox(account).entries.map(({ id }) => id);
}

/** Starts the delivery and lets it run for `durationMs`. */
async function runDelivery(signedInAccount, durationMs = 0) {
  const stopDelivery = startOutboxDelivery(signedInAccount);
  await jest.advanceTimersByTimeAsync(durationMs);
  return stopDelivery;
}

function delayResponse(buildResponse) {
  return (request) =>
    new Promise((resolve) =>
      setTimeout(() => resolve(buildResponse(request)), 1000)
    );
}

/** Returns the server's response to a feedback or message request. */
function buildStoredRecord({ path, body }) {
  if (path === "/feedback") return { ...body, patientId: PATIENT_ID };
  return buildMessage({
    ...body,
    ...(body.attachmentKey && buildAttachmentFields(body.attachmentKey)),
  });
}

export {
  buildStoredRecord,
  delayResponse,
  enqueuePayloads,
  forceSignOut,
  listEntryIds,
  openSignedInAccount,
  restartAccount,
  runDelivery,
};
