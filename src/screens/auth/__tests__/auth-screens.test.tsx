import { act, fireEventAsync, screen } from "@testing-library/react-native";

import { authActions } from "@/context/auth-store";
import { navigationRef } from "@/navigation/navigation-ref";
import { fillField, pressButton, pressControl } from "@test/controls";
import {
  buildPatientUser,
  buildTokens,
  PATIENT_USER_ID,
} from "@test/factories";
import {
  buildErrorResponse,
  mockRoute,
  throwNetworkError,
} from "@test/mock-server";
import { renderApp } from "@test/render-app";

const PASSWORD = "correct-horse";

beforeEach(() => {
  jest.useFakeTimers();
});

it("switches Welcome to Arabic without a restart", async () => {
  await renderApp();

  await pressControl("radio", "عربي");

  expect(
    await screen.findByRole("button", { name: "أنا معالج" })
  ).toBeOnTheScreen();
});

describe("Sign up", () => {
  async function submitSignUp(email) {
    await renderApp({ route: "SignUp" });
    await fillField("Email", email);
    await fillField("Password", PASSWORD);
    await pressButton("Create account");
  }

  it("sends the normalized email with the phone's locale", async () => {
    const requests = mockRoute(
      "POST /auth/signup",
      buildErrorResponse(429, "too_many_attempts")
    );

    await submitSignUp(" Sam@Example.COM ");

    expect(requests[0].body).toEqual({
      email: "sam@example.com",
      password: PASSWORD,
      language: "en",
      timeZone: "UTC",
    });
  });

  it("shows a refusal beside its field", async () => {
    mockRoute(
      "POST /auth/signup",
      buildErrorResponse(400, "validation_error", { email: ["email_taken"] })
    );

    await submitSignUp("sam@example.com");

    expect(await screen.findByRole("alert")).toHaveTextContent(
      /already exists/
    );
  });

  it("offers Retry when the server is unreachable", async () => {
    mockRoute("POST /auth/signup", throwNetworkError);
    mockRoute("GET /health", throwNetworkError);

    await submitSignUp("sam@example.com");

    expect(
      await screen.findByRole("button", { name: "Retry" })
    ).toBeOnTheScreen();
  });

  it("ignores the return key while a request is pending", async () => {
    const requests = mockRoute(
      "POST /auth/signup",
      () => new Promise(() => {})
    );
    await submitSignUp("sam@example.com");

    await fireEventAsync(screen.getByLabelText("Password"), "submitEditing");

    expect(requests).toHaveLength(1);
  });
});

describe("Sign in", () => {
  it.each([
    [" sam@example.com ", { email: "sam@example.com" }],
    ["٧K3M9QXA", { username: "7K3M9QXA" }],
  ])("sends %j as %j", async (identifier, expected) => {
    const requests = mockRoute(
      "POST /auth/signin",
      buildErrorResponse(401, "invalid_credentials")
    );
    await renderApp({ route: "SignIn" });
    await fillField("Email or sign-in ID", identifier);
    await fillField("Password", PASSWORD);

    await pressButton("Sign in");

    expect(requests[0].body).toEqual({ ...expected, password: PASSWORD });
  });

  it("explains a forced sign-out", async () => {
    await renderApp({ user: buildPatientUser() });

    await act(() => authActions.signOut("expired"));

    expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
  });

  it("goes back to Welcome after a forced sign-out", async () => {
    await renderApp({ user: buildPatientUser() });
    await act(() => authActions.signOut("expired"));

    await pressButton("Back");

    expect(
      await screen.findByRole("button", { name: "I have an invite code" })
    ).toBeOnTheScreen();
  });
});

describe("Join", () => {
  async function submitRefusedCode() {
    mockRoute(
      "POST /invites/redeem",
      buildErrorResponse(400, "invite_invalid")
    );
    await renderApp({ route: "Join", params: { code: "7k3m-9qxa" } });
    await fillField("Password", PASSWORD);
    await pressButton("Join");
  }

  it("signs in with a code that this patient already redeemed", async () => {
    mockRoute("POST /auth/signin", buildTokens(PATIENT_USER_ID));
    mockRoute("GET /me", buildPatientUser());

    await submitRefusedCode();

    expect(await screen.findByLabelText("Settings")).toBeOnTheScreen();
  });

  it("reports a code that is no sign-in ID either", async () => {
    mockRoute(
      "POST /auth/signin",
      buildErrorResponse(401, "invalid_credentials")
    );

    await submitRefusedCode();

    expect(
      await screen.findByText("This code is no longer valid.")
    ).toBeOnTheScreen();
  });

  it("takes the code of a link that opens while the screen is showing", async () => {
    await renderApp({ route: "Join" });

    await act(async () => navigationRef.navigate("Join", { code: "7K3M9QXA" }));

    expect(screen.getByLabelText("Invite code")).toHaveDisplayValue("7K3M9QXA");
  });
});

it("shows a wrong reset code beside its field", async () => {
  mockRoute("POST /auth/password-reset");
  mockRoute(
    "POST /auth/password-reset/confirm",
    buildErrorResponse(400, "code_invalid")
  );
  await renderApp({
    route: "ResetPassword",
    params: { email: "sam@example.com" },
  });
  await pressButton("Send code");
  await fillField("Code from the email", "AAAA BBBB");
  await fillField("New password", PASSWORD);

  await pressButton("Save and sign in");

  expect(await screen.findByRole("alert")).toHaveTextContent(
    /wrong or has expired/
  );
});
