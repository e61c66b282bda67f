import { TRANSIENT_QUERY } from "@/api/query-client";
import {
  closeAccount,
  deleteAccountData,
  openAccount,
} from "@/context/account-data";
import { createAccountStore } from "@/context/account-store";
import { closeDatabase } from "@/db/account-database";
import { getDevice } from "@/device/services";

const useNoteStore = createAccountStore("note", () => ({
  note: "",
  actions: {},
}));

/** Closes the database without any cleanup, as a killed process does, and opens it again. */
async function restartApp(account) {
  account.stopPersisting();
  account.queryClient.clear();
  await closeDatabase();
  useNoteStore.setState({ note: "" });
  return openAccount(account.userId);
}

let account;

beforeEach(async () => {
  account = await openAccount("user-a");
  account.queryClient.setQueryData(["programs"], ["Knee"]);
  useNoteStore.setState({ note: "Unsent" });
});

afterEach(closeDatabase);

it("does not rescan the cache when a query is invalidated", () => {
  const queryCache = account.queryClient.getQueryCache();
  const query = queryCache.find({ queryKey: ["programs"] });
  const scanSpy = jest.spyOn(queryCache, "getAll");

  query.invalidate();

  expect(scanSpy).not.toHaveBeenCalled();
});

describe("after a restart", () => {
  it("restores cached queries", async () => {
    const { queryClient } = await restartApp(account);

    expect(queryClient.getQueryData(["programs"])).toEqual(["Knee"]);
  });

  it("restores a query whose last refetch failed", async () => {
    const queryFn = () => Promise.reject(new Error("Refetch failed"));
    await account.queryClient.prefetchQuery({
      queryKey: ["programs"],
      queryFn,
      staleTime: 0,
      retry: false,
    });

    const { queryClient } = await restartApp(account);

    expect(queryClient.getQueryData(["programs"])).toEqual(["Knee"]);
  });

  it("omits transient queries", async () => {
    await account.queryClient.prefetchQuery({
      queryKey: ["search"],
      queryFn: () => ["Bridge"],
      ...TRANSIENT_QUERY,
    });

    const { queryClient } = await restartApp(account);

    expect(queryClient.getQueryData(["search"])).toBeUndefined();
  });

  it("restores account stores", async () => {
    await restartApp(account);

    expect(useNoteStore.getState().note).toBe("Unsent");
  });

  it("discards a database whose key is missing", async () => {
    await getDevice().secureStorage.deleteItem("database-key.user-a");

    const { queryClient } = await restartApp(account);

    expect(queryClient.getQueryData(["programs"])).toBeUndefined();
  });
});

describe("after a forced sign-out", () => {
  beforeEach(async () => {
    await getDevice().fileStorage.writeText(
      "accounts/user-a/media/video.mp4",
      ""
    );
    await getDevice().fileStorage.writeText(
      "accounts/user-a/outbox/photo.jpg",
      ""
    );
    await closeAccount(account);
  });

  it("has no cached queries", async () => {
    const { queryClient } = await openAccount("user-a");

    expect(queryClient.getQueryData(["programs"])).toBeUndefined();
  });

  it("keeps only the files of unsent work", () => {
    expect([...getDevice().fileStorage.files.keys()]).toEqual([
      "accounts/user-a/outbox/photo.jpg",
    ]);
  });

  it("has deleted the temporary copies of picked media", () => {
    expect(getDevice().fileStorage.deleteTemporaryMedia).toHaveBeenCalledTimes(
      1
    );
  });

  it("has cancelled the reminders", () => {
    expect(getDevice().notificationScheduler.cancelAll).toHaveBeenCalledTimes(
      1
    );
  });

  it("returns unsent work to the same user", async () => {
    await openAccount("user-a");

    expect(useNoteStore.getState().note).toBe("Unsent");
  });

  it("hides unsent work from another user", async () => {
    await openAccount("user-b");

    expect(useNoteStore.getState().note).toBe("");
  });
});

describe("after the account's data is deleted", () => {
  beforeEach(async () => {
    await getDevice().fileStorage.writeText(
      "accounts/user-a/outbox/photo.jpg",
      ""
    );
    await closeAccount(account);
    await deleteAccountData("user-a");
  });

  it("has no unsent work", async () => {
    await openAccount("user-a");

    expect(useNoteStore.getState().note).toBe("");
  });

  it("has no files", () => {
    expect(getDevice().fileStorage.files.size).toBe(0);
  });
});
