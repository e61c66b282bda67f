import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/theme/styles";

type ListSectionProps = {
  title?: string;
  footnote?: string;
  children: ReactNode;
};

/** A card of rows, with a divider between its direct children. */
function ListSection({
  title,
  footnote,
  children,
}: ListSectionProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.section}>
      {!!title && <SectionHeader title={title} />}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.dividedRow}>
            {row}
          </View>
        ))}
      </Card>
      {!!footnote && (
        <AppText variant="caption" color="textMuted">
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  section: { gap: spacing.sm },
  card: { paddingVertical: 0 },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));

export { ListSection };
