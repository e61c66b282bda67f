import { getPublicApi } from "./public-client";
import type { TokenPair } from "./tokens";
import { readData } from "./transport";

/** `identifier` is an email address or a patient's sign-in ID. */
type Credentials = { identifier: string; password: string };

function requestTokens({
  identifier,
  password,
}: Credentials): Promise<TokenPair> {
  const body =
    identifier.includes("@") ?
      { email: identifier, password }
    : { username: identifier, password };
  return readData(getPublicApi().POST("/auth/signin", { body }));
}

export type { Credentials };
export { requestTokens };
