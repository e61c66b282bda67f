import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { ProgressRing } from "@/components/ui/ProgressRing";
import { Tag } from "@/components/ui/Tag";
import { UserText } from "@/components/ui/UserText";
import { spacing } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/layout/large-text";
import { formatPercent } from "@/i18n/format";
import { useLanguage } from "@/i18n/language";
import { describeActiveProgram, getOpeningTab } from "@/utils/patient-list";

import { ReviewFlags } from "./ReviewFlags";

type PatientRowProps = { patient: Schemas["PatientSummary"] };

const LARGE_RING_SIZE = 72;

const PatientRow = memo(function PatientRow({
  patient,
}: PatientRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { id, name, status, sevenDayAdherence } = patient;
  const percent = formatPercent(sevenDayAdherence);

  return (
    <Card
      onPress={() =>
        navigation.navigate("PatientDetail", {
          patientId: id,
          tab: getOpeningTab(patient),
        })
      }
      style={styles.row}
    >
      <Avatar name={name} />
      <View style={styles.texts}>
        <UserText weight="medium" numberOfLines={2}>
          {name}
        </UserText>
        <UserText variant="label" color="textMuted" numberOfLines={1}>
          {describeActiveProgram(patient, language)}
        </UserText>
        {(patient.needsReview || patient.unreadCount > 0) && (
          <View style={styles.flags}>
            <ReviewFlags patient={patient} />
          </View>
        )}
      </View>
      {status === "active" ?
        <View role="img" aria-label={t("patients.adherenceLabel", { percent })}>
          <ProgressRing
            progress={(sevenDayAdherence ?? 0) / 100}
            size={isLargeText ? LARGE_RING_SIZE : undefined}
            text={percent}
          />
        </View>
      : <Tag
          label={t(`patients.statuses.${status}`)}
          tone={status === "invited" ? "info" : "neutral"}
          icon={status === "invited" ? "envelope" : "box-archive"}
        />
      }
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginBottom: spacing.sm,
  },
  texts: { flex: 1 },
  flags: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});

export { PatientRow };
