import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from "@tanstack/react-query";

import { getApi } from "@/api/client";
import { hasErrorCode } from "@/api/errors";
import { queryKeys } from "@/api/query-keys";
import { readData } from "@/api/transport";
import type { Schemas } from "@/api/types";
import { EVENT_KEYS } from "@/hooks/sync/event-keys";
import type { ProgramContent } from "@/utils/draft-validation";
import { isAssigned, type ProgramDraft } from "@/utils/program-draft";

type Program = Schemas["Program"];
type SaveMode = "save" | "assign";
type ProgramSave = {
  draft: ProgramDraft;
  content: ProgramContent;
  mode: SaveMode;
};
/** `program` is what the server holds: after a conflict, the version that is in the way. */
type SaveResult = { program: Program; hasConflict: boolean };

const CONFLICT_CODES = ["version_conflict", "program_archived"];

/** The keys of a program and of its items that the therapist edits. */
const CONTENT_KEYS = [
  "title",
  "notes",
  "startDate",
  "endDate",
  "items",
  "exerciseId",
  "sets",
  "reps",
  "holdSec",
  "perDay",
  "daysOfWeek",
  "side",
  "note",
];

function hasContent(program: Program, content: ProgramContent): boolean {
  return (
    JSON.stringify(program, CONTENT_KEYS) ===
    JSON.stringify(content, CONTENT_KEYS)
  );
}

async function writeProgram({
  draft,
  content,
  mode,
}: ProgramSave): Promise<Program> {
  const params = { path: { id: draft.programId } };
  if (isAssigned(draft)) {
    const body = { ...content, version: draft.version };
    return readData(getApi().PUT("/programs/{id}", { params, body }));
  }

  // The server replaces the content of a draft that already has this id.
  const body = { ...content, id: draft.programId, patientId: draft.patient.id };
  const savedDraft = await readData(getApi().POST("/programs", { body }));
  if (mode === "save") return savedDraft;
  return readData(getApi().POST("/programs/{id}/assign", { params }));
}

async function saveProgram(save: ProgramSave): Promise<SaveResult> {
  try {
    return { program: await writeProgram(save), hasConflict: false };
  } catch (error) {
    if (!CONFLICT_CODES.some((code) => hasErrorCode(error, code))) throw error;
  }

  const params = { path: { id: save.draft.programId } };
  const program = await readData(getApi().GET("/programs/{id}", { params }));
  // After a lost response, the retry conflicts with the first attempt, which did succeed.
  const isAlreadySaved =
    program.status === "active" && hasContent(program, save.content);
  return { program, hasConflict: !isAlreadySaved };
}

/** Returns `programs` with `savedProgram` first, and with the program that it replaced archived. */
function mergeProgram(programs: Program[], savedProgram: Program): Program[] {
  const otherPrograms = programs
    .filter(({ id }) => id !== savedProgram.id)
    .map((program): Program =>
      program.status === "active" && savedProgram.status === "active" ?
        { ...program, status: "archived", archivedOn: savedProgram.assignedOn }
      : program
    );
  return [savedProgram, ...otherPrograms];
}

function updateCachedPrograms(
  queryClient: QueryClient,
  patientId: string,
  updatePrograms: (programs: Program[]) => Program[]
): void {
  queryClient.setQueryData<Program[]>(
    queryKeys.programs(patientId),
    (programs) => programs && updatePrograms(programs)
  );
  for (const queryKey of EVENT_KEYS["program:updated"](patientId)) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

/** Saves a draft or an edit of the active program. A repeated call creates no duplicate. */
function useSaveProgram(): UseMutationResult<SaveResult, Error, ProgramSave> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: saveProgram,
    onSuccess: ({ program }) => {
      updateCachedPrograms(queryClient, program.patientId, (programs) =>
        mergeProgram(programs, program)
      );
      void queryClient.invalidateQueries({
        queryKey: queryKeys.recentDosages,
        refetchType: "all",
      });
    },
  });
}

function useDeleteDraftProgram(): UseMutationResult<unknown, Error, Program> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id }) =>
      readData(getApi().DELETE("/programs/{id}", { params: { path: { id } } })),
    onSuccess: (_data, { id, patientId }) =>
      updateCachedPrograms(queryClient, patientId, (programs) =>
        programs.filter((program) => program.id !== id)
      ),
  });
}

export { useDeleteDraftProgram, useSaveProgram };
export type { SaveMode };
