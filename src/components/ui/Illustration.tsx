import type { ReactElement } from "react";
import { Circle, G, Path, Svg } from "react-native-svg";

import {
  drawCalendar,
  drawClinic,
  drawExercise,
  drawMail,
  drawMessages,
  drawPatients,
  drawProgram,
  drawProgress,
} from "@/components/ui/illustrations/content-drawings";
import {
  drawDone,
  drawError,
  drawLocked,
  drawOffline,
  drawRest,
  drawSearch,
} from "@/components/ui/illustrations/status-drawings";
import { useColors } from "@/hooks/theme/colors";

const DRAWINGS = {
  calendar: drawCalendar,
  clinic: drawClinic,
  done: drawDone,
  error: drawError,
  exercise: drawExercise,
  locked: drawLocked,
  mail: drawMail,
  messages: drawMessages,
  offline: drawOffline,
  patients: drawPatients,
  program: drawProgram,
  progress: drawProgress,
  rest: drawRest,
  search: drawSearch,
};

type IllustrationName = keyof typeof DRAWINGS;

type IllustrationProps = { name: IllustrationName; width?: number };

/** A decorative line drawing in the theme's colors, on a 200 by 150 canvas. */
function Illustration({ name, width = 200 }: IllustrationProps): ReactElement {
  const colors = useColors();

  return (
    <Svg aria-hidden width={width} height={width * 0.75} viewBox="0 0 200 150">
      <Circle cx={100} cy={75} r={68} fill={colors.accentSubtle} />
      <Circle cx={22} cy={50} r={5} fill={colors.accent} />
      <Circle cx={181} cy={104} r={4} fill={colors.info} />
      <G
        fill="none"
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path
          d="M176 28v12M170 34h12M18 102v8M14 106h8"
          stroke={colors.outline}
        />
        <G stroke={colors.text}>{DRAWINGS[name](colors)}</G>
      </G>
    </Svg>
  );
}

export { Illustration };
export type { IllustrationName };
