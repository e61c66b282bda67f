import { act, screen } from "@testing-library/react-native";

import { draftActions } from "@/context/program-draft-store";
import { navigationRef } from "@/navigation/navigation-ref";

import { buildPatient, buildTherapistUser } from "./factories";
import { buildPage, mockRoute } from "./mock-server";
import { renderApp } from "./render-app";

function mockPatientPrograms({ patient = buildPatient(), programs = [] } = {}) {
  mockRoute("GET /patients/{id}", patient);
  mockRoute("GET /programs", buildPage(programs));
}

/** Renders the builder with `draft` open. `serverData` is passed to `mockPatientPrograms`. */
async function renderBuilder(draft, serverData?) {
  mockPatientPrograms(serverData);
  await renderApp({ user: buildTherapistUser() });
  await act(async () => {
    draftActions.openDraft(draft);
    navigationRef.navigate("ProgramBuilder");
  });
  await screen.findByLabelText("Program title", {
    includeHiddenElements: true,
  });
}

export { mockPatientPrograms, renderBuilder };
