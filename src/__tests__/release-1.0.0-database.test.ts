import { readFileSync } from "node:fs";

import { renderHook, waitFor } from "@testing-library/react-native";

import { queryKeys } from "@/api/query-keys";
import { useStoredChecklist } from "@/context/checklist-store";
import { getExerciseDraft } from "@/context/exercise-draft-store";
import { getDraftAnswers } from "@/context/feedback-draft-store";
import { getMessageDraft } from "@/context/message-draft-store";
import { usePaper } from "@/context/paper-store";
import {
  useIsMuted,
  useIsVoiceNoticeDismissed,
  useStoredSession,
} from "@/context/player-store";
import { getOpenDraft } from "@/context/program-draft-store";
import { useReminderSettings } from "@/context/reminder-store";
import { useSeenRevision } from "@/context/seen-revision-store";
import { closeDatabase } from "@/db/account-database";
import { getDevice } from "@/device/services";
import { startOutboxDelivery } from "@/hooks/sync/outbox-delivery";
import { buildChecklist } from "@/utils/checklist";
import { exerciseFormSchema } from "@/utils/exercise-form";
import { feedbackSchema } from "@/utils/feedback-form";
import { createEditDraft } from "@/utils/program-draft";
import {
  buildExercise,
  buildProgram,
  buildProgramItem,
  PATIENT_ID,
} from "@test/factories";
import { mockRoute } from "@test/mock-server";
import {
  buildStoredRecord,
  listEntryIds,
  openSignedInAccount,
} from "@test/outbox";
import { applyActions } from "@test/player-session";

const STATEMENTS = readFileSync(
  require.resolve("@test/fixtures/release-1.0.0.sql"),
  "utf8"
)
  .trim()
  .split(/;\r?\n/);

// The factories follow the current API, so a field that the cached program lacks fails a test.
const PROGRAM = buildProgram({
  version: 2,
  items: [
    buildProgramItem({
      id: "item",
      holdSec: 5,
      perDay: 2,
      side: "left",
      note: "Slowly",
      exercise: buildExercise({
        id: "bridge",
        mediaKeys: [],
        mediaType: "images",
        thumbnailUrl: null,
        imageUrls: [],
        videoUrl: null,
      }),
    }),
  ],
});

let account;

function readHookValue(useValue) {
  return renderHook(useValue).result.current;
}

beforeEach(async () => {
  const { databaseDriver, secureStorage } = getDevice();
  await secureStorage.setItem("database-key.user", "0a1b");
  const { database } = await databaseDriver.openFile("user.db", "0a1b");
  for (const statement of STATEMENTS) database.run(statement);

  account = await openSignedInAccount("user");
});

afterEach(closeDatabase);

describe("the outbox", () => {
  let feedbackRequests;
  let messageRequests;

  beforeEach(async () => {
    await getDevice().fileStorage.writeText(
      "accounts/user/outbox/queued.jpg",
      "pixels"
    );
    mockRoute("POST /media", Response.json({ key: "key" }, { status: 201 }));
    feedbackRequests = mockRoute("POST /feedback", buildStoredRecord);
    messageRequests = mockRoute(
      "POST /patients/patient-record/messages",
      buildStoredRecord
    );

    startOutboxDelivery(account);
    await waitFor(() => expect(listEntryIds(account)).toEqual([]));
  });

  it("delivers the queued feedback", () => {
    expect(feedbackRequests[0].body).toEqual({
      id: "feedback",
      date: "2027-01-03",
      programId: "program",
      programVersion: 2,
      completedItemIds: ["item"],
      pain: 2,
      difficulty: 3,
      comment: "أفضل اليوم",
      submittedAt: "2027-01-03T20:00:00.000+04:00",
    });
  });

  it("delivers the queued message with its attachment", () => {
    expect(messageRequests[0].body).toEqual({
      id: "message",
      body: "Is this right?",
      attachmentKey: "key",
    });
  });
});

it("restores the cached program", () => {
  expect(
    account.queryClient.getQueryData(queryKeys.programs(PATIENT_ID))
  ).toEqual([PROGRAM]);
});

it("restores a counted round", () => {
  const date = "2027-01-04";
  const storedChecklist = readHookValue(() => useStoredChecklist(date));

  const { rows } = buildChecklist({ date, program: PROGRAM, storedChecklist });

  expect(rows).toEqual([
    {
      item: PROGRAM.items[0],
      roundCount: 1,
      isCompleted: false,
      updatedAt: Date.parse("2027-01-04T16:00:00Z"),
    },
  ]);
});

it("resumes the paused hold", () => {
  const session = applyActions(readHookValue(useStoredSession), ["resume", 0]);

  expect(session).toMatchObject({
    date: "2027-01-04",
    items: [{ id: "item", finishedSetCount: 0 }],
    phase: "hold",
    countdown: { status: "running", durationMs: 5000, endsAt: 3000 },
  });
});

it("restores the program draft in the shape that the builder creates", () => {
  const draft = createEditDraft(PROGRAM, "Sam Test");

  expect(getOpenDraft()).toEqual({
    ...draft,
    hasUnsavedChanges: true,
    items: [{ ...draft.items[0], reps: "12" }],
  });
});

it("restores the exercise draft with valid form values", () => {
  const draft = getExerciseDraft("wall-slide");

  expect({ ...draft, values: exerciseFormSchema.parse(draft.values) }).toEqual({
    id: "wall-slide",
    isNew: true,
    errorCode: "network",
    values: {
      nameEn: "Wall slide",
      nameAr: "",
      instructionsEn: "Slide down.",
      instructionsAr: "",
      bodyRegion: "knee",
      equipment: ["wall"],
      media: [
        { kind: "video", path: "accounts/user/drafts/wall-slide/video.mp4" },
      ],
    },
  });
});

it("restores the feedback draft with valid answers", () => {
  expect(feedbackSchema.parse(getDraftAnswers("2027-01-04"))).toEqual({
    pain: 4,
    difficulty: 2,
    comment: "Sore",
  });
});

it("restores the message draft", () => {
  expect(getMessageDraft(PATIENT_ID)).toEqual({
    body: "Half a thought",
    attachment: {
      path: "accounts/user/outbox/draft.jpg",
      width: 800,
      height: 600,
    },
  });
});

it("restores the reminder settings", () => {
  expect(readHookValue(useReminderSettings)).toEqual({
    isEnabled: true,
    times: ["07:30", "19:00"],
    isOfferDismissed: true,
    actions: expect.any(Object),
  });
});

it.each([
  ["the paper size", usePaper, "letter"],
  ["the muted player", useIsMuted, true],
  ["the dismissed voice notice", useIsVoiceNoticeDismissed, true],
  ["the seen revision", useSeenRevision, { programId: "program", version: 1 }],
])("restores %s", (_description, useValue, expected) => {
  expect(readHookValue(useValue)).toEqual(expected);
});
