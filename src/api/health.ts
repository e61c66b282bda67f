import { getPublicApi } from "./public-client";

/** Probes the server. The outcome shows in the connection status, so this never rejects. */
async function retryConnection(): Promise<void> {
  await Promise.allSettled([getPublicApi().GET("/health")]);
}

export { retryConnection };
