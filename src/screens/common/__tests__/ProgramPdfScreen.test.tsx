import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from "@testing-library/react-native";
import { getLocales } from "expo-localization";

import { getDevice } from "@/device/services";
import { pressButton } from "@test/controls";
import {
  buildPatient,
  buildProgram,
  buildTherapistUser,
  PATIENT_ID,
} from "@test/factories";
import { buildPage, mockRoute, throwNetworkError } from "@test/mock-server";
import { renderApp } from "@test/render-app";

jest.mock("@/device/image-compression", () => ({
  compressImage: async (uri) => ({ uri }),
}));

async function renderScreen({ patient, programId = "program" } = {}) {
  mockRoute("GET /patients/{id}", buildPatient(patient));
  mockRoute("GET /programs", buildPage([buildProgram()]));
  await renderApp({
    user: buildTherapistUser(),
    route: "ProgramPdf",
    params: { patientId: PATIENT_ID, programId },
  });
}

function findPreview() {
  return screen.findByLabelText("PDF preview");
}

async function postPages() {
  fireEvent(
    await findPreview(),
    "message",
    JSON.stringify({ html: "<p>Pages</p>", pageCount: 2 })
  );
}

beforeEach(() =>
  getLocales.mockReturnValue([{ languageCode: "en", regionCode: "GB" }])
);

it("starts in the patient's language", async () => {
  await renderScreen({ patient: { language: "ar" } });

  expect((await findPreview()).props.html).toContain("ارفع حوضك.");
});

it("starts with Letter paper in the United States", async () => {
  getLocales.mockReturnValue([{ languageCode: "en", regionCode: "US" }]);

  await renderScreen();
  await postPages();

  expect(
    screen.getByRole("button", { name: "Paper size: Letter" })
  ).toBeOnTheScreen();
});

it.each([
  ["Print", "printPdf"],
  ["Share", "sharePdf"],
])(
  "%s exports the previewed pages under the patient's and the program's name",
  async (buttonName, methodName) => {
    await renderScreen();
    await postPages();

    await pressButton(buttonName);

    await waitFor(() =>
      expect(getDevice().printer[methodName]).toHaveBeenCalledWith({
        html: "<p>Pages</p>",
        paper: "a4",
        path: "accounts/therapist-user/exports/Sam-Test-Knee-weeks-3-6.pdf",
      })
    );
  }
);

it("disables printing until a changed option has been paginated", async () => {
  await renderScreen();
  await postPages();

  await userEvent.press(screen.getByRole("checkbox", { name: "Large print" }));

  expect(screen.getByRole("button", { name: "Print" })).toBeDisabled();
});

it("says when the export fails", async () => {
  getDevice().printer.sharePdf.mockRejectedValue(new Error("Disk full"));
  await renderScreen();
  await postPages();

  await pressButton("Share");

  expect(
    await screen.findByText("The PDF couldn’t be made. Please try again.")
  ).toBeOnTheScreen();
});

it("adds the images that were missing on Retry", async () => {
  const { downloadFile, writeText } = getDevice().fileStorage;
  downloadFile.mockImplementation(async () => throwNetworkError());
  await renderScreen();
  await screen.findByText(
    "Some pictures couldn’t be downloaded, so they’re left out."
  );
  downloadFile.mockImplementation((url, path) => writeText(path, url));

  await pressButton("Retry");

  await waitFor(() =>
    expect(
      screen.getByLabelText("PDF preview").props.html.match(/<img /g)
    ).toHaveLength(2)
  );
});

it("shows an error when the web view ends before it has paginated", async () => {
  await renderScreen();

  fireEvent(await findPreview(), "terminate");

  expect(screen.getByText("This didn’t load")).toBeOnTheScreen();
});

it("says when the program no longer exists", async () => {
  await renderScreen({ programId: "deleted" });

  expect(
    await screen.findByText("This program no longer exists")
  ).toBeOnTheScreen();
});
