import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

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

function EmptyState({
  illustration,
  title,
  message,
  action,
  children,
  style,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, style]}>
      <Illustration name={illustration} />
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
  texts: { gap: spacing.sm, width: "100%", maxWidth: 320 },
  action: { minWidth: 180, marginTop: spacing.sm },
});

export { EmptyState };
