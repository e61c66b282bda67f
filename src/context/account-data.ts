import type { QueryCacheNotifyEvent, QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";
import { Image } from "expo-image";

import { createQueryClient, shouldPersistQuery } from "@/api/query-client";
import { decodeClaims, getTokens } from "@/api/tokens";
import {
  closeDatabase,
  deleteDatabase,
  getDatabase,
  isDatabaseOpen,
  openDatabase,
} from "@/db/account-database";
import {
  createQueryPersister,
  deleteCachedQueries,
} from "@/db/query-persister";
import { getAccountDirectory, getAccountRoot } from "@/device/account-files";
import type { Database } from "@/device/database-driver";
import { reportError } from "@/device/error-reporting";
import { getDevice } from "@/device/services";

import { reloadAccountStores } from "./account-store";
import { resolveConfirmation } from "./dialog-store";
import { dismissToast } from "./toast-store";

/** The local data of the signed-in user. */
type Account = {
  userId: string;
  database: Database;
  queryClient: QueryClient;
  stopPersisting: () => void;
};

function isDataChange(event: QueryCacheNotifyEvent): boolean {
  return (
    event.type === "removed" ||
    (event.type === "updated" &&
      ["success", "setState"].includes(event.action.type))
  );
}

async function openAccount(userId: string): Promise<Account> {
  const database = await openDatabase(userId);
  reloadAccountStores();

  const queryClient = createQueryClient();
  const persistOptions = {
    queryClient,
    persister: createQueryPersister(database),
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };
  // An unreadable cache is discarded and fetched again.
  await persistQueryClientRestore(persistOptions).catch(reportError);
  // A save scans the whole cache. `persistQueryClient` saves on every event, which makes
  // invalidating all queries quadratic.
  const stopPersisting = queryClient.getQueryCache().subscribe((event) => {
    if (isDataChange(event)) void persistQueryClientSave(persistOptions);
  });
  return { userId, database, queryClient, stopPersisting };
}

/** Whether both the current tokens and the open database are those of `account`. */
function isAccountOpen({ userId, database }: Account): boolean {
  const tokens = getTokens();
  const hasOwnTokens = tokens !== null && decodeClaims(tokens).sub === userId;
  return hasOwnTokens && isDatabaseOpen() && getDatabase() === database;
}

/** Removes the health content that lives outside the database: files and reminders. */
async function clearDeviceContent(userId: string): Promise<void> {
  const { fileStorage, notificationScheduler } = getDevice();
  await Promise.all([
    fileStorage.deleteDirectory(getAccountDirectory(userId, "media")),
    fileStorage.deleteDirectory(getAccountDirectory(userId, "exports")),
    fileStorage.deleteTemporaryMedia(),
    notificationScheduler.cancelAll(),
    Image.clearDiskCache(),
  ]);
}

/** Clears the cached content of `account` and closes it. Its unsent work stays on the phone. */
async function closeAccount({
  userId,
  database,
  queryClient,
  stopPersisting,
}: Account): Promise<void> {
  // Both are shown above the sign-in gate, and may name a patient or edit an account store.
  dismissToast();
  resolveConfirmation(false);

  stopPersisting();
  queryClient.clear();
  deleteCachedQueries(database);
  await closeDatabase();
  reloadAccountStores();
  // A failure here must not keep the caller from deleting the database.
  await clearDeviceContent(userId).catch(reportError);
}

/** Removes everything that a closed account left on the phone. */
async function deleteAccountData(userId: string): Promise<void> {
  await deleteDatabase(userId);
  await getDevice().fileStorage.deleteDirectory(getAccountRoot(userId));
}

export type { Account };
export {
  clearDeviceContent,
  closeAccount,
  deleteAccountData,
  isAccountOpen,
  openAccount,
};
