import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";

import { showFormError } from "@/hooks/forms/server-errors";

type FormSubmission = { submit: () => void; isSubmitting: boolean };

/**
 * Validates `form`, passes its values to `save` and shows any rejection as `showFormError` does.
 * A call during a submission is ignored.
 */
function useFormSubmission<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  save: (values: Values) => Promise<unknown>,
  fieldsByCode?: Record<string, FieldPath<Values>>
): FormSubmission {
  const { isSubmitting } = form.formState;

  async function saveValues(values: Values): Promise<void> {
    try {
      await save(values);
    } catch (error) {
      showFormError(form, error, fieldsByCode);
    }
  }

  function submit(): void {
    if (!isSubmitting) void form.handleSubmit(saveValues)();
  }

  return { submit, isSubmitting };
}

export { useFormSubmission };
