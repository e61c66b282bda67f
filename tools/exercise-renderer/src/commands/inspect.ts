// Prints landmark positions and joint angles at the start and end pictures, for positioning limbs and props.
import { measureJointAngles } from "../checks/joint-angles";
import { getStills } from "../exercise";
import { selectExercises } from "../library/selection";
import { getLandmarkCentre } from "../pose/landmarks";
import { createMotion } from "../pose/motion";
import { SIDES } from "../pose/proportions";
import type { Figure, Landmark } from "../pose/types";

const AXIAL_LANDMARKS: Landmark[] = ["pelvis", "upperBack", "head"];
const LIMB_LANDMARKS = [
  "Knee",
  "Ankle",
  "Toe",
  "Shoulder",
  "Elbow",
  "Wrist",
  "Grip",
] as const;

function formatFigure(figure: Figure): string {
  const angles = measureJointAngles(figure.bones);
  const lines = (["axial", ...SIDES] as const).flatMap((side) => {
    const landmarks =
      side === "axial" ? AXIAL_LANDMARKS : (
        LIMB_LANDMARKS.map((name): Landmark => `${side}${name}`)
      );
    return [
      landmarks.map(
        (name) =>
          `${name} [${getLandmarkCentre(figure, name)
            .map((value) => value.toFixed(3))
            .join(", ")}]`
      ),
      angles
        .filter((angle) => angle.side === side)
        .map(({ joint, degrees }) => `${joint} ${Math.round(degrees)}`),
    ];
  });
  return lines.map((items) => `  ${items.join("  ")}`).join("\n");
}

for (const { exercise } of await selectExercises(process.argv.slice(2))) {
  const motion = createMotion(exercise.posture, exercise.keyframes);
  for (const progress of getStills(exercise))
    console.log(
      `${exercise.id} at progress ${progress}\n${formatFigure(motion(progress))}`
    );
}
