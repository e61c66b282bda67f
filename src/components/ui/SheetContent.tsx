import type { ReactElement, ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { type Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/IconButton";
import { SheetScrollView } from "@/components/ui/SheetScrollView";
import { UserText } from "@/components/ui/UserText";
import { radius, spacing } from "@/constants/theme";
import { IsInsideSheetContext } from "@/context/sheet-context";
import { useMeasuredHeight } from "@/hooks/layout/measured-height";
import { createStyles } from "@/hooks/theme/styles";

type SheetContentProps = {
  title: string;
  subtitle?: string;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
};

const HANDLE_AREA_HEIGHT = 20;

function SheetContent({
  title,
  subtitle,
  onClose,
  footer,
  children,
  titleRef,
}: SheetContentProps & { titleRef: Ref<Text> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, measureFooter] = useMeasuredHeight();

  // The sheet takes its height from the scroll content, so that reserves the footer's space.
  return (
    <IsInsideSheetContext value={true}>
      <View
        role="dialog"
        aria-modal
        // A native view does not read `aria-modal`.
        accessibilityViewIsModal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={styles.container}
      >
        <SheetScrollView
          bottomInset={footerHeight}
          contentStyle={styles.content}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <UserText ref={titleRef} role="heading" variant="heading">
                {title}
              </UserText>
              {!!subtitle && (
                <UserText variant="label" color="textMuted">
                  {subtitle}
                </UserText>
              )}
            </View>
            <IconButton
              icon="xmark"
              variant="secondary"
              label={t("common.close")}
              onPress={onClose}
            />
          </View>
          {children}
        </SheetScrollView>
        <View
          onLayout={measureFooter}
          style={[
            styles.footer,
            !!footer && styles.filledFooter,
            { paddingBottom: Math.max(insets.bottom, spacing.lg) },
          ]}
        >
          {footer}
        </View>
      </View>
    </IsInsideSheetContext>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    flex: 1,
    overflow: "hidden",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  content: {
    gap: spacing.lg,
    paddingTop: HANDLE_AREA_HEIGHT,
    paddingHorizontal: spacing.gutter,
  },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: { flex: 1 },
  footer: {
    position: "absolute",
    start: 0,
    end: 0,
    bottom: 0,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  filledFooter: { paddingTop: spacing.md, backgroundColor: colors.surface },
}));

export { SheetContent };
export type { SheetContentProps };
