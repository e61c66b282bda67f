/** `media` holds downloaded copies and `exports` shared files; both are disposable. */
type AccountDirectory = "media" | "exports" | "outbox" | "drafts";

function getAccountRoot(userId: string): string {
  return `accounts/${userId}`;
}

/** Returns the file storage path of one of an account's directories. */
function getAccountDirectory(
  userId: string,
  directory: AccountDirectory
): string {
  return `${getAccountRoot(userId)}/${directory}`;
}

export { getAccountDirectory, getAccountRoot };
