import { getAccountDirectory } from "./account-files";

/** Identifies the content of `url`. The query is left out, since its signature changes. */
function getMediaFileName(url: string): string {
  return new URL(url).pathname.slice(1).replaceAll("/", "-");
}

/** Returns the file storage path of the downloaded copy of `url`. */
function getMediaPath(userId: string, url: string): string {
  return `${getAccountDirectory(userId, "media")}/${getMediaFileName(url)}`;
}

export { getMediaFileName, getMediaPath };
