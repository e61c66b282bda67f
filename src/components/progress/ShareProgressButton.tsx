import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { ActionSheet } from "@/components/ui/ActionSheet";
import { IconButton } from "@/components/ui/IconButton";
import { copyToClipboard } from "@/hooks/app/clipboard";
import {
  type AdherenceDayCount,
  useAdherence,
} from "@/hooks/feedback/adherence";
import { useLanguage } from "@/i18n/language";
import { buildProgressSummary } from "@/utils/progress-summary";

type ShareProgressButtonProps = {
  patient: Schemas["Patient"];
  dayCount: AdherenceDayCount;
};

function ShareProgressButton({
  patient,
  dayCount,
}: ShareProgressButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const adherence = useAdherence(patient.id, dayCount).data;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!adherence) return null;
  return (
    <>
      <IconButton
        icon="arrow-up-from-bracket"
        label={t("progress.share.title")}
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t("progress.share.title")}
        subtitle={t("progress.lastDays", { count: dayCount })}
        actions={[
          {
            label: t("progress.share.copy"),
            description: t("progress.share.copyHint"),
            icon: "copy",
            onPress: () =>
              copyToClipboard(
                buildProgressSummary(patient.name, adherence, language),
                t("progress.share.copied")
              ),
          },
          {
            label: t("progress.share.pdf"),
            description: t("progress.share.pdfHint"),
            icon: "file-pdf",
            onPress: () =>
              navigation.navigate("ProgressPdf", {
                patientId: patient.id,
                dayCount,
              }),
          },
        ]}
      />
    </>
  );
}

export { ShareProgressButton };
