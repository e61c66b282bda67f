import type { LocalAttachment } from "@/db/schema/outbox-entries";

import { createAccountStore } from "./account-store";

type MessageDraft = { body: string; attachment: LocalAttachment | null };
type MessageDraftState = { draftsByPatientId: Record<string, MessageDraft> };

type MessageDraftActions = {
  updateDraft: (patientId: string, changes: Partial<MessageDraft>) => void;
  clearDraft: (patientId: string) => void;
};

const INITIAL_STATE: MessageDraftState = { draftsByPatientId: {} };
const EMPTY_DRAFT: MessageDraft = { body: "", attachment: null };

function selectDraft(
  state: MessageDraftState,
  patientId: string
): MessageDraft {
  return state.draftsByPatientId[patientId] ?? EMPTY_DRAFT;
}

const useMessageDraftStore = createAccountStore<
  MessageDraftState & { actions: MessageDraftActions }
>("message-drafts", (set, get) => ({
  ...INITIAL_STATE,
  actions: {
    updateDraft(patientId, changes) {
      const draft = { ...selectDraft(get(), patientId), ...changes };
      set({
        draftsByPatientId: { ...get().draftsByPatientId, [patientId]: draft },
      });
    },

    clearDraft(patientId) {
      const { [patientId]: clearedDraft, ...draftsByPatientId } =
        get().draftsByPatientId;
      set({ draftsByPatientId });
    },
  },
}));

const messageDraftActions = useMessageDraftStore.getState().actions;

function getMessageDraft(patientId: string): MessageDraft {
  return selectDraft(useMessageDraftStore.getState(), patientId);
}

function useMessageDraft(patientId: string): MessageDraft {
  return useMessageDraftStore((state) => selectDraft(state, patientId));
}

export type { MessageDraft };
export { getMessageDraft, messageDraftActions, useMessageDraft };
