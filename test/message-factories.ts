import { randomUUID } from "node:crypto";

import { PATIENT_ID, THERAPIST_ID } from "./factories";

function buildMessage(overrides = {}) {
  return {
    id: randomUUID(),
    threadPatientId: PATIENT_ID,
    senderId: THERAPIST_ID,
    body: "How is the knee?",
    attachmentKey: null,
    attachmentUrl: null,
    attachmentWidth: null,
    attachmentHeight: null,
    sentAt: new Date().toISOString(),
    readAt: null,
    ...overrides,
  };
}

function buildAttachmentFields(key) {
  return {
    attachmentKey: key,
    attachmentUrl: `https://api.muruna.test/${key}.jpg?signature=1`,
    attachmentWidth: 800,
    attachmentHeight: 600,
  };
}

function buildThread(overrides = {}) {
  return {
    patientId: PATIENT_ID,
    patientName: "Sam Test",
    patientStatus: "active",
    lastMessage: buildMessage(),
    unreadCount: 0,
    ...overrides,
  };
}

function buildMessagePayload(id, overrides = {}) {
  return {
    kind: "message",
    patientId: PATIENT_ID,
    request: { id, body: `Text of ${id}` },
    attachment: null,
    queuedAt: new Date().toISOString(),
    ...overrides,
  };
}

function buildFeedbackPayload(id, date = "2027-01-04") {
  return {
    kind: "feedback",
    request: {
      id,
      programId: "program",
      programVersion: 1,
      date,
      completedItemIds: [],
      pain: 2,
      difficulty: 3,
      submittedAt: `${date}T20:00:00.000+04:00`,
    },
  };
}

export {
  buildAttachmentFields,
  buildFeedbackPayload,
  buildMessage,
  buildMessagePayload,
  buildThread,
};
