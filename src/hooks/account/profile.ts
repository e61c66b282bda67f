import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from "@tanstack/react-query";

import { getApi } from "@/api/client";
import { queryKeys } from "@/api/query-keys";
import { readData } from "@/api/transport";
import type { Schemas } from "@/api/types";
import { getLanguage } from "@/i18n/language";

type ProfileUpdate = Omit<Schemas["ProfileUpdateRequest"], "language">;

function useSaveProfile(): UseMutationResult<
  Schemas["Me"],
  Error,
  ProfileUpdate
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (profile) =>
      readData(
        getApi().PUT("/me/profile", {
          body: { ...profile, language: getLanguage() },
        })
      ),
    onSuccess: (user) => {
      queryClient.setQueryData(queryKeys.me, user);
      // A clinic code adds the clinic's exercises to a catalog that is already prefetched.
      void queryClient.invalidateQueries({ queryKey: queryKeys.exercises });
    },
  });
}

function useLookUpProvider(): UseMutationResult<
  Schemas["Provider"],
  Error,
  string
> {
  return useMutation({
    mutationFn: (providerId) =>
      readData(
        getApi().GET("/providers/{providerId}", {
          params: { path: { providerId } },
        })
      ),
  });
}

export { useLookUpProvider, useSaveProfile };
