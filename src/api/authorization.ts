import { ApiError, hasErrorCode } from "./errors";
import { getPublicApi } from "./public-client";
import { decodeClaims, getTokens, saveTokens, type TokenPair } from "./tokens";
import { readData } from "./transport";

const EXPIRY_MARGIN_MS = 30_000;

let pendingRefresh: Promise<void> | null = null;
let pendingReplacement: Promise<unknown> | null = null;
let onRefreshRefused: (() => void) | null = null;

function setRefreshRefusedHandler(handler: () => void): void {
  onRefreshRefused = handler;
}

/** Returns the current tokens. With `userId`, they must belong to that user. */
function requireTokens(userId?: string): TokenPair {
  const tokens = getTokens();
  if (!tokens || (userId && decodeClaims(tokens).sub !== userId)) {
    throw new ApiError(401, { code: "not_authenticated" });
  }
  return tokens;
}

/** The outcome is ignored when a sign-out or a new password has replaced `tokens` meanwhile. */
async function exchangeRefreshToken(tokens: TokenPair): Promise<void> {
  try {
    const body = { refresh: tokens.refresh };
    const newTokens = await readData(
      getPublicApi().POST("/auth/refresh", { body })
    );
    if (getTokens() === tokens) await saveTokens(newTokens);
  } catch (error) {
    if (getTokens() !== tokens) return;
    if (hasErrorCode(error, "token_invalid")) onRefreshRefused?.();
    throw error;
  }
}

/** Returns the successor of `staleTokens`. Concurrent callers share one request. */
async function refreshTokens(staleTokens: TokenPair): Promise<TokenPair> {
  await pendingReplacement;
  if (getTokens() === staleTokens) {
    pendingRefresh ??= exchangeRefreshToken(staleTokens).finally(() => {
      pendingRefresh = null;
    });
    await pendingRefresh;
  }
  return requireTokens(decodeClaims(staleTokens).sub);
}

async function getUnexpiredTokens(): Promise<TokenPair> {
  const tokens = requireTokens();
  const remainingMs = decodeClaims(tokens).exp * 1000 - Date.now();
  return remainingMs > EXPIRY_MARGIN_MS ? tokens : refreshTokens(tokens);
}

/**
 * Calls `send` with an access token, and once more with a refreshed one after a 401. Rejects if the
 * user has signed out meanwhile, so that no caller continues inside the next user's account.
 */
async function sendWithAccessToken<Result extends { status: number }>(
  send: (accessToken: string) => Promise<Result>
): Promise<Result> {
  const tokens = await getUnexpiredTokens();
  let result = await send(tokens.access);
  if (result.status === 401) {
    const refreshedTokens = await refreshTokens(tokens);
    result = await send(refreshedTokens.access);
  }
  requireTokens(decodeClaims(tokens).sub);
  return result;
}

/**
 * Stores the tokens that `send` returns after the server has revoked the current ones. Refreshes
 * wait for it, since the server would refuse them and that would sign the user out.
 */
async function replaceTokens(
  send: (accessToken: string) => Promise<TokenPair>
): Promise<void> {
  const { access } = await refreshTokens(requireTokens());
  const replacement = send(access).then(saveTokens);
  pendingReplacement = Promise.allSettled([replacement]);
  await replacement;
}

export {
  getUnexpiredTokens,
  replaceTokens,
  sendWithAccessToken,
  setRefreshRefusedHandler,
};
