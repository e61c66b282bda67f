import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { DeletionSummary } from "@/components/account/DeletionSummary";
import { ExportDataRow } from "@/components/account/ExportDataRow";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { ListSection } from "@/components/ui/ListSection";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SkeletonList } from "@/components/ui/SkeletonList";
import { requestConfirmation } from "@/context/dialog-store";
import { useDeleteAccount, useDeletionSummary } from "@/hooks/account/deletion";
import { useFormSubmission } from "@/hooks/forms/form-submission";
import { passwordSchema } from "@/utils/field-schemas";

const schema = z.object({ password: passwordSchema });

function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const summaryQuery = useDeletionSummary();
  const deleteAccount = useDeleteAccount();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { password: "" },
  });

  async function confirmDeletion({
    password,
  }: z.infer<typeof schema>): Promise<void> {
    const patientCount = summaryQuery.data?.patientCount;
    const isConfirmed = await requestConfirmation({
      title: t("account.deletion.confirmTitle"),
      message:
        patientCount ?
          t("account.deletion.patients", { count: patientCount })
        : t("account.deletion.confirmMessage"),
      confirmLabel: t("account.deletion.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) await deleteAccount.mutateAsync(password);
  }

  const { submit, isSubmitting } = useFormSubmission(form, confirmDeletion, {
    password_incorrect: "password",
  });

  return (
    <Screen
      variant="form"
      header={<ScreenHeader title={t("account.deletion.title")} />}
      footer={
        summaryQuery.data && (
          <Button
            variant="danger"
            icon="trash-can"
            label={t("account.deletion.submit")}
            isBusy={isSubmitting}
            onPress={submit}
          />
        )
      }
    >
      <QueryView query={summaryQuery} skeleton={<SkeletonList rowCount={3} />}>
        {({ patientCount }) => (
          <>
            <DeletionSummary patientCount={patientCount} />
            <ListSection title={t("account.deletion.exportFirst")}>
              <ExportDataRow />
            </ListSection>
            <FormTextField
              control={form.control}
              name="password"
              type="password"
              label={t("auth.password")}
              hint={t("account.deletion.passwordHint")}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export { DeleteAccountScreen };
