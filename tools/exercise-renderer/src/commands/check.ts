// Runs the pose checks. Exits with status 1 on a violation or a missing pose.
import { formatReport, validateStage } from "../checks/validate";
import { findIdsWithoutPose, selectExercises } from "../library/selection";
import { createStage } from "../stage";

const selectors = process.argv.slice(2);
const selection = await selectExercises(selectors);
for (const { exercise } of selection) {
  const violations = validateStage(createStage(exercise));
  console.log(formatReport(exercise.id, violations));
  if (violations.length > 0) process.exitCode = 1;
}
for (const id of findIdsWithoutPose(selectors, selection)) {
  console.log(`MISSING ${id}`);
  process.exitCode = 1;
}
