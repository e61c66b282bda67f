import type { ReactElement, ReactNode } from "react";
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import type { IconName } from "@/components/ui/Icon";
import {
  Illustration,
  type IllustrationName,
} from "@/components/ui/Illustration";
import { spacing } from "@/constants/theme";

type EmptyStateProps = {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: {
    label: string;
    onPress: () => void;
    icon?: IconName;
    isBusy?: boolean;
  };
  /** Further actions, below the main one. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** In a shorter window the illustration shrinks, so that the action shows without scrolling. */
const MIN_REGULAR_WINDOW_HEIGHT = 700;
const COMPACT_ILLUSTRATION_WIDTH = 104;

function EmptyState({
  illustration,
  title,
  message,
  action,
  children,
  style,
}: EmptyStateProps): ReactElement {
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;

  return (
    <View style={[styles.container, isCompact && styles.compact, style]}>
      <Illustration
        name={illustration}
        width={isCompact ? COMPACT_ILLUSTRATION_WIDTH : undefined}
      />
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {!!message && (
          <AppText color="textMuted" align="center">
            {message}
          </AppText>
        )}
      </View>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.gutter,
  },
  compact: { gap: spacing.sm, paddingVertical: spacing.sm },
  texts: { gap: spacing.sm, width: "100%", maxWidth: 320 },
  action: { minWidth: 180, marginTop: spacing.sm },
});

export { EmptyState };
