import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { useUnsavedDraft } from "@/context/program-draft-store";
import { useOpenBuilder } from "@/hooks/builder/start-program";
import { joinDetails } from "@/i18n/format";
import { isAssigned } from "@/utils/program-draft";

function UnsavedDraftBanner({
  patientId,
}: {
  patientId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const draft = useUnsavedDraft(patientId);
  const openBuilder = useOpenBuilder();

  if (!draft) return null;
  return (
    <Banner
      tone="accent"
      icon="pen"
      title={t(
        isAssigned(draft) ?
          "builder.bar.unsavedChanges"
        : "builder.bar.unsavedProgram"
      )}
      message={joinDetails([
        t("common.exerciseCount", { count: draft.items.length }),
        draft.title,
      ])}
      action={{
        label: t("common.continue"),
        onPress: () => openBuilder(draft),
      }}
    />
  );
}

export { UnsavedDraftBanner };
