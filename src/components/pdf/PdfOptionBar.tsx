import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { ChipRow } from "@/components/ui/ChipRow";
import { spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/theme/styles";

import { PaperChip } from "./PaperChip";

/** `children` are the document's own option chips. */
function PdfOptionBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.bar}>
      <ChipRow>
        {children}
        <PaperChip />
      </ChipRow>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));

export { PdfOptionBar };
