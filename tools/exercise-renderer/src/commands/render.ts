// Renders the media of the selected exercises whose pose has changed.
import { parseArgs } from "node:util";

import { formatReport, validateStage } from "../checks/validate";
import { isMediaCurrent, writeMedia } from "../library/media";
import { MEDIA_DIRECTORY } from "../library/paths";
import { selectExercises } from "../library/selection";
import { createStage } from "../stage";

const { values: options, positionals: selectors } = parseArgs({
  allowPositionals: true,
  options: { force: { type: "boolean" }, "dry-run": { type: "boolean" } },
});

for (const { exercise } of await selectExercises(selectors)) {
  if (!options.force && isMediaCurrent(exercise, MEDIA_DIRECTORY)) continue;
  if (options["dry-run"]) {
    console.log(`STALE ${exercise.id}`);
    process.exitCode = 1;
    continue;
  }
  const stage = createStage(exercise);
  const violations = validateStage(stage);
  if (violations.length > 0) {
    console.log(formatReport(exercise.id, violations));
    process.exitCode = 1;
    continue;
  }
  await writeMedia(stage, MEDIA_DIRECTORY);
  console.log(`RENDERED ${exercise.id}`);
}
