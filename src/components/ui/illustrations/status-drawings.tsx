import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import type { Colors } from "@/constants/theme";

function drawSearch(colors: Colors): ReactElement {
  return (
    <G>
      <Rect
        x={50}
        y={28}
        width={76}
        height={92}
        rx={10}
        fill={colors.surface}
      />
      <Path
        d="M64 46h40M64 60h20M64 74h14M64 88h14M64 102h22"
        stroke={colors.outline}
      />
      <Rect
        x={113}
        y={106}
        width={14}
        height={36}
        rx={7}
        fill={colors.accent}
        transform="rotate(-45 120 80)"
      />
      <Circle cx={120} cy={80} r={28} fill={colors.infoSubtle} />
      <Path d="M103 78a17 17 0 0 1 15-15" stroke={colors.info} />
    </G>
  );
}

function drawOffline(colors: Colors): ReactElement {
  return (
    <G>
      <Path
        d="M66 104a23 23 0 0 1-3-45.8 33 33 0 0 1 63-6.2 26.5 26.5 0 1 1 10 52z"
        fill={colors.surface}
      />
      <Circle cx={100} cy={104} r={21} fill={colors.accent} />
      <Path
        d="M92 96l16 16M108 96l-16 16"
        stroke={colors.onAccent}
        strokeWidth={3.5}
      />
    </G>
  );
}

function drawError(colors: Colors): ReactElement {
  return (
    <G>
      <Rect
        x={44}
        y={32}
        width={100}
        height={78}
        rx={10}
        fill={colors.surface}
      />
      <Path
        d="M44 52V42a10 10 0 0 1 10-10h80a10 10 0 0 1 10 10v10z"
        fill={colors.infoSubtle}
      />
      <Path d="M58 68h38M58 81h26M58 94h16" stroke={colors.outline} />
      <Path
        d="M119 69a8 8 0 0 1 14 0l26 45a8 8 0 0 1-7 12h-52a8 8 0 0 1-7-12z"
        fill={colors.accent}
      />
      <Path
        d="M126 86v16M126 113v1"
        stroke={colors.onAccent}
        strokeWidth={4.5}
      />
    </G>
  );
}

function drawRest(colors: Colors): ReactElement {
  return (
    <G>
      <Path
        d="M98 30a43 43 0 1 0 42 56 35 35 0 0 1-42-56z"
        fill={colors.accent}
      />
      <Path
        d="M106 124a12 12 0 0 1 0-24 18 18 0 0 1 34-3 13.5 13.5 0 1 1 4 27z"
        fill={colors.surface}
      />
      <Path d="M116 54h11l-11 13h11M135 34h14l-14 17h14" stroke={colors.info} />
    </G>
  );
}

function drawDone(colors: Colors): ReactElement {
  return (
    <G>
      <Path d="M80 90l-12 38 16-4 10 12 8-38z" fill={colors.info} />
      <Path d="M120 90l12 38-16-4-10 12-8-38z" fill={colors.infoSubtle} />
      <Circle cx={100} cy={64} r={39} fill={colors.accent} />
      <Circle cx={100} cy={64} r={27} fill={colors.surface} />
      <Path d="M88 65l8 8 16-18" strokeWidth={5} />
    </G>
  );
}

function drawLocked(colors: Colors): ReactElement {
  return (
    <G>
      <Path
        d="M73 68V52a27 27 0 0 1 54 0v16h-12V52a15 15 0 0 0-30 0v16z"
        fill={colors.surface}
      />
      <Rect x={60} y={66} width={80} height={60} rx={12} fill={colors.accent} />
      <Circle cx={100} cy={90} r={7} fill={colors.onAccent} stroke="none" />
      <Path d="M100 94v13" stroke={colors.onAccent} strokeWidth={5} />
    </G>
  );
}

export { drawDone, drawError, drawLocked, drawOffline, drawRest, drawSearch };
