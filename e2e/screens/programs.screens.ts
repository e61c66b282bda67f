import { callApi, createPatient, createTherapist } from "../support/accounts";
import {
  createTemplate,
  editProgram,
  openPatientDetail,
} from "../support/builder";
import { openTab, pressButton } from "../support/controls";
import { failRequests, stallRequests } from "../support/network";
import { assignProgram } from "../support/programs";
import { captureScreen } from "../support/screen-capture";

const LONG_TITLE =
  "Right total knee replacement, second phase: strength, range of motion and stairs";

async function createProgramHistory(therapist, patient) {
  await assignProgram(therapist, patient, {
    title: LONG_TITLE,
    items: [{ name: "Glute bridge" }],
  });
  const program = await assignProgram(therapist, patient);
  const [firstItem, ...otherItems] = program.items;
  await editProgram(therapist, program, {
    notes: "Walk for five minutes first. Stop if the pain is sharp.",
    items: [
      { ...firstItem, reps: 12, note: "Keep the knee locked." },
      ...otherItems,
    ],
  });
  await callApi(therapist, "POST /programs", {
    ...program,
    id: undefined,
    title: "Knee, weeks 7–10",
    items: otherItems.slice(1),
  });
}

async function openProgramsTab(
  { openApp },
  { createData = createProgramHistory, beforeLaunch } = {}
) {
  const therapist = await createTherapist();
  const patient = await createPatient(therapist);
  await createData?.(therapist, patient);
  return openPatientDetail(openApp, therapist, patient, { beforeLaunch });
}

async function openProgramDetail(context) {
  const page = await openProgramsTab(context);
  await page
    .getByRole("button", { name: context.t("programs.edit") })
    .waitFor();
  await pressButton(page, "Knee, weeks 3–6");
  await page.getByText(context.t("programs.history.assigned")).waitFor();
  return page;
}

async function openTemplates(
  { openApp, t },
  titles = ["Knee starter", LONG_TITLE]
) {
  const therapist = await createTherapist({ clinicName: "Harbor Clinic" });
  const [template] = await Promise.all(
    titles.map((title) => createTemplate(therapist, { title }))
  );
  if (template)
    await callApi(therapist, `PUT /templates/${template.id}/share`, {
      shareExercises: false,
    });
  const page = await openApp(therapist);
  await openTab(page, t("navigation.settings"));
  await pressButton(page, t("settings.templates"));
  return page;
}

captureScreen("programs-full", async (context) => {
  const page = await openProgramsTab(context);
  await page.getByText(LONG_TITLE).waitFor();
  return page;
});

captureScreen("programs-empty", async (context) => {
  const page = await openProgramsTab(context, { createData: null });
  await page.getByText(context.t("programs.empty.message")).waitFor();
  return page;
});

captureScreen("programs-none-active", async (context) => {
  const page = await openProgramsTab(context, {
    async createData(therapist, patient) {
      await createProgramHistory(therapist, patient);
      await callApi(therapist, `POST /patients/${patient.id}/archive`);
      await callApi(therapist, `POST /patients/${patient.id}/restore`);
    },
  });
  await pressButton(page, context.t("programs.start.copyLast"));
  await pressButton(page, context.t("common.close"));
  return page;
});

captureScreen("programs-loading", (context) =>
  openProgramsTab(context, {
    createData: null,
    beforeLaunch: (page) => stallRequests(page, "/programs*"),
  })
);

captureScreen("programs-error", async (context) => {
  const page = await openProgramsTab(context, {
    createData: null,
    beforeLaunch: (page) => failRequests(page, "/programs*"),
  });
  await page.getByText(context.t("common.loadError.title")).waitFor();
  return page;
});

captureScreen("program-detail", openProgramDetail);

captureScreen("program-save-template", async (context) => {
  const page = await openProgramDetail(context);
  await pressButton(page, context.t("common.moreActions"));
  await pressButton(page, context.t("templates.save.action"));
  return page;
});

captureScreen("program-history", async (context) => {
  const page = await openProgramDetail(context);
  await pressButton(page, context.t("programs.history.showAll"));
  await page
    .getByRole("button", { name: context.t("programs.history.showExercises") })
    .last()
    .click();
  return page;
});

captureScreen("templates-full", async (context) => {
  const page = await openTemplates(context);
  await page.getByText(LONG_TITLE).waitFor();
  return page;
});

captureScreen("templates-empty", async (context) => {
  const page = await openTemplates(context, []);
  await page.getByText(context.t("templates.empty.title")).waitFor();
  return page;
});

captureScreen("templates-details", async (context) => {
  const page = await openTemplates(context);
  await pressButton(page, "Knee starter");
  return page;
});

captureScreen("templates-patient-picker", async (context) => {
  const page = await openTemplates(context);
  await pressButton(page, "Knee starter");
  await pressButton(page, context.t("templates.use"));
  return page;
});
