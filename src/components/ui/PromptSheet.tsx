import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement, ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { Sheet } from "@/components/ui/Sheet";
import type { TextFieldProps } from "@/components/ui/TextField";
import { useFormSubmission } from "@/hooks/forms/form-submission";

type PromptSheetProps = Pick<TextFieldProps, "label" | "hint" | "type"> & {
  title: string;
  subtitle?: string;
  schema: z.ZodString;
  initialValue?: string;
  submitLabel: string;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit: (value: string) => Promise<unknown>;
  /** An API error code to show beside the field instead of in a toast. */
  fieldErrorCode?: string;
  onClose: () => void;
  children?: ReactNode;
};

/** A sheet that asks for one text value. It is open while mounted. */
function PromptSheet({
  title,
  subtitle,
  schema,
  initialValue = "",
  submitLabel,
  onSubmit,
  fieldErrorCode,
  onClose,
  children,
  ...fieldProps
}: PromptSheetProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(z.object({ value: schema })),
    defaultValues: { value: initialValue },
  });
  const { submit, isSubmitting } = useFormSubmission(
    form,
    async ({ value }) => {
      await onSubmit(value);
      onClose();
    },
    fieldErrorCode ? { [fieldErrorCode]: "value" } : {}
  );

  return (
    <Sheet
      isOpen
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      footer={
        <Button label={submitLabel} isBusy={isSubmitting} onPress={submit} />
      }
    >
      <FormTextField
        {...fieldProps}
        control={form.control}
        name="value"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      {children}
    </Sheet>
  );
}

export { PromptSheet };
