import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { maxFontScales, spacing } from "@/constants/theme";

type FormHeadingProps = { title: string; message: string };

function FormHeading({ title, message }: FormHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText
        role="heading"
        variant="display"
        maxFontSizeMultiplier={maxFontScales.compact}
      >
        {title}
      </AppText>
      <AppText color="textMuted">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, marginBottom: spacing.sm },
});

export { FormHeading };
