import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { useAnnouncement } from "@/hooks/app/announcement";

type FieldErrorProps = { message: string };

function FieldError({ message }: FieldErrorProps): ReactElement {
  useAnnouncement(message);

  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <Icon name="circle-exclamation" size={13} color="danger" />
      <AppText variant="label" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "baseline", gap: 6 },
  message: { flex: 1 },
});

export { FieldError };
