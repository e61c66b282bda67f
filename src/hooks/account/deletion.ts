import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { replaceTokens } from "@/api/authorization";
import { getApi } from "@/api/client";
import { ApiError, hasErrorCode } from "@/api/errors";
import { getPublicApi } from "@/api/public-client";
import { TRANSIENT_QUERY } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { type Credentials, requestTokens } from "@/api/sign-in";
import type { TokenPair } from "@/api/tokens";
import { readData } from "@/api/transport";
import type { Schemas } from "@/api/types";
import { authActions } from "@/context/auth-store";
import { useUser } from "@/context/user-context";

async function reauthenticate(credentials: Credentials): Promise<TokenPair> {
  try {
    return await requestTokens(credentials);
  } catch (error) {
    // The identifier is the account's own, so only the password can be wrong.
    throw hasErrorCode(error, "invalid_credentials") ?
        new ApiError(400, { code: "password_incorrect" })
      : error;
  }
}

/**
 * The server requires a recent password sign-in. `replaceTokens` holds refreshes back meanwhile:
 * a refused one would count as an expired session, which keeps the account's local data.
 */
async function deleteAccount(credentials: Credentials): Promise<void> {
  await replaceTokens(async () => {
    const tokens = await reauthenticate(credentials);
    const headers = { Authorization: `Bearer ${tokens.access}` };
    await readData(getPublicApi().DELETE("/me", { headers }));
    return tokens;
  });
  await authActions.signOut("deleted");
}

function useDeletionSummary(): UseQueryResult<Schemas["DeletionSummary"]> {
  return useQuery({
    ...TRANSIENT_QUERY,
    // A cached count could understate what is deleted.
    gcTime: 0,
    queryKey: queryKeys.deletionSummary,
    queryFn: ({ signal }) =>
      readData(getApi().GET("/me/deletion-summary", { signal })),
  });
}

function useDeleteAccount(): UseMutationResult<void, Error, string> {
  const { username, email } = useUser();
  return useMutation({
    mutationFn: (password) =>
      deleteAccount({ identifier: username ?? email ?? "", password }),
  });
}

export { useDeleteAccount, useDeletionSummary };
