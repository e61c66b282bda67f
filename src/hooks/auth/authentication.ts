import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { hasErrorCode } from "@/api/errors";
import { getPublicApi } from "@/api/public-client";
import { type Credentials, requestTokens } from "@/api/sign-in";
import type { TokenPair } from "@/api/tokens";
import { readData } from "@/api/transport";
import type { Schemas } from "@/api/types";
import { authActions } from "@/context/auth-store";
import { getLocale } from "@/device/locale";

type AuthMutation<Input> = UseMutationResult<void, Error, Input>;

/** Tries a refused code as a sign-in ID, in case an earlier redemption lost its response. */
async function redeemInvite(
  request: Schemas["InviteRedemptionRequest"]
): Promise<TokenPair> {
  try {
    return await readData(
      getPublicApi().POST("/invites/redeem", {
        body: { ...request, ...getLocale() },
      })
    );
  } catch (redemptionError) {
    if (!hasErrorCode(redemptionError, "invite_invalid")) throw redemptionError;
    return requestTokens({
      identifier: request.code,
      password: request.password,
    }).catch((signInError: unknown) => {
      throw hasErrorCode(signInError, "invalid_credentials") ? redemptionError
        : signInError;
    });
  }
}

function useAuthMutation<Input>(
  fetchTokens: (input: Input) => Promise<TokenPair>
): AuthMutation<Input> {
  return useMutation({
    mutationFn: async (input) => authActions.signIn(await fetchTokens(input)),
  });
}

function useSignUp(): AuthMutation<Schemas["SignUpRequest"]> {
  return useAuthMutation((request) =>
    readData(
      getPublicApi().POST("/auth/signup", {
        body: { ...request, ...getLocale() },
      })
    )
  );
}

function useSignIn(): AuthMutation<Credentials> {
  return useAuthMutation(requestTokens);
}

function useRedeemInvite(): AuthMutation<Schemas["InviteRedemptionRequest"]> {
  return useAuthMutation(redeemInvite);
}

function useRequestPasswordReset(): AuthMutation<string> {
  return useMutation({
    mutationFn: (email) =>
      readData(
        getPublicApi().POST("/auth/password-reset", { body: { email } })
      ),
  });
}

function useResetPassword(): AuthMutation<
  Schemas["PasswordResetConfirmationRequest"]
> {
  return useAuthMutation((body) =>
    readData(getPublicApi().POST("/auth/password-reset/confirm", { body }))
  );
}

export {
  useRedeemInvite,
  useRequestPasswordReset,
  useResetPassword,
  useSignIn,
  useSignUp,
};
