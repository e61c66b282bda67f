import type { ReactElement } from "react";
import { Circle, Path, Rect, Svg } from "react-native-svg";

import { useColors } from "@/hooks/theme/colors";

type LogoProps = { size?: number };

/** The app's mark: a figure in a side bend. The same shapes are in `assets/sources`. */
function Logo({ size = 56 }: LogoProps): ReactElement {
  const colors = useColors();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={colors.accent} />
      <Path
        d="M27 79C30 55 62 55 69 79M32 21C28 47 55 57 76 41"
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={9}
        strokeLinecap="round"
      />
      <Circle cx={53} cy={29} r={9} fill={colors.onScrim} />
    </Svg>
  );
}

export { Logo };
