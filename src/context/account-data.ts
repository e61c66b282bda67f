import type { QueryCacheNotifyEvent, QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";
import { Image } from "expo-image";

import { createQueryClient, shouldPersistQuery } from "@/api/query-client";
import {
  closeDatabase,
  deleteDatabase,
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

/** Removes the health content that lives outside the database: files and reminders. */
async function clearDeviceContent(userId: string): Promise<void> {
  const { fileStorage, notificationScheduler } = getDevice();
  await Promise.all([
    fileStorage.deleteDirectory(getAccountDirectory(userId, "media")),
    fileStorage.deleteDirectory(getAccountDirectory(userId, "exports")),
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
  stopPersisting();
  queryClient.clear();
  deleteCachedQueries(database);
  await closeDatabase();
  reloadAccountStores();
  await clearDeviceContent(userId);
}

/** Removes everything that a closed account left on the phone. */
async function deleteAccountData(userId: string): Promise<void> {
  await deleteDatabase(userId);
  await getDevice().fileStorage.deleteDirectory(getAccountRoot(userId));
}

export type { Account };
export { clearDeviceContent, closeAccount, deleteAccountData, openAccount };
