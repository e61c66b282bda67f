import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from "@tanstack/react-query";

import { replaceTokens } from "@/api/authorization";
import { getApi } from "@/api/client";
import { getPublicApi } from "@/api/public-client";
import { queryKeys } from "@/api/query-keys";
import { readData } from "@/api/transport";
import type { Schemas } from "@/api/types";

type Me = Schemas["Me"];

function useChangePassword(): UseMutationResult<
  void,
  Error,
  Schemas["PasswordChangeRequest"]
> {
  return useMutation({
    mutationFn: (body) =>
      replaceTokens((accessToken) => {
        const headers = { Authorization: `Bearer ${accessToken}` };
        return readData(getPublicApi().POST("/me/password", { body, headers }));
      }),
  });
}

function useChangeEmail(): UseMutationResult<
  Me,
  Error,
  Schemas["EmailChangeRequest"]
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => readData(getApi().PUT("/me/email", { body })),
    onSuccess: (user) => queryClient.setQueryData(queryKeys.me, user),
  });
}

function useConfirmEmail(): UseMutationResult<Me, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (code) =>
      readData(getApi().POST("/me/email/confirm", { body: { code } })),
    onSuccess: (user) => queryClient.setQueryData(queryKeys.me, user),
  });
}

function useResendEmailCode(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => readData(getApi().POST("/me/email/resend")),
  });
}

export {
  useChangeEmail,
  useChangePassword,
  useConfirmEmail,
  useResendEmailCode,
};
