import { signInToDemo } from "../support/accounts";
import { pressButton } from "../support/controls";
import { expect } from "../support/fixtures";
import { failRequests, stallRequests } from "../support/network";
import { openOwnProgramPdf, openProgressPdf } from "../support/pdf";
import { captureScreen } from "../support/screen-capture";

async function openProgramPdf({ openApp, t }, beforeLaunch?) {
  const page = await openApp(await signInToDemo("layla"), { beforeLaunch });
  await openOwnProgramPdf(page, t);
  return page;
}

async function waitForPages(page, t) {
  await expect(
    page.getByRole("button", { name: t("common.print"), exact: true })
  ).toBeEnabled();
  return page;
}

captureScreen("program-pdf", async (fixtures) =>
  waitForPages(await openProgramPdf(fixtures), fixtures.t)
);

captureScreen("program-pdf-loading", (fixtures) =>
  openProgramPdf(fixtures, (page) => stallRequests(page, "/media/**"))
);

captureScreen("program-pdf-missing-images", async (fixtures) =>
  waitForPages(
    await openProgramPdf(fixtures, (page) => failRequests(page, "/media/**")),
    fixtures.t
  )
);

captureScreen("program-pdf-language", async (fixtures) => {
  const page = await waitForPages(await openProgramPdf(fixtures), fixtures.t);
  await pressButton(page, fixtures.t("pdf.options.language"));
  return page;
});

captureScreen("progress-pdf", async ({ openApp, t }) => {
  const page = await openApp(await signInToDemo("maryam"), {
    beforeLaunch: (newPage) =>
      stallRequests(newPage, "/patients/*/feedback/review"),
  });
  await pressButton(page, "Layla Haddad");
  await openProgressPdf(page, t);
  return waitForPages(page, t);
});
