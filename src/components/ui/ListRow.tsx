import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import {
  SpringPressable,
  type SpringPressableProps,
} from "@/components/ui/SpringPressable";
import { UserText } from "@/components/ui/UserText";
import { spacing, type Tone } from "@/constants/theme";

type ListRowProps = Pick<
  SpringPressableProps,
  "role" | "aria-checked" | "aria-label" | "accessibilityHint"
> & {
  title: string;
  /** Shown right after the title. */
  tag?: ReactNode;
  subtitle?: string;
  /** The current value of a setting, shown at the end. */
  value?: string;
  icon?: IconName;
  /** Tints the icon. `danger` also colors the title. */
  tone?: Tone;
  leading?: ReactNode;
  /** Defaults to a chevron in a pressable row. Pass null for none. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
};

function ListRow({
  title,
  tag,
  subtitle,
  value,
  icon,
  tone,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-right" size={13} color="outline" />,
  isDisabled,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <UserText
            weight="medium"
            color={tone === "danger" ? "danger" : "text"}
            style={styles.title}
          >
            {title}
          </UserText>
          {tag}
          {!!value && (
            <UserText
              variant="label"
              color="textMuted"
              align="end"
              style={styles.value}
            >
              {value}
            </UserText>
          )}
        </View>
        {!!subtitle && (
          <UserText variant="label" color="textMuted">
            {subtitle}
          </UserText>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <SpringPressable
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      pressedScale={0.99}
      style={styles.row}
    >
      {content}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 54,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
});

export { ListRow };
export type { ListRowProps };
