import { jwtDecode } from "jwt-decode";

import { getDevice } from "@/device/services";

import type { Schemas } from "./types";

type TokenPair = Schemas["TokenPair"];
type TokenClaims = { sub: string; exp: number };

const STORAGE_KEY = "tokens";

let currentTokens: TokenPair | null = null;

async function loadTokens(): Promise<TokenPair | null> {
  const storedTokens = await getDevice().secureStorage.getItem(STORAGE_KEY);
  currentTokens = storedTokens ? (JSON.parse(storedTokens) as TokenPair) : null;
  return currentTokens;
}

function getTokens(): TokenPair | null {
  return currentTokens;
}

function saveTokens(tokens: TokenPair): Promise<void> {
  currentTokens = tokens;
  return getDevice().secureStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));
}

function deleteTokens(): Promise<void> {
  currentTokens = null;
  return getDevice().secureStorage.deleteItem(STORAGE_KEY);
}

function decodeClaims({ access }: TokenPair): TokenClaims {
  return jwtDecode<TokenClaims>(access);
}

export type { TokenPair };
export { decodeClaims, deleteTokens, getTokens, loadTokens, saveTokens };
