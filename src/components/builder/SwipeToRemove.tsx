import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { Icon } from "@/components/ui/Icon";
import { radius, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/theme/styles";
import { useDirection } from "@/i18n/language";

type SwipeToRemoveProps = { onRemove: () => void; children: ReactNode };

const ACTIVATION_DISTANCE = 12;
const REMOVAL_DISTANCE = 110;

/** Calls `onRemove` after a swipe toward the start edge. */
function SwipeToRemove({
  onRemove,
  children,
}: SwipeToRemoveProps): ReactElement {
  const styles = useStyles();
  const direction = useDirection();

  function renderBackground(): ReactElement {
    const alignItems = direction === "rtl" ? "flex-start" : "flex-end";
    return (
      <View style={[styles.background, { alignItems }]}>
        <Icon name="trash-can" size={20} color="danger" />
      </View>
    );
  }

  return (
    <Swipeable
      renderLeftActions={direction === "rtl" ? renderBackground : undefined}
      renderRightActions={direction === "ltr" ? renderBackground : undefined}
      dragOffsetFromLeftEdge={ACTIVATION_DISTANCE}
      dragOffsetFromRightEdge={ACTIVATION_DISTANCE}
      leftThreshold={REMOVAL_DISTANCE}
      rightThreshold={REMOVAL_DISTANCE}
      onSwipeableOpen={() => onRemove()}
      // Swipeable measures its actions as if the layout ran left to right.
      containerStyle={{ direction: "ltr" }}
    >
      <View style={{ direction }}>{children}</View>
    </Swipeable>
  );
}

const useStyles = createStyles((colors) => ({
  background: {
    flex: 1,
    justifyContent: "center",
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.xxl,
    borderRadius: radius.card,
    backgroundColor: colors.dangerSubtle,
  },
}));

export { SwipeToRemove };
