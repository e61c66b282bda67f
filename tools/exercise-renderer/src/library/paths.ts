import path from "node:path";

const TOOL_DIRECTORY = path.resolve(import.meta.dirname, "../..");

const POSES_DIRECTORY = path.join(TOOL_DIRECTORY, "src/poses");
const OUTPUT_DIRECTORY = path.join(TOOL_DIRECTORY, "out");
const LIBRARY_DIRECTORY = path.resolve(
  TOOL_DIRECTORY,
  "../../server/apps/exercises/library"
);
const MEDIA_DIRECTORY = path.join(LIBRARY_DIRECTORY, "media");

export {
  LIBRARY_DIRECTORY,
  MEDIA_DIRECTORY,
  OUTPUT_DIRECTORY,
  POSES_DIRECTORY,
};
