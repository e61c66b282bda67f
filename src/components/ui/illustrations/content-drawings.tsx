import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import type { Colors } from "@/constants/theme";

function drawPatients(colors: Colors): ReactElement {
  return (
    <G>
      <Rect
        x={54}
        y={30}
        width={98}
        height={62}
        rx={10}
        fill={colors.infoSubtle}
        transform="rotate(7 103 61)"
      />
      <Rect
        x={42}
        y={48}
        width={112}
        height={68}
        rx={10}
        fill={colors.surface}
      />
      <Circle cx={72} cy={73} r={9} fill={colors.accent} />
      <Path d="M55 103c0-20 34-20 34 0z" fill={colors.info} />
      <Path d="M102 72h36" />
      <Path d="M102 84h26M102 96h16" stroke={colors.outline} />
      <Circle cx={150} cy={112} r={16} fill={colors.accent} />
      <Path d="M150 105v14M143 112h14" stroke={colors.onAccent} />
    </G>
  );
}

function drawProgram(colors: Colors): ReactElement {
  return (
    <G>
      <Rect
        x={60}
        y={26}
        width={80}
        height={104}
        rx={10}
        fill={colors.surface}
      />
      <Rect x={83} y={18} width={34} height={16} rx={6} fill={colors.info} />
      <Rect x={72} y={48} width={16} height={16} rx={4} fill={colors.accent} />
      <Path d="M76.5 56l2.5 3 4.5-6" stroke={colors.onAccent} />
      <Rect x={72} y={74} width={16} height={16} rx={4} />
      <Rect x={72} y={100} width={16} height={16} rx={4} />
      <Path d="M98 56h30M98 82h24M98 108h28" stroke={colors.outline} />
    </G>
  );
}

function drawExercise(colors: Colors): ReactElement {
  return (
    <G>
      <Circle cx={120} cy={76} r={38} fill={colors.infoSubtle} />
      <Path
        d="M88 56c18 12 46 10 62-3M83 82c22 14 54 11 75-6"
        stroke={colors.info}
      />
      <Rect x={34} y={114} width={132} height={10} rx={5} fill={colors.info} />
      <Rect x={58} y={93} width={34} height={10} fill={colors.surface} />
      <Rect x={44} y={82} width={16} height={32} rx={6} fill={colors.accent} />
      <Rect x={86} y={82} width={16} height={32} rx={6} fill={colors.accent} />
    </G>
  );
}

function drawMessages(colors: Colors): ReactElement {
  return (
    <G>
      <Path
        d="M54 32h60a12 12 0 0 1 12 12v26a12 12 0 0 1-12 12H68L54 95V82a12 12 0 0 1-12-12V44a12 12 0 0 1 12-12z"
        fill={colors.surface}
      />
      <Path d="M58 50h50M58 63h28" stroke={colors.outline} />
      <Path
        d="M102 72h46a12 12 0 0 1 12 12v18a12 12 0 0 1-12 12v13l-14-13h-32a12 12 0 0 1-12-12V84a12 12 0 0 1 12-12z"
        fill={colors.accent}
      />
      <G fill={colors.onAccent} stroke="none">
        <Circle cx={111} cy={93} r={3.5} />
        <Circle cx={125} cy={93} r={3.5} />
        <Circle cx={139} cy={93} r={3.5} />
      </G>
    </G>
  );
}

function drawProgress(colors: Colors): ReactElement {
  return (
    <G>
      <Rect
        x={42}
        y={32}
        width={116}
        height={90}
        rx={10}
        fill={colors.surface}
      />
      <Rect
        x={57}
        y={88}
        width={14}
        height={20}
        rx={4}
        fill={colors.infoSubtle}
      />
      <Rect x={81} y={74} width={14} height={34} rx={4} fill={colors.info} />
      <Rect
        x={105}
        y={80}
        width={14}
        height={28}
        rx={4}
        fill={colors.infoSubtle}
      />
      <Rect x={129} y={50} width={14} height={58} rx={4} fill={colors.accent} />
      <Path d="M57 48h34M57 59h18" stroke={colors.outline} />
    </G>
  );
}

function drawCalendar(colors: Colors): ReactElement {
  return (
    <G>
      <Rect
        x={50}
        y={34}
        width={100}
        height={90}
        rx={10}
        fill={colors.surface}
      />
      <Path
        d="M50 58V44a10 10 0 0 1 10-10h80a10 10 0 0 1 10 10v14z"
        fill={colors.info}
      />
      <Rect x={71} y={24} width={8} height={20} rx={4} fill={colors.surface} />
      <Rect x={121} y={24} width={8} height={20} rx={4} fill={colors.surface} />
      <Path
        d="M66 75h8M86 75h8M106 75h8M126 75h8M66 91h8M86 91h8M66 107h8M86 107h8"
        stroke={colors.outline}
      />
      <Rect x={108} y={87} width={26} height={24} rx={6} fill={colors.accent} />
    </G>
  );
}

function drawClinic(colors: Colors): ReactElement {
  return (
    <G>
      <Path
        d="M44 122V76a8 8 0 0 1 8-8h96a8 8 0 0 1 8 8v46z"
        fill={colors.infoSubtle}
      />
      <Path
        d="M70 122V38a8 8 0 0 1 8-8h44a8 8 0 0 1 8 8v84z"
        fill={colors.surface}
      />
      <Circle cx={100} cy={58} r={15} fill={colors.accent} />
      <Path d="M100 51v14M93 58h14" stroke={colors.onAccent} />
      <Path d="M88 122V102a12 12 0 0 1 24 0v20z" fill={colors.info} />
      <Path d="M54 86h6M54 102h6M140 86h6M140 102h6M34 122h132" />
    </G>
  );
}

function drawMail(colors: Colors): ReactElement {
  return (
    <G>
      <Path d="M48 70l52-36 52 36v40H48z" fill={colors.info} />
      <Rect x={62} y={28} width={76} height={76} rx={8} fill={colors.surface} />
      <Path d="M76 46h28" stroke={colors.outline} />
      <Path d="M76 64h6M90 64h6M104 64h6M118 64h6" strokeWidth={4} />
      <Path
        d="M48 70l52 30 52-30v46a8 8 0 0 1-8 8H56a8 8 0 0 1-8-8z"
        fill={colors.accent}
      />
    </G>
  );
}

export {
  drawCalendar,
  drawClinic,
  drawExercise,
  drawMail,
  drawMessages,
  drawPatients,
  drawProgram,
  drawProgress,
};
