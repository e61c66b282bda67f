import type { PlayerSession } from "@/utils/player/session";

import { createAccountStore } from "./account-store";

type PlayerState = {
  session: PlayerSession | null;
  isMuted: boolean;
  isVoiceNoticeDismissed: boolean;
};

type PlayerActions = {
  saveSession: (session: PlayerSession | null) => void;
  setIsMuted: (isMuted: boolean) => void;
  dismissVoiceNotice: () => void;
};

const INITIAL_STATE: PlayerState = {
  session: null,
  isMuted: false,
  isVoiceNoticeDismissed: false,
};

const usePlayerStore = createAccountStore<
  PlayerState & { actions: PlayerActions }
>("player", (set) => ({
  ...INITIAL_STATE,
  actions: {
    saveSession: (session) => set({ session }),
    setIsMuted: (isMuted) => set({ isMuted }),
    dismissVoiceNotice: () => set({ isVoiceNoticeDismissed: true }),
  },
}));

const playerActions = usePlayerStore.getState().actions;

function useStoredSession(): PlayerSession | null {
  return usePlayerStore(({ session }) => session);
}

function useIsMuted(): boolean {
  return usePlayerStore(({ isMuted }) => isMuted);
}

function useIsVoiceNoticeDismissed(): boolean {
  return usePlayerStore(({ isVoiceNoticeDismissed }) => isVoiceNoticeDismissed);
}

export {
  playerActions,
  useIsMuted,
  useIsVoiceNoticeDismissed,
  useStoredSession,
};
