import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { formatCode } from "@/utils/codes";

type CodeTextProps = { code: string };

function CodeText({ code }: CodeTextProps): ReactElement {
  return (
    <AppText
      selectable
      variant="display"
      direction="ltr"
      align="center"
      style={styles.code}
    >
      {formatCode(code)}
    </AppText>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 4 } });

export { CodeText };
