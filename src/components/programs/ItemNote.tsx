import type { ReactElement } from "react";
import { View } from "react-native";

import { UserText } from "@/components/ui/UserText";
import { radius, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/theme/styles";

type ItemNoteProps = { note: string; numberOfLines?: number };

function ItemNote({ note, numberOfLines }: ItemNoteProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.note}>
      <UserText
        variant="label"
        color="accentText"
        align="natural"
        numberOfLines={numberOfLines}
      >
        {note}
      </UserText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  note: {
    paddingVertical: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.cell,
    backgroundColor: colors.accentSubtle,
  },
}));

export { ItemNote };
