import { cp } from "node:fs/promises";

import { i18n } from "@/i18n";

import { createPatient, createTherapist } from "../support/accounts";
import { test } from "../support/fixtures";
import {
  choosePdfOption,
  exportPdf,
  listLibraryItems,
  openOwnProgramPdf,
} from "../support/pdf";
import { assignProgram } from "../support/programs";

const LANGUAGE_LABELS = {
  en: "English",
  ar: "العربية",
  both: "Both languages",
};
const ITEM_VARIANTS = [
  {
    side: "right",
    holdSec: 5,
    perDay: 2,
    note: "Keep your thigh on the seat and lower slowly.",
  },
  { sets: 2, reps: 12, daysOfWeek: [1, 3, 5] },
  { side: "left", note: "ثني الركبة 90° (TKR)" },
  { side: "both", sets: 1, reps: 3, holdSec: 30, perDay: 3 },
  {},
];

// Writes screenshots/pdf/<item count>-<layout>-<language>.pdf.
for (const itemCount of [1, 6, 30]) {
  test(`pdf-pages-${itemCount}`, async ({ openApp }) => {
    const therapist = await createTherapist({
      clinicName: "Al Noor Physiotherapy",
    });
    const patient = await createPatient(therapist, { name: "Layla Haddad" });
    const items = await listLibraryItems(itemCount);
    await assignProgram(therapist, patient, {
      notes:
        "Do these after your morning walk. Message me if anything is unclear.",
      items: items.map((item, index) => ({
        ...item,
        ...ITEM_VARIANTS[index % ITEM_VARIANTS.length],
      })),
    });
    const page = await openApp(patient, { locale: "en-GB" });
    await openOwnProgramPdf(page, i18n.t);
    await page.getByRole("checkbox", { name: "Checklist" }).check();

    for (const layout of ["standard", "large"]) {
      await page
        .getByRole("checkbox", { name: "Large print" })
        .setChecked(layout === "large");
      for (const [language, label] of Object.entries(LANGUAGE_LABELS)) {
        await choosePdfOption(page, "Language", label);
        const { path } = await exportPdf(page);
        await cp(
          path,
          `screenshots/pdf/${itemCount}-${layout}-${language}.pdf`
        );
      }
    }
  });
}
