// Loads only the regions that a command names, so an error in one region does not affect another.
import { readFileSync, readdirSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";

import { parse } from "yaml";

import type { Exercise } from "../exercise";
import { LIBRARY_DIRECTORY, POSES_DIRECTORY } from "./paths";

type LibraryEntry = {
  id: string;
  position: string;
  equipment: string[];
  steps: { en: string[] };
};
type SelectedExercise = { exercise: Exercise; entry: LibraryEntry };

const listRegions = (): string[] =>
  readdirSync(LIBRARY_DIRECTORY)
    .filter((name) => name.endsWith(".yaml"))
    .map((name) => path.basename(name, ".yaml"));

const readRegionText = (region: string): string =>
  readFileSync(path.join(LIBRARY_DIRECTORY, `${region}.yaml`), "utf8");

async function loadPoseModule(
  region: string,
  moduleName: string
): Promise<SelectedExercise[]> {
  const modulePath = path.join(POSES_DIRECTORY, region, `${moduleName}.ts`);
  const { EXERCISES } = (await import(pathToFileURL(modulePath).href)) as {
    EXERCISES: Exercise[];
  };
  const entries = parse(readRegionText(region)) as LibraryEntry[];
  return EXERCISES.map((exercise) => {
    const entry = entries.find(({ id }) => id === exercise.id);
    if (!entry)
      throw new Error(`Pose "${exercise.id}" has no entry in ${region}.yaml`);
    return { exercise, entry };
  });
}

async function loadSelector(selector: string): Promise<SelectedExercise[]> {
  const [regionName, moduleName = "index"] = selector.split("/");
  if (listRegions().includes(regionName))
    return loadPoseModule(regionName, moduleName);

  const region = listRegions().find((name) =>
    readRegionText(name).split(/\r?\n/).includes(`- id: ${selector}`)
  );
  if (!region)
    throw new Error(
      `Selector "${selector}" is not a region, a region/module or an exercise id`
    );
  const matches = (await loadPoseModule(region, "index")).filter(
    ({ entry }) => entry.id === selector
  );
  if (matches.length === 0)
    throw new Error(
      `Exercise "${selector}" has no pose in src/poses/${region}/index.ts`
    );
  return matches;
}

/** A selector is a region, a `region/module` or an exercise id. No selectors select the whole library. */
async function selectExercises(
  selectors: string[]
): Promise<SelectedExercise[]> {
  const groups = await Promise.all(
    (selectors.length > 0 ? selectors : listRegions()).map(loadSelector)
  );
  return groups.flat();
}

/** Returns the ids without a pose in the regions that `selectors` name in full. */
function findIdsWithoutPose(
  selectors: string[],
  selection: SelectedExercise[]
): string[] {
  const regions = listRegions().filter(
    (region) => selectors.length === 0 || selectors.includes(region)
  );
  const ids = regions.flatMap((region) =>
    (parse(readRegionText(region)) as LibraryEntry[]).map(({ id }) => id)
  );
  return ids.filter((id) => !selection.some(({ entry }) => entry.id === id));
}

export {
  type LibraryEntry,
  type SelectedExercise,
  findIdsWithoutPose,
  selectExercises,
};
