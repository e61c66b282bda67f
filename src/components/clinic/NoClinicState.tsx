import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { PromptSheet } from "@/components/ui/PromptSheet";
import { useCreateClinic, useJoinClinic } from "@/hooks/clinic/clinic";
import { codeSchema, nameSchema } from "@/utils/field-schemas";

function NoClinicState(): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<"join" | "create" | null>(null);
  const joinClinic = useJoinClinic();
  const createClinic = useCreateClinic();

  return (
    <>
      <EmptyState
        illustration="clinic"
        title={t("clinic.emptyTitle")}
        message={t("clinic.emptyMessage")}
        action={{
          label: t("clinic.join"),
          onPress: () => setOpenSheet("join"),
        }}
      >
        <Button
          variant="text"
          label={t("clinic.create")}
          onPress={() => setOpenSheet("create")}
        />
      </EmptyState>
      {openSheet === "join" && (
        <PromptSheet
          title={t("clinic.join")}
          label={t("clinic.code")}
          hint={t("clinic.codeHint")}
          type="code"
          schema={codeSchema}
          submitLabel={t("clinic.submitJoin")}
          onSubmit={joinClinic.mutateAsync}
          fieldErrorCode="invite_invalid"
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === "create" && (
        <PromptSheet
          title={t("clinic.create")}
          label={t("clinic.name")}
          hint={t("clinic.nameHint")}
          type="name"
          schema={nameSchema}
          submitLabel={t("clinic.submitCreate")}
          onSubmit={createClinic.mutateAsync}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

export { NoClinicState };
