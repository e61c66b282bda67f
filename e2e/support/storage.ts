/** Lists the keys of one of the preview's IndexedDB stores, once its earlier writes have committed. */
function listStoredKeys(page, databaseName) {
  return page.evaluate(async (name) => {
    const readResult = (request) =>
      new Promise((resolve) =>
        request.addEventListener("success", () => resolve(request.result))
      );
    const database = await readResult(indexedDB.open(name));
    return readResult(
      database.transaction("files").objectStore("files").getAllKeys()
    );
  }, databaseName);
}

/** Counts the files of the phone's file storage whose path matches `pattern`. */
async function countStoredFiles(page, pattern) {
  const paths = await listStoredKeys(page, "documents");
  return paths.filter((path) => pattern.test(path)).length;
}

/** A cold start. It waits for the preview's database writes, which are synchronous on a phone. */
async function restartApp(page) {
  await listStoredKeys(page, "databases");
  await page.reload();
}

export { countStoredFiles, restartApp };
