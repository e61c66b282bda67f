import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import {
  type FieldPath,
  type FieldValues,
  FormProvider,
  type UseFormReturn,
} from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { showToast } from "@/context/toast-store";
import { useFormSubmission } from "@/hooks/forms/form-submission";
import { useLeaveGuard } from "@/hooks/navigation/leave-guard";

type AccountFormProps<Values extends FieldValues> = {
  title: string;
  form: UseFormReturn<Values>;
  onSave: (values: NoInfer<Values>) => Promise<unknown>;
  successMessage: string;
  fieldsByCode?: Record<string, FieldPath<Values>>;
  children: ReactNode;
};

/** A full-screen form that guards unsaved changes, and goes back once it is saved. */
function AccountForm<Values extends FieldValues>({
  title,
  form,
  onSave,
  successMessage,
  fieldsByCode,
  children,
}: AccountFormProps<Values>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { allowLeaving } = useLeaveGuard(form.formState.isDirty);

  async function saveAndLeave(values: Values): Promise<void> {
    await onSave(values);
    showToast({ message: successMessage });
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  const { submit, isSubmitting } = useFormSubmission(
    form,
    saveAndLeave,
    fieldsByCode
  );

  return (
    <Screen
      variant="form"
      header={<ScreenHeader title={title} />}
      footer={
        <Button
          label={t("common.save")}
          isBusy={isSubmitting}
          onPress={submit}
        />
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
    </Screen>
  );
}

export { AccountForm };
