import { act, screen, waitFor } from "@testing-library/react-native";
import { getCalendars } from "expo-localization";

import { authActions } from "@/context/auth-store";
import { setLanguage } from "@/context/language-preference";
import { navigationRef } from "@/navigation/navigation-ref";
import {
  buildPatientUser,
  buildTherapistUser,
  buildTokens,
  PATIENT_ID,
} from "@test/factories";
import { emitServerEvent } from "@test/fakes/socket";
import { mockRoute } from "@test/mock-server";
import { renderApp } from "@test/render-app";

function getRouteName() {
  return navigationRef.getCurrentRoute().name;
}

it.each([
  ["Welcome", "nobody", undefined],
  ["ProfileSetup", "a new therapist", buildTherapistUser({ profile: null })],
  ["Patients", "a therapist", buildTherapistUser()],
  ["Today", "a patient", buildPatientUser()],
  [
    "AccessEnded",
    "an archived patient",
    buildPatientUser({ patientStatus: "archived" }),
  ],
])(
  "opens %s when %s is signed in",
  async (expectedRouteName, _description, user) => {
    await renderApp({ user });

    expect(getRouteName()).toBe(expectedRouteName);
  }
);

it("opens SignIn after a forced sign-out", async () => {
  await renderApp({ user: buildPatientUser() });

  await act(() => authActions.signOut("expired"));

  expect(getRouteName()).toBe("SignIn");
});

it("ends a patient's access when the server reports the archiving", async () => {
  await renderApp({ user: buildPatientUser() });
  mockRoute("GET /me", buildPatientUser({ patientStatus: "archived" }));

  await act(async () =>
    emitServerEvent("patient:updated", { patientId: PATIENT_ID })
  );

  await waitFor(() => expect(getRouteName()).toBe("AccessEnded"));
});

it("takes the account's language on a phone where none was chosen", async () => {
  await renderApp({ user: buildPatientUser({ language: "ar" }) });

  expect(await screen.findByLabelText("الإعدادات")).toBeOnTheScreen();
});

it("does not pass one user's language on to the next", async () => {
  await renderApp({ user: buildTherapistUser({ language: "en" }) });
  await act(() => authActions.signOut("requested"));
  const patientUser = buildPatientUser({ language: "ar" });
  mockRoute("GET /me", patientUser);

  await act(() => authActions.signIn(buildTokens(patientUser.id)));

  expect(await screen.findByLabelText("الإعدادات")).toBeOnTheScreen();
});

it("sends the phone's language and time zone to the server", async () => {
  await setLanguage("ar");
  getCalendars.mockReturnValue([{ timeZone: "Asia/Dubai" }]);
  const requests = mockRoute("PATCH /me", ({ body }) => buildPatientUser(body));

  await renderApp({ user: buildPatientUser() });

  await waitFor(() =>
    expect(requests[0].body).toEqual({ language: "ar", timeZone: "Asia/Dubai" })
  );
});
