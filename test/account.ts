import { authActions } from "@/context/auth-store";

import { buildTokens } from "./factories";
import { mockRoute } from "./mock-server";

/** Opens the local account of `user`, as a successful sign-in does. */
async function signIn(user) {
  mockRoute("GET /me", user);
  await authActions.signIn(buildTokens(user.id));
}

export { signIn };
