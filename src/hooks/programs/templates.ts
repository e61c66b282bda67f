import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { getApi } from "@/api/client";
import { fetchAllPages } from "@/api/pagination";
import { queryKeys } from "@/api/query-keys";
import { readData } from "@/api/transport";
import type { Schemas } from "@/api/types";

type Template = Schemas["Template"];
type TemplateMutation<Variables> = UseMutationResult<unknown, Error, Variables>;

function fetchTemplates(signal: AbortSignal): Promise<Template[]> {
  return fetchAllPages((offset) =>
    readData(
      getApi().GET("/templates", { params: { query: { offset } }, signal })
    )
  );
}

/** The therapist's own templates and those shared with their clinic, by title. */
function useTemplates(): UseQueryResult<Template[]> {
  return useQuery({
    queryKey: queryKeys.templates,
    queryFn: ({ signal }) => fetchTemplates(signal),
  });
}

function useTemplateMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<unknown>
): TemplateMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    // A request whose response was lost may also have changed the list.
    onSettled: () => {
      void queryClient.invalidateQueries({
        queryKey: queryKeys.templates,
        refetchType: "all",
      });
    },
  });
}

function useCreateTemplate(): TemplateMutation<
  Schemas["TemplateCreateRequest"]
> {
  return useTemplateMutation((body) =>
    readData(getApi().POST("/templates", { body }))
  );
}

function useRenameTemplate(): TemplateMutation<{ id: string; title: string }> {
  return useTemplateMutation(({ id, title }) =>
    readData(
      getApi().PATCH("/templates/{id}", {
        params: { path: { id } },
        body: { title },
      })
    )
  );
}

function useDeleteTemplate(): TemplateMutation<string> {
  return useTemplateMutation((id) =>
    readData(getApi().DELETE("/templates/{id}", { params: { path: { id } } }))
  );
}

function useShareTemplate(): TemplateMutation<{
  id: string;
  shareExercises: boolean;
}> {
  const queryClient = useQueryClient();
  return useTemplateMutation(async ({ id, shareExercises }) => {
    await readData(
      getApi().PUT("/templates/{id}/share", {
        params: { path: { id } },
        body: { shareExercises },
      })
    );
    if (shareExercises) {
      void queryClient.invalidateQueries({ queryKey: queryKeys.exercises });
    }
  });
}

function useUnshareTemplate(): TemplateMutation<string> {
  return useTemplateMutation((id) =>
    readData(
      getApi().DELETE("/templates/{id}/share", { params: { path: { id } } })
    )
  );
}

export {
  useCreateTemplate,
  useDeleteTemplate,
  useRenameTemplate,
  useShareTemplate,
  useTemplates,
  useUnshareTemplate,
};
