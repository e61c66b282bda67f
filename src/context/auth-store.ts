import { create } from "zustand";

import { setRefreshRefusedHandler } from "@/api/authorization";
import { getPublicApi } from "@/api/public-client";
import {
  decodeClaims,
  deleteTokens,
  getTokens,
  loadTokens,
  saveTokens,
  type TokenPair,
} from "@/api/tokens";
import { reportError } from "@/device/error-reporting";

import {
  closeAccount,
  deleteAccountData,
  openAccount,
  type Account,
} from "./account-data";
import { deleteStoredLanguage } from "./language-preference";

/** `expired`: the server refused the refresh token. The others are the user's own choice. */
type SignOutReason = "requested" | "deleted" | "expired";

type AuthState = {
  account: Account | null;
  signOutReason: SignOutReason | null;
};

type AuthActions = {
  /** Opens the account whose tokens are in secure storage, without any request. */
  restoreSignIn: () => Promise<void>;
  signIn: (tokens: TokenPair) => Promise<void>;
  signOut: (reason: SignOutReason) => Promise<void>;
};

const INITIAL_STATE: AuthState = { account: null, signOutReason: null };

/** Revokes this device's refresh token if the server is reachable. Sign-out never waits for it. */
function revokeRefreshToken({ refresh }: TokenPair): void {
  void Promise.allSettled([
    getPublicApi().POST("/auth/signout", { body: { refresh } }),
  ]);
}

const useAuthStore = create<AuthState & { actions: AuthActions }>()(
  (set, get) => ({
    ...INITIAL_STATE,
    actions: {
      async restoreSignIn() {
        // The error boundary repeats the start-up while the account is still open.
        if (get().account) return;
        const tokens = await loadTokens();
        const account = tokens && (await openAccount(decodeClaims(tokens).sub));
        set({ account, signOutReason: null });
      },

      async signIn(tokens) {
        await saveTokens(tokens);
        await get().actions.restoreSignIn();
      },

      async signOut(reason) {
        const { account } = get();
        const tokens = getTokens();
        if (!account || !tokens) return;

        set({ account: null, signOutReason: reason });
        if (reason === "requested") revokeRefreshToken(tokens);
        await deleteTokens();
        await closeAccount(account);
        if (reason !== "expired") await deleteAccountData(account.userId);
        await deleteStoredLanguage();
      },
    },
  })
);

const authActions = useAuthStore.getState().actions;

setRefreshRefusedHandler(
  () => void authActions.signOut("expired").catch(reportError)
);

function useOptionalAccount(): Account | null {
  return useAuthStore((state) => state.account);
}

function useSignOutReason(): SignOutReason | null {
  return useAuthStore((state) => state.signOutReason);
}

export { authActions, useOptionalAccount, useSignOutReason };
