import { addCalendarDays } from "@/utils/calendar-date";

import { createPatient, createTherapist } from "../support/accounts";
import {
  createTemplate,
  editProgram,
  openPatientDetail,
} from "../support/builder";
import { fillField, pressButton } from "../support/controls";
import { assignProgram } from "../support/programs";
import { captureScreen } from "../support/screen-capture";

/** Opens the builder through the button of the Programs tab whose label has `buttonKey`. */
async function openBuilder(
  { openApp, t },
  buttonKey,
  { patientFields, programFields } = {}
) {
  const therapist = await createTherapist();
  const patient = await createPatient(therapist, patientFields);
  const program = await assignProgram(therapist, patient, programFields);
  await createTemplate(therapist);
  const page = await openPatientDetail(openApp, therapist, patient);
  await pressButton(page, t(buttonKey));
  await page.getByLabel(t("builder.title")).waitFor();
  return { page, therapist, program };
}

captureScreen("builder-full", async (context) => {
  const { page } = await openBuilder(context, "programs.start.copyCurrent");
  return page;
});

captureScreen("builder-empty", async (context) => {
  const { page } = await openBuilder(context, "programs.start.blank", {
    patientFields: { language: context.language },
  });
  return page;
});

captureScreen("builder-offline-long-text-errors", async (context) => {
  const { page } = await openBuilder(context, "programs.edit", {
    patientFields: { name: "Alexandria Catherine Montgomery-Richardson" },
    programFields: {
      title: "Right total knee replacement, second phase: strength and stairs",
      notes: "Walk for five minutes first. Stop if the pain is sharp. ".repeat(
        3
      ),
      items: [
        {
          name: "Seated knee extension",
          side: "right",
          daysOfWeek: [0, 1, 3, 4, 5],
          note: "ثني الركبة 90° (TKR)",
        },
        { name: "Glute bridge" },
      ],
    },
  });
  await page
    .getByRole("textbox", { name: context.t("dosage.labels.reps") })
    .first()
    .fill("500");
  await page.context().setOffline(true);
  await page.getByText(context.t("builder.offline")).waitFor();
  return page;
});

captureScreen("builder-item-sheet", async (context) => {
  const { page } = await openBuilder(context, "programs.edit");
  await pressButton(page, context.t("dosage.side.both"));
  await page.getByRole("checkbox").nth(2).click();
  return page;
});

captureScreen("builder-end-date", async (context) => {
  const { page } = await openBuilder(context, "programs.edit");
  await pressButton(page, context.t("builder.dates.noEndDate"));
  return page;
});

captureScreen("builder-notes", async (context) => {
  const { page } = await openBuilder(context, "programs.edit");
  await pressButton(page, context.t("builder.notes.title"));
  return page;
});

captureScreen("builder-template-picker", async (context) => {
  const { page } = await openBuilder(context, "programs.start.blank");
  await pressButton(page, context.t("programs.start.template"));
  await page.getByText("Knee starter").waitFor();
  return page;
});

captureScreen("builder-side", async (context) => {
  const { page } = await openBuilder(context, "programs.start.blank");
  await pressButton(page, context.t("programs.start.template"));
  await pressButton(page, "Knee starter");
  return page;
});

captureScreen("builder-gap", async (context) => {
  const { t } = context;
  const { page, program } = await openBuilder(
    context,
    "programs.start.copyCurrent"
  );
  await pressButton(page, t("builder.dates.startsToday"));
  await fillField(
    page,
    t("builder.dates.startDate"),
    addCalendarDays(program.startDate, 6)
  );
  await pressButton(page.getByRole("dialog"), t("common.done"));
  await pressButton(page, t("builder.assign"));
  return page;
});

captureScreen("builder-english-only", async (context) => {
  const { page } = await openBuilder(context, "programs.start.copyCurrent", {
    patientFields: { name: "نورة العتيبي", language: "ar" },
    programFields: {
      notes: "Walk first.",
      items: [{ name: "Glute bridge", note: "Slowly" }],
    },
  });
  await pressButton(page, context.t("builder.assign"));
  return page;
});

captureScreen("builder-conflict", async (context) => {
  const { page, therapist, program } = await openBuilder(
    context,
    "programs.edit"
  );
  await editProgram(therapist, program, { items: program.items.slice(1) });
  await fillField(page, context.t("builder.title"), "Knee, weeks 4–6");
  await pressButton(page, context.t("builder.saveChanges"));
  await page
    .getByText(context.t("programs.history.version", { version: 2 }))
    .waitFor();
  return page;
});

captureScreen("builder-exercise-picker", async (context) => {
  const { page } = await openBuilder(context, "programs.edit");
  await pressButton(page, context.t("builder.addExercises"));
  await page
    .getByRole("checkbox", { name: context.t("library.filters.recent") })
    .click();
  return page;
});

captureScreen("builder-draft-bar", async (context) => {
  const { page } = await openBuilder(context, "programs.start.copyCurrent");
  await pressButton(page, context.t("common.close"));
  await pressButton(page, context.t("common.back"));
  return page;
});
