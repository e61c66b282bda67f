import { closeDatabase, openDatabase } from "../account-database";
import { storeStorage } from "../store-storage";

afterEach(() => closeDatabase());

it("returns the latest state of a store", async () => {
  await openDatabase("user");
  storeStorage.setItem("drafts", "first");

  storeStorage.setItem("drafts", "second");

  expect(storeStorage.getItem("drafts")).toBe("second");
});

it("prepares no new statement for a repeated write", async () => {
  const database = await openDatabase("user");
  storeStorage.setItem("drafts", "first");
  const insert = jest.spyOn(database, "insert");

  storeStorage.setItem("drafts", "second");

  expect(insert).not.toHaveBeenCalled();
});
