import { callApi, createPatient, createTherapist } from "../support/accounts";
import { fillField, openTab, pressButton } from "../support/controls";
import { API_URL } from "../support/environment";
import { attachPhoto, sendMessage } from "../support/messages";
import { failRequests, stallRequests } from "../support/network";
import { captureScreen } from "../support/screen-capture";

const THREAD_PATTERN = "/patients/*/messages*";

const TEXTS = {
  en: {
    name: "Maryam Khalil",
    greeting:
      "Good morning, Layla. I updated your program and added a new exercise.",
    question: "Thanks! Should I do it before or after my walk?",
    answer: "After your walk.",
    caption: "Is this right?",
  },
  ar: {
    name: "مريم خليل",
    greeting: "صباح الخير ليلى. حدّثت برنامجك وأضفت تمرينًا جديدًا.",
    question: "شكرًا! هل أؤديه قبل المشي أم بعده؟",
    answer: "بعد المشي.",
    caption: "هل هذا صحيح؟",
  },
};

async function openThread({ openApp, t }, patient, beforeLaunch?) {
  const page = await openApp(patient, { beforeLaunch });
  await openTab(page, t("navigation.messages"));
  return page;
}

async function openEmptyThread(context, beforeLaunch?) {
  return openThread(
    context,
    await createPatient(await createTherapist()),
    beforeLaunch
  );
}

async function openConversation(context) {
  const texts = TEXTS[context.language];
  const therapist = await createTherapist({ displayName: texts.name });
  const patient = await createPatient(therapist);
  await sendMessage(therapist, patient, texts.greeting);
  const question = await sendMessage(patient, patient, texts.question);
  await callApi(therapist, `POST /patients/${patient.id}/messages/read`, {
    lastMessageId: question.id,
  });
  await sendMessage(therapist, patient, texts.answer);
  const page = await openThread(context, patient);
  await page.getByRole("log").waitFor();
  return page;
}

async function sendCaption(page, { t, language }) {
  await fillField(page, t("messages.composer.label"), TEXTS[language].caption);
  await pressButton(page, t("common.send"));
}

async function openConversationWithPhoto(context) {
  const page = await openConversation(context);
  await attachPhoto(page, context.t);
  await sendCaption(page, context);
  await page.getByText(`· ${context.t("outbox.status.sent")}`).waitFor();
  return page;
}

captureScreen("messages", openConversationWithPhoto);

captureScreen("messages-viewer", async (context) => {
  const page = await openConversationWithPhoto(context);
  await pressButton(page, context.t("messages.viewer.open"));
  return page;
});

captureScreen("messages-empty", openEmptyThread);

captureScreen("messages-loading", (context) =>
  openEmptyThread(context, (page) => stallRequests(page, THREAD_PATTERN))
);

captureScreen("messages-error", async (context) => {
  const page = await openEmptyThread(context, (newPage) =>
    failRequests(newPage, THREAD_PATTERN)
  );
  await page.getByText(context.t("common.loadError.title")).waitFor();
  return page;
});

captureScreen("messages-offline", async (context) => {
  const page = await openConversation(context);
  await page.context().setOffline(true);
  await sendCaption(page, context);
  return page;
});

captureScreen("messages-failed", async (context) => {
  const page = await openConversation(context);
  await page.route(`${API_URL}/media`, (route) =>
    route.fulfill({
      status: 400,
      json: { code: "validation_error", fields: { file: ["file_corrupt"] } },
    })
  );
  await attachPhoto(page, context.t);
  await sendCaption(page, context);
  await page.getByRole("alert").waitFor();
  return page;
});

captureScreen("messages-photo-source", async (context) => {
  const page = await openConversation(context);
  await pressButton(page, context.t("messages.composer.addPhoto"));
  return page;
});

captureScreen("messages-long-text", async (context) => {
  const therapist = await createTherapist({
    displayName: "Alexandria Montgomery-Featherstonehaugh of Northumberland",
  });
  const patient = await createPatient(therapist);
  await sendMessage(
    therapist,
    patient,
    `https://clinic.example/${"directions".repeat(8)}`
  );
  await sendMessage(
    patient,
    patient,
    `ثني الركبة 90° (TKR)\n${TEXTS.ar.question}`
  );
  const page = await openThread(context, patient);
  await attachPhoto(page, context.t);
  await fillField(
    page,
    context.t("messages.composer.label"),
    `${TEXTS[context.language].greeting} `.repeat(90)
  );
  return page;
});
